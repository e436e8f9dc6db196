import { once } from 'node:events';
import { SOCKET_PATH } from '@pora/core/api';
import { PROXY_HEADERS } from '@pora/dev/stand-ins/loopback';
import { describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { setUpTestServer } from '../../test/test-server.ts';

describe('behind a trusted proxy', () => {
  const appLinks = {
    bundleId: 'app.pora.mobile',
    appleTeamId: 'TEAM123',
    androidCertFingerprints: ['AA:BB'],
  };
  const server = setUpTestServer({ appLinks });
  const fetchJson = async (path) =>
    (await fetch(server.origin + path, { headers: PROXY_HEADERS })).json();

  test.each([{}, { 'x-forwarded-proto': 'http' }, { 'x-forwarded-proto': 'https, http' }])(
    'refuses plain HTTP with headers %j',
    async (headers) => {
      const response = await fetch(`${server.origin}/api/v1/auth/options`, { headers });
      expect([response.status, (await response.json()).error.code]).toEqual([
        403,
        'https_required',
      ]);
    },
  );

  test('answers the health check over plain HTTP', async () => {
    expect((await fetch(`${server.origin}/api/v1/health`)).status).toBe(200);
  });

  test('refuses an unencrypted socket', async () => {
    const socket = new WebSocket(server.origin.replace('http', 'ws') + SOCKET_PATH);
    await expect(once(socket, 'open')).rejects.toThrow('403');
  });

  test('sends the security headers', async () => {
    const { headers } = await server.sendRequest('GET', '/auth/options');
    expect(Object.fromEntries(headers)).toMatchObject({
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'content-security-policy': expect.stringContaining("default-src 'none';script-src 'self';"),
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  test('serves the iOS association file', async () => {
    const { applinks } = await fetchJson('/.well-known/apple-app-site-association');
    expect(applinks.details).toEqual([
      {
        appIDs: ['TEAM123.app.pora.mobile'],
        components: expect.arrayContaining([{ '/': '/invite/*' }]),
      },
    ]);
  });

  test('serves the Android association file', async () => {
    expect(await fetchJson('/.well-known/assetlinks.json')).toMatchObject([
      { target: { package_name: 'app.pora.mobile', sha256_cert_fingerprints: ['AA:BB'] } },
    ]);
  });
});

describe('with a peer that is not the named proxy', () => {
  const server = setUpTestServer({ trustProxy: '127.0.0.9' });

  test('ignores X-Forwarded-Proto', async () => {
    expect((await server.sendRequest('GET', '/auth/options')).status).toBe(403);
  });
});
