import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

const VALID_ENV = {
  DATABASE_URL: 'postgres://127.0.0.1/pora',
  PUBLIC_URL: 'https://pora.example/',
  APP_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Pora <hello@pora.example>',
  TRUST_PROXY: 'loopback',
};

const readWith = (overrides) => readSettings({ ...VALID_ENV, ...overrides });

test.each([
  ...Object.keys(VALID_ENV).map((name) => [name, ' ']),
  ['PUBLIC_URL', 'http://pora.example'],
  ['PUBLIC_URL', 'pora.example'],
  ['PUBLIC_URL', 'https://example.test/pora'],
  ['APP_SECRET', 's'.repeat(31)],
  ['PORT', 'https'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', 'false'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TLS_CERT_FILE', '/missing/cert.pem'],
  ['TLS_KEY_FILE', import.meta.filename],
  ['SMTP_URL', 'mail.example'],
  ['DATABASE_URL', 'postgres://db.example/pora?sslmode=disable'],
  ['DATABASE_URL', 'postgres://db.example/pora?sslmode=no-verify'],
  ['PUSH_GATEWAY_URL', 'http://push.example'],
  ['PUSH_GATEWAY_URL', 'http://127.0.0.1.example'],
  ['GOOGLE_CLIENT_ID', 'id-without-a-secret'],
])('refuses %s="%s" and names it', (name, value) => {
  expect(() => readWith({ [name]: value })).toThrow(name);
});

test.each(['postgres://db.example/pora', 'postgres://localhost/pora?host=db.example'])(
  'verifies TLS for the remote database %s',
  (url) => {
    expect(readWith({ DATABASE_URL: url }).DATABASE_URL.ssl).toEqual({ rejectUnauthorized: true });
  },
);

test('needs no TLS for a loopback database', () => {
  expect(readWith({}).DATABASE_URL.ssl).toBeUndefined();
});

test.each([
  ['smtp://mail.example', 'starttls'],
  ['smtp://mail.example?ignoreTLS=true&tls.rejectUnauthorized=false', 'starttls'],
  ['smtps://mail.example', 'tls'],
  ['smtp://[::1]:25', 'none'],
])('connects to %s with security "%s"', (url, expected) => {
  expect(readWith({ SMTP_URL: url }).SMTP_URL.security).toBe(expected);
});

test('decodes SMTP credentials', () => {
  expect(readWith({ SMTP_URL: 'smtps://a%40b:p%2Fw@mail.example' }).SMTP_URL.auth).toEqual({
    user: 'a@b',
    pass: 'p/w',
  });
});
