import { proposeMeeting } from '@pora/dev/scenarios/meetings';
import { createLink, createTeam, readLatestCode } from '@pora/dev/scenarios/users';
import { expect, onTestFinished, test, vi } from 'vitest';
import { setUpTestServer } from '../test/test-server.ts';

const server = setUpTestServer();

test('request logs hold no token, code, invitation link, address or title', async () => {
  const { anna, ben } = await createTeam(server);
  const link = await createLink(anna);
  await ben.api.declineInvitation({ params: { token: link.token } });
  await proposeMeeting(anna, [ben], { title: 'Secret merger' });

  const secrets = [
    anna.token,
    `\\b${readLatestCode(server, anna.email)}\\b`,
    link.token,
    '@example',
    'Secret merger',
  ];
  expect(server.logLines.join()).toContain('proposeMeeting');
  expect(server.logLines.join()).not.toMatch(new RegExp(secrets.join('|')));
});

test('a failed query is logged without its parameters', async () => {
  const { anna } = await createTeam(server);
  await server.runQuery('alter table personal_events add constraint always_fails check (false)');
  onTestFinished(() => server.runQuery('alter table personal_events drop constraint always_fails'));
  const body = {
    title: 'Secret surgery',
    kind: 'block',
    startAt: '2027-01-20T09:00:00Z',
    durationMin: 60,
  };
  await expect(anna.api.createEvent({ body })).rejects.toMatchObject({ code: 'internal_error' });

  expect(server.logLines.join()).toContain('"code":"23514"');
  expect(server.logLines.join()).not.toContain('Secret surgery');
});

test("a failed job is logged and stored without the error's message", async () => {
  const { anna, ben } = await createTeam(server);
  await proposeMeeting(anna, [ben]);
  vi.spyOn(server.context.mailer, 'sendEmail').mockRejectedValue(
    new Error(`Mailbox ${ben.email} is full`),
  );
  await server.runJobs();

  const failures = await server.runQuery('select last_error from graphile_worker.jobs');
  expect(failures).not.toEqual([]);
  expect(JSON.stringify([failures, server.logLines])).not.toContain(ben.email);
});
