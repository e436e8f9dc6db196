import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@pora/core/time';
import { proposeMeeting } from '@pora/dev/scenarios/meetings';
import { createTeam, listEmailsTo, signIn } from '@pora/dev/scenarios/users';
import { beforeEach, expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../test/test-server.ts';

const server = setUpTestServer();
let anna, ben;

beforeEach(async () => {
  ({ anna, ben } = await createTeam(server));
  await server.runJobs();
});

async function registerDevice({ api }) {
  const token = randomUUID();
  await api.registerDevice({ body: { token, platform: 'ios' } });
  return token;
}

const listPushTitles = (token) =>
  server.pushSender.pushes
    .filter(({ device }) => device.token === token)
    .map(({ message }) => message.title);
const listNoticeEmails = (user) =>
  listEmailsTo(server, user.email).filter(({ subject }) => subject.startsWith('Pora:'));

test('a person without a device gets the proposal by email, with a link', async () => {
  const { id } = await proposeMeeting(anna, [ben]);
  await server.runJobs();
  expect(listNoticeEmails(ben)).toMatchObject([
    { text: expect.stringContaining(`https://pora.test/meetings/${id}`) },
  ]);
});

test('a person whom the push reached gets no email', async () => {
  await registerDevice(ben);
  await proposeMeeting(anna, [ben]);
  await server.runJobs();
  expect(listNoticeEmails(ben)).toEqual([]);
});

test('the email obeys the toggles', async () => {
  await ben.api.updateProfile({ body: { notifyProposals: false } });
  await proposeMeeting(anna, [ben]);
  await server.runJobs();
  expect(listNoticeEmails(ben)).toEqual([]);
});

test('a proposal that was cancelled before delivery is not pushed', async () => {
  const token = await registerDevice(ben);
  const { id } = await proposeMeeting(anna, [ben]);
  await anna.api.cancelMeeting({ params: { id } });
  await server.runJobs();
  expect(listPushTitles(token)).toEqual(['Meeting cancelled']);
});

test('an unregistered token is dropped and the notice goes by email', async () => {
  const token = await registerDevice(ben);
  vi.spyOn(server.pushSender, 'sendPush').mockResolvedValue('invalidToken');
  await proposeMeeting(anna, [ben]);
  await server.runJobs();
  expect(await server.runQuery('select from device_tokens where token = $1', [token])).toEqual([]);
  expect(listNoticeEmails(ben)).toHaveLength(1);
});

test('a retry for one failing device does not resend to the other', async () => {
  const tokens = [
    await registerDevice(ben),
    await registerDevice(await signIn(server, { email: ben.email })),
  ];
  vi.spyOn(server.pushSender, 'sendPush').mockRejectedValueOnce(new Error('Gateway timeout'));
  await proposeMeeting(anna, [ben]);
  await server.runJobs();
  await server.runJobs();
  expect(tokens.map(listPushTitles)).toEqual([['New meeting proposal'], ['New meeting proposal']]);
});

test('a push that keeps failing falls back to email', async () => {
  await registerDevice(ben);
  vi.spyOn(server.pushSender, 'sendPush').mockRejectedValue(new Error('Gateway down'));
  await proposeMeeting(anna, [ben]);
  for (let attempt = 0; attempt < 5; attempt++) await server.runJobs();
  expect(listNoticeEmails(ben)).toHaveLength(1);
});

test('the sweep redelivers a notice whose job a killed worker left locked', async () => {
  const token = await registerDevice(ben);
  await proposeMeeting(anna, [ben]);
  await server.runQuery(
    `update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed-worker'`,
  );
  await server.runJobs();
  expect(listPushTitles(token)).toEqual([]);

  server.clock.advanceBy(41 * SECOND_MS);
  await server.tasks.requeueStalledJobs();
  await server.runJobs();

  expect(listPushTitles(token)).toEqual(['New meeting proposal']);
});
