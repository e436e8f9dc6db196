import { createApi } from '@pora/core/api';
import { ConnectionError } from './connection-error';
import { createHttpTransport } from './http-api';
import { requireHttpsOrigin } from './origin';

const PORTAL_PAGE = '<html>Sign in to Wi-Fi</html>';

function saveWeekThrough(adapter) {
  const api = createApi(createHttpTransport('https://pora.test', 'token', { adapter }));
  return api.saveWeek({
    params: { weekStart: '2027-01-18' },
    body: { slots: 'U'.repeat(672), version: 0 },
  });
}

test.each([200, 401, 403])(
  "a captive portal's page with status %d is a connection error",
  async (status) => {
    await expect(
      saveWeekThrough(async () => ({ status, data: PORTAL_PAGE })),
    ).rejects.toBeInstanceOf(ConnectionError);
  },
);

test('a timeout is a connection error', async () => {
  await expect(
    saveWeekThrough(() => Promise.reject(new Error('ECONNABORTED'))),
  ).rejects.toBeInstanceOf(ConnectionError);
});

test("a proxy's 502 page is a server error", async () => {
  await expect(
    saveWeekThrough(async () => ({ status: 502, data: 'Bad Gateway' })),
  ).rejects.toMatchObject({ code: 'internal_error' });
});

test.each([undefined, '', 'http://pora.test', 'http://localhost:3000', 'pora.test'])(
  'the API address %j is refused',
  (address) => {
    expect(() => requireHttpsOrigin(address)).toThrow('https://');
  },
);

test('an https API address is normalized', () => {
  expect(requireHttpsOrigin(' HTTPS://Pora.test:8443/ ')).toBe('https://pora.test:8443');
});
