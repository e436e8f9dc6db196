import { DAY_MS } from '@pora/core/time';
import { connectGoogleCalendar } from '@pora/dev/scenarios/google-consent';
import {
  confirmMeeting,
  proposeMeeting,
  readMeeting,
  searchTimes,
} from '@pora/dev/scenarios/meetings';
import { createTeam, listEmailsTo } from '@pora/dev/scenarios/users';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../test/test-server.ts';

const server = setUpTestServer();

test("after the erasure no table holds the person's address, name or titles", async () => {
  const { anna, ben, cara } = await createTeam(server);
  const timing = {
    start: { dateTime: '2027-01-22T09:00:00Z' },
    end: { dateTime: '2027-01-22T10:00:00Z' },
  };
  server.google.state.listCalendars = () => [
    {
      id: 'a',
      accessRole: 'owner',
      timeZone: 'UTC',
      events: [{ id: 'e', summary: 'Erasable import', ...timing }],
    },
  ];
  await connectGoogleCalendar(server, anna);
  await anna.api.updateProfile({ body: { displayName: 'Erasable Name' } });
  await anna.api.registerDevice({ body: { token: 'Erasable-device', platform: 'ios' } });
  await anna.api.createEvent({
    body: {
      title: 'Erasable event',
      kind: 'block',
      startAt: '2027-01-20T09:00:00Z',
      durationMin: 15,
    },
  });
  await confirmMeeting(ben, await proposeMeeting(anna, [ben], { title: 'Erasable meeting' }));
  await searchTimes(anna, [ben], { title: 'Erasable draft' });
  await proposeMeeting(cara, [anna]);
  await cara.api.createInvitation({ body: { channel: 'email', email: anna.email } });
  const personalData = new RegExp(`Erasable|${anna.email}`);
  expect(await server.dumpTables()).toMatch(personalData);

  await anna.api.requestDeletion();
  await server.runJobs();

  expect(await server.dumpTables()).not.toMatch(personalData);
});

test("other people's history survives the erasure", async () => {
  const { anna, ben } = await createTeam(server);
  const meeting = await confirmMeeting(ben, await proposeMeeting(anna, [ben]));
  server.clock.advanceBy(7 * DAY_MS);
  await anna.api.requestDeletion();
  await server.runJobs();
  expect(await readMeeting(ben, meeting)).toMatchObject({
    status: 'confirmed',
    title: null,
    participants: [{ displayName: null }, { displayName: 'Ben Carter' }],
  });
});

test("participants are told of the cancellation, without the deleted person's title", async () => {
  const { anna, ben } = await createTeam(server);
  await proposeMeeting(anna, [ben]);
  await anna.api.requestDeletion();
  await server.runJobs();
  expect(listEmailsTo(server, ben.email).at(-1).text).toContain(
    'Meeting, Tuesday, 19 January, 10:00. It will not take place.',
  );
});

test('deletion revokes Google access', async () => {
  const { anna } = await createTeam(server);
  await connectGoogleCalendar(server, anna);
  await anna.api.requestDeletion();
  await server.runJobs();
  expect([...server.google.state.grantsByToken.values()].map(({ email }) => email)).not.toContain(
    anna.email,
  );
});

test('simultaneous deletions of both participants cancel the meeting', async () => {
  const { anna, ben, cara } = await createTeam(server);
  const meeting = await proposeMeeting(anna, [ben, cara]);
  await Promise.all([ben.api.requestDeletion(), cara.api.requestDeletion()]);
  expect(await readMeeting(anna, meeting)).toMatchObject({
    status: 'cancelled',
    participants: [{ userId: anna.id }],
  });
});
