import { confirmMeeting, proposeMeeting, readMeeting } from '@pora/dev/scenarios/meetings';
import { connectUsers, createTeam, paintWeek, signIn } from '@pora/dev/scenarios/users';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../test/test-server.ts';

const server = setUpTestServer();

async function countNotices({ api }, kind) {
  const { items } = await api.listNotices({ query: {} });
  return items.filter((notice) => notice.kind === kind).length;
}

test('twenty simultaneous confirms make one transition', async () => {
  const users = await Promise.all(Array.from({ length: 21 }, () => signIn(server)));
  const [organizer, ...participants] = users;
  await connectUsers(organizer, ...participants);
  await Promise.all(users.map((user) => paintWeek(user, ['Tue 10:00-11:00 P'])));
  const meeting = await proposeMeeting(organizer, participants);

  const responses = await Promise.all(
    participants.map((participant) => confirmMeeting(participant, meeting)),
  );

  expect(responses.filter(({ status }) => status === 'confirmed')).toHaveLength(1);
  expect(await countNotices(organizer, 'confirmed')).toBe(1);
});

test('a confirm racing a cancel never revives the meeting', async () => {
  const { anna, ben } = await createTeam(server);
  for (let round = 0; round < 15; round++) {
    const meeting = await proposeMeeting(anna, [ben]);
    const actions = [
      () => confirmMeeting(ben, meeting),
      () => anna.api.cancelMeeting({ params: { id: meeting.id } }),
    ];
    await Promise.allSettled(
      (round % 2 ? actions : actions.toReversed()).map((action) => action()),
    );
    expect((await readMeeting(anna, meeting)).status).toBe('cancelled');
  }
});

test("two meetings confirmed at once for one person's hour warn both organizers", async () => {
  const { anna, ben, cara } = await createTeam(server);
  const meetings = [await proposeMeeting(ben, [anna]), await proposeMeeting(cara, [anna])];

  await Promise.all(meetings.map((meeting) => confirmMeeting(anna, meeting)));

  expect([await countNotices(ben, 'clash'), await countNotices(cara, 'clash')]).toEqual([1, 1]);
});

test('two simultaneous replacements of one meeting leave one', async () => {
  const { anna, ben } = await createTeam(server);
  const { id: replacesId } = await proposeMeeting(anna, [ben]);

  await Promise.allSettled([
    proposeMeeting(anna, [ben], { replacesId }),
    proposeMeeting(anna, [ben], { replacesId }),
  ]);

  expect((await ben.api.listMeetings({ query: { view: 'awaitingMe' } })).items).toMatchObject([
    { replacesId },
  ]);
});
