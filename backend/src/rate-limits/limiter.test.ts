import { createApi } from '@pora/core/api';
import { searchTimes } from '@pora/dev/scenarios/meetings';
import { createAddress, createTeam, signIn } from '@pora/dev/scenarios/users';
import { describe, expect, onTestFinished, test } from 'vitest';
import { setUpTestServer } from '../../test/test-server.ts';
import { DEFAULT_RATE_LIMITS } from './limits.ts';

describe('with a limit of one', () => {
  const one = { points: 1, duration: 3600 };
  const server = setUpTestServer({
    rateLimits: { ...DEFAULT_RATE_LIMITS, codeByEmail: one, search: one, invitationEmail: one },
  });
  const rateLimited = {
    status: 429,
    code: 'rate_limited',
    details: { retryAfterSeconds: expect.any(Number) },
  };

  test('codes for one address are counted across server instances', async () => {
    const second = await server.startSecondInstance();
    onTestFinished(second.stop);
    await server.publicApi.requestEmailCode({ body: { email: 'pat@example.test' } });
    const secondApi = createApi(second.createTransport(null));
    await expect(
      secondApi.requestEmailCode({ body: { email: 'PAT@example.test' } }),
    ).rejects.toMatchObject(rateLimited);
  });

  test('a second search is refused', async () => {
    const { anna, ben } = await createTeam(server);
    await searchTimes(anna, [ben]);
    await expect(searchTimes(anna, [ben])).rejects.toMatchObject(rateLimited);
  });

  test('a second invitation email is refused', async () => {
    const { api } = await signIn(server);
    const sendInvitation = () =>
      api.createInvitation({ body: { channel: 'email', email: createAddress() } });
    await sendInvitation();
    await expect(sendInvitation()).rejects.toMatchObject(rateLimited);
  });
});

describe('codes by IP address', () => {
  const server = setUpTestServer({
    rateLimits: { ...DEFAULT_RATE_LIMITS, codeByIp: { points: 1, duration: 3600 } },
  });

  async function requestCodeFrom(forwardedFor) {
    const headers = { 'x-forwarded-for': forwardedFor };
    return (
      await server.sendRequest('POST', '/auth/email/request', {
        body: { email: createAddress() },
        headers,
      })
    ).status;
  }

  test.each([
    ['are counted separately for two clients', '192.0.2.1', '192.0.2.2', 204],
    ['ignore addresses that the client prepends', '192.0.2.3', '192.0.2.99, 192.0.2.3', 429],
    ['are counted together within an IPv6 /64', '2001:db8::1', '2001:db8::2', 429],
  ])('%s', async (_name, firstClient, secondClient, expectedStatus) => {
    await requestCodeFrom(firstClient);
    expect(await requestCodeFrom(secondClient)).toBe(expectedStatus);
  });
});

describe('with the default limits', () => {
  const server = setUpTestServer({ rateLimits: DEFAULT_RATE_LIMITS });

  test('50 people behind one IP address can sign in', async () => {
    const users = await Promise.all(Array.from({ length: 50 }, () => signIn(server)));
    expect(new Set(users.map(({ id }) => id)).size).toBe(50);
  });
});
