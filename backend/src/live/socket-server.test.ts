import { SOCKET_UNAUTHORIZED_CODE } from '@pora/core/api';
import { proposeMeeting } from '@pora/dev/scenarios/meetings';
import { createTeam, paintWeek, signIn } from '@pora/dev/scenarios/users';
import { expect, onTestFinished, test } from 'vitest';
import { connectSocket } from '../../test/socket-client.ts';
import { setUpTestServer } from '../../test/test-server.ts';

const server = setUpTestServer();
const createChange = (topic) => ({ type: 'changed', topics: [topic] });

test('a change on one server instance reaches a socket on another', async () => {
  const second = await server.startSecondInstance();
  onTestFinished(second.stop);
  const { anna, ben } = await createTeam(server);
  const { messages } = await connectSocket(second.origin, ben.token);
  await proposeMeeting(anna, [ben]);
  await expect.poll(() => messages).toContainEqual(createChange('meetings'));
});

test("a socket receives nothing about other people's meetings", async () => {
  const { anna, ben, cara } = await createTeam(server);
  const { messages } = await connectSocket(server.origin, cara.token);
  await proposeMeeting(anna, [ben]);
  // Broadcasts arrive in order, so this one marks the end of anything sent for the proposal.
  await cara.api.updateProfile({ body: { theme: 'dark' } });
  await expect.poll(() => messages).toContainEqual(createChange('profile'));
  expect(messages).not.toContainEqual(createChange('meetings'));
});

test('an unknown token closes the socket', async () => {
  const { closeCode } = await connectSocket(server.origin, 'unknown');
  expect(await closeCode).toBe(SOCKET_UNAUTHORIZED_CODE);
});

test("signing out closes that session's socket", async () => {
  const { api, token } = await signIn(server);
  const { closeCode } = await connectSocket(server.origin, token);
  await api.signOut();
  expect(await closeCode).toBe(SOCKET_UNAUTHORIZED_CODE);
});

test('after the database connections are cut, a reconnected socket receives changes again', async () => {
  const user = await signIn(server);
  const { closeCode } = await connectSocket(server.origin, user.token);
  await server.database.terminateConnections();
  expect(await closeCode).not.toBe(SOCKET_UNAUTHORIZED_CODE);

  const { messages } = await connectSocket(server.origin, user.token);
  await paintWeek(user, ['Mon 09:00-10:00 P']);
  await expect.poll(() => messages).toContainEqual(createChange('availability'));
});
