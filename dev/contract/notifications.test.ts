import { beforeEach, expect, test } from 'vitest';
import { confirmMeeting, declineMeeting, proposeMeeting } from '../scenarios/meetings.ts';
import { createTeam, paintWeek } from '../scenarios/users.ts';
import { createMemoryPermission, createMemoryPushDevice } from '../stand-ins/memory-push.ts';
import { describeContract } from './backends.ts';

describeContract((server) => {
  let anna, ben, cara;
  beforeEach(async () => {
    ({ anna, ben, cara } = await createTeam(server));
    await server.runJobs();
  });

  /** Returns a function that runs the delivery jobs and lists what `onNotification` received. */
  async function registerPhone(user, token = user.id) {
    const device = createMemoryPushDevice(
      server.pushSender,
      { token, platform: 'ios' },
      createMemoryPermission('granted'),
    );
    const pushService = device.createPushService(user.api);
    const messages = [];
    pushService.onNotification(({ message }) => messages.push(message));
    await pushService.registerDevice(token, 'ios');
    return () => server.runJobs().then(() => messages);
  }

  test("acceptance check 8: confirmation flow ends in a push on the organizer's phone", async () => {
    const receivePushes = await registerPhone(anna);
    const meeting = await proposeMeeting(anna, [ben, cara]);
    await confirmMeeting(ben, meeting);
    await confirmMeeting(cara, meeting);
    expect(await receivePushes()).toMatchObject([
      { title: 'Meeting confirmed', path: `/meetings/${meeting.id}` },
    ]);
  });

  test("acceptance check 9: decline ends in a push on the organizer's phone", async () => {
    const receivePushes = await registerPhone(anna);
    await declineMeeting(ben, await proposeMeeting(anna, [ben, cara]));
    expect(await receivePushes()).toMatchObject([
      { body: '“Planning”, Tuesday, 19 January, 10:00. Ben Carter declined.' },
    ]);
  });

  test("a push is in the recipient's language and zone", async () => {
    await anna.api.updateProfile({ body: { timeZone: 'America/New_York' } });
    await ben.api.updateProfile({ body: { locale: 'pl' } });
    await paintWeek(anna, ['Tue 10:00-11:00 P']);
    await paintWeek(ben, ['Tue 00:00-24:00 P']);
    const receivePushes = await registerPhone(ben);
    await proposeMeeting(anna, [ben]);
    expect(await receivePushes()).toMatchObject([
      { body: 'Anna Nowak proponuje: „Planning”, wtorek, 19 stycznia, 16:00.' },
    ]);
  });

  test('a toggle stops the push but not the badges', async () => {
    await ben.api.updateProfile({ body: { notifyProposals: false } });
    const receivePushes = await registerPhone(ben);
    await proposeMeeting(anna, [ben]);
    expect(await receivePushes()).toEqual([]);
    expect(await ben.api.getBadges()).toEqual({
      unreadNoticeCount: 1,
      awaitingResponseCount: 1,
      pendingInvitationCount: 0,
    });
  });

  test('a move is pushed to someone who wants only outcomes', async () => {
    await ben.api.updateProfile({ body: { notifyProposals: false } });
    const receivePushes = await registerPhone(ben);
    await proposeMeeting(anna, [ben], { replacesId: (await proposeMeeting(anna, [ben])).id });
    expect(await receivePushes()).toMatchObject([{ title: 'Meeting moved' }]);
  });

  test('a push token ends with its sign-in', async () => {
    const receivePushes = await registerPhone(ben);
    await ben.api.signOut();
    await proposeMeeting(anna, [ben]);
    expect(await receivePushes()).toEqual([]);
  });

  test("a token that another account registers no longer gets the first account's pushes", async () => {
    await registerPhone(ben, 'shared-phone');
    const receivePushes = await registerPhone(cara, 'shared-phone');
    await proposeMeeting(anna, [ben]);
    expect(await receivePushes()).toEqual([]);
  });

  test("marking one meeting's notices read leaves the others unread", async () => {
    const { id: meetingId } = await proposeMeeting(anna, [ben]);
    await proposeMeeting(anna, [ben]);
    await ben.api.markNoticesRead({ body: { meetingId } });
    expect((await ben.api.getBadges()).unreadNoticeCount).toBe(1);
  });
});
