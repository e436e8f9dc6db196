import { hash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createGoogleAuthorizer } from './google-authorizer';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto/build/Crypto.types'),
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.hash(algorithm, text, encoding),
  };
});

const authorizeWithGoogle = createGoogleAuthorizer({
  origin: 'https://pora.test',
  client: 'app',
  returnUrl: 'pora://oauth/google',
});
const getStartParameter = (name) =>
  new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams.get(name);

function redirectWith(createQuery) {
  openAuthSessionAsync.mockImplementation(async () => ({
    type: 'success',
    url: `pora://oauth/google?${createQuery(getStartParameter('state'))}`,
  }));
}

test('returns the code with the verifier of the PKCE challenge that it sent', async () => {
  redirectWith((state) => `state=${state}&code=4%2Fabc`);
  const { code, codeVerifier } = await authorizeWithGoogle('signIn');
  expect([code, hash('sha256', codeVerifier, 'base64url')]).toEqual([
    '4/abc',
    getStartParameter('codeChallenge'),
  ]);
});

test('refuses a redirect with another state', async () => {
  redirectWith(() => 'state=app.forged&code=abc');
  await expect(authorizeWithGoogle('signIn')).rejects.toMatchObject({ code: 'google_refused' });
});

test('resolves to null when consent is denied', async () => {
  redirectWith((state) => `state=${state}`);
  expect(await authorizeWithGoogle('calendar')).toBeNull();
});

test('resolves to null when the browser is closed', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await authorizeWithGoogle('signIn')).toBeNull();
});
