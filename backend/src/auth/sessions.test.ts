import { DAY_MS } from '@pora/core/time';
import { signIn } from '@pora/dev/scenarios/users';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../test/test-server.ts';

const server = setUpTestServer();

test('a token is stored only as a hash', async () => {
  const { token } = await signIn(server);
  expect(await server.dumpTables()).not.toContain(token);
});

test('a token expires after 60 idle days', async () => {
  const { api } = await signIn(server);
  server.clock.advanceBy(60 * DAY_MS);
  await expect(api.getProfile()).rejects.toMatchObject({ status: 401 });
});

test('using a token extends its life', async () => {
  const { api, id } = await signIn(server);
  server.clock.advanceBy(59 * DAY_MS);
  await api.getProfile();
  server.clock.advanceBy(59 * DAY_MS);
  await expect(api.getProfile()).resolves.toMatchObject({ id });
});

test("the sweep deletes an idle session's push token", async () => {
  const { api } = await signIn(server);
  await api.registerDevice({ body: { token: 'idle-device', platform: 'ios' } });
  server.clock.advanceBy(60 * DAY_MS);
  await server.tasks.deleteExpiredRows();
  expect(await server.runQuery('select token from device_tokens')).toEqual([]);
});

test.each(['registerDevice', 'linkDeviceCalendar'])(
  '%s racing a sign-out succeeds or is 401',
  async (endpointName) => {
    const users = await Promise.all(Array.from({ length: 10 }, () => signIn(server)));
    const races = users.map(({ api, id }) =>
      Promise.all([
        api.signOut(),
        api[endpointName]({ body: { token: id, platform: 'ios' } }).then(
          () => null,
          ({ status }) => status,
        ),
      ]),
    );
    const failureStatuses = (await Promise.all(races)).map(([, status]) => status);
    expect(failureStatuses.filter((status) => status && status !== 401)).toEqual([]);
  },
);
