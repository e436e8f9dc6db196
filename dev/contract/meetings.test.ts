import { DAY_MS } from '@pora/core/time';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  confirmMeeting,
  declineMeeting,
  proposeMeeting,
  readMeeting,
  searchTimes,
} from '../scenarios/meetings.ts';
import { connectUsers, createTeam, paintWeek } from '../scenarios/users.ts';
import { describeContract } from './backends.ts';

const TUESDAY_10 = '2027-01-19T09:00:00.000Z';
const VIEWS = ['awaitingMe', 'awaitingOthers', 'declined', 'confirmed', 'history'];

async function listViewsOf({ api }, meeting) {
  const pages = await Promise.all(VIEWS.map((view) => api.listMeetings({ query: { view } })));
  return VIEWS.filter((_, index) => pages[index].items.some(({ id }) => id === meeting.id));
}

async function listNoticeKinds({ api }) {
  const { items } = await api.listNotices({ query: {} });
  return items
    .filter(({ meetingId }) => meetingId)
    .map(({ kind }) => kind)
    .sort();
}

describeContract((server) => {
  let anna, ben, cara;
  beforeEach(async () => {
    ({ anna, ben, cara } = await createTeam(server));
  });

  describe('proposing', () => {
    const proposeAt = ({ meeting }, startAt) =>
      anna.api.proposeMeeting({ params: { id: meeting.id }, body: { startAt } });

    test('makes the meeting pending and confirms the organizer', async () => {
      expect(await proposeMeeting(anna, [ben])).toMatchObject({
        status: 'pending',
        startAt: TUESDAY_10,
        participants: [
          { userId: anna.id, response: 'confirmed' },
          { userId: ben.id, response: 'pending' },
        ],
      });
    });

    test('twice notifies once', async () => {
      const draft = await searchTimes(anna, [ben]);
      await proposeAt(draft, TUESDAY_10);
      await proposeAt(draft, '2027-01-19T10:00:00+01:00');
      expect(await listNoticeKinds(ben)).toEqual(['proposed']);
    });

    test('refuses a time that was not suggested', async () => {
      await expect(
        proposeAt(await searchTimes(anna, [ben]), '2027-01-19T09:15:00Z'),
      ).rejects.toMatchObject({ code: 'slot_unavailable' });
    });

    test('refuses a suggestion that no longer fits', async () => {
      const draft = await searchTimes(anna, [ben]);
      await paintWeek(ben, []);
      await expect(proposeAt(draft, TUESDAY_10)).rejects.toMatchObject({
        code: 'slot_unavailable',
      });
    });

    test('refuses a suggestion that has started', async () => {
      const draft = await searchTimes(anna, [ben]);
      server.clock.setTime(TUESDAY_10);
      await expect(proposeAt(draft, TUESDAY_10)).rejects.toMatchObject({
        code: 'slot_unavailable',
      });
    });

    test('refuses a participant who is no longer a contact', async () => {
      const draft = await searchTimes(anna, [ben]);
      await ben.api.removeContact({ params: { id: anna.id } });
      await expect(proposeAt(draft, TUESDAY_10)).rejects.toMatchObject({ code: 'not_a_contact' });
    });
  });

  describe('after a participant marks the proposed time unavailable', () => {
    let meeting;
    beforeEach(async () => {
      meeting = await proposeMeeting(anna, [ben, cara]);
      await paintWeek(ben, []);
    });

    test('they see their own clash', async () => {
      expect((await readMeeting(ben, meeting)).ownClashes).toEqual(['unavailable']);
    });

    test('the organizer learns who has a clash, but not what it is', async () => {
      expect((await readMeeting(anna, meeting)).warnings).toEqual([{ userId: ben.id }]);
    });

    test('other participants get no warnings', async () => {
      expect(await readMeeting(cara, meeting)).not.toHaveProperty('warnings');
    });

    test('a later double booking warns the organizer again', async () => {
      await confirmMeeting(cara, meeting);
      await paintWeek(ben, ['Tue 10:00-11:00 P']);
      await connectUsers(cara, ben);
      await confirmMeeting(ben, await proposeMeeting(cara, [ben]));
      await confirmMeeting(ben, meeting);
      const { items } = await anna.api.listNotices({ query: {} });
      expect(
        items.filter(({ kind, subjectId }) => kind === 'clash' && subjectId === ben.id),
      ).toHaveLength(2);
    });

    test('confirming succeeds and warns the organizer once', async () => {
      await confirmMeeting(ben, meeting);
      await confirmMeeting(cara, meeting);
      expect(await listNoticeKinds(anna)).toEqual(['clash', 'confirmed']);
    });
  });

  test('a person is told before confirming a second proposal for the same hour', async () => {
    const first = await proposeMeeting(anna, [ben, cara]);
    const second = await proposeMeeting(anna, [ben]);
    await confirmMeeting(ben, first);
    expect((await readMeeting(ben, second)).ownClashes).toEqual(['pendingMeeting']);
  });

  test('participants can be reminded once a day', async () => {
    const params = { id: (await proposeMeeting(anna, [ben])).id };
    await anna.api.remindParticipants({ params });
    await expect(anna.api.remindParticipants({ params })).rejects.toMatchObject({
      code: 'already_reminded',
    });
    server.clock.advanceBy(DAY_MS);
    await anna.api.remindParticipants({ params });
    expect(await listNoticeKinds(ben)).toEqual([
      'proposed',
      'responseReminder',
      'responseReminder',
    ]);
  });

  describe('rescheduling', () => {
    test('leaves the meeting alone until the replacement is proposed', async () => {
      const original = await proposeMeeting(anna, [ben]);
      await searchTimes(anna, [ben], { replacesId: original.id });
      expect((await readMeeting(ben, original)).status).toBe('pending');
    });

    test('cancels the old meeting and links the two', async () => {
      const original = await confirmMeeting(ben, await proposeMeeting(anna, [ben]));
      const replacement = await proposeMeeting(anna, [ben], { replacesId: original.id });
      expect(await readMeeting(ben, original)).toMatchObject({
        status: 'cancelled',
        replacedById: replacement.id,
      });
      expect(replacement).toMatchObject({
        status: 'pending',
        replacesId: original.id,
        warnings: [],
      });
    });

    test('keeps a declined meeting declined and moves it to history', async () => {
      const original = await declineMeeting(ben, await proposeMeeting(anna, [ben]));
      await proposeMeeting(anna, [ben], { replacesId: original.id });
      expect((await readMeeting(ben, original)).status).toBe('declined');
      expect(await listViewsOf(anna, original)).toEqual(['history']);
    });

    test('tells those who stay of the move and those dropped of the cancellation', async () => {
      const original = await proposeMeeting(anna, [ben, cara]);
      await proposeMeeting(anna, [ben], { replacesId: original.id });
      expect([await listNoticeKinds(ben), await listNoticeKinds(cara)]).toEqual([
        ['moved', 'proposed'],
        ['cancelled', 'proposed'],
      ]);
    });

    test('is for the organizer only', async () => {
      const original = await proposeMeeting(anna, [ben]);
      await expect(searchTimes(ben, [anna], { replacesId: original.id })).rejects.toMatchObject({
        status: 403,
      });
    });
  });

  describe('lists', () => {
    test.each([
      ['is proposed', () => {}, 'awaitingMe'],
      ['is confirmed by them only', (meeting) => confirmMeeting(ben, meeting), 'awaitingOthers'],
      [
        'is confirmed by all',
        async (meeting) => confirmMeeting(cara, await confirmMeeting(ben, meeting)),
        'confirmed',
      ],
      ['is declined', (meeting) => declineMeeting(cara, meeting), 'declined'],
      ['is cancelled', ({ id }) => anna.api.cancelMeeting({ params: { id } }), 'history'],
      ['starts while pending', () => server.clock.setTime(TUESDAY_10), 'awaitingOthers'],
      ['ends while pending', () => server.clock.setTime('2027-01-19T10:00:00Z'), 'history'],
    ])(
      'a participant finds a meeting that %s in one view',
      async (_name, changeMeeting, expectedView) => {
        const meeting = await proposeMeeting(anna, [ben, cara]);
        await changeMeeting(meeting);
        expect(await listViewsOf(ben, meeting)).toEqual([expectedView]);
      },
    );

    describe('history', () => {
      const listHistory = (query) =>
        anna.api.listMeetings({ query: { view: 'history', ...query } });
      beforeEach(async () => {
        await proposeMeeting(anna, [ben], { title: 'Earlier' });
        await proposeMeeting(anna, [cara], { title: 'Later', dayStartMin: 11 * 60 });
        server.clock.advanceBy(7 * DAY_MS);
      });

      test('is paged newest first', async () => {
        const first = await listHistory({ limit: 1 });
        const second = await listHistory({ limit: 1, cursor: first.nextCursor });
        expect([...first.items, ...second.items].map(({ title }) => title)).toEqual([
          'Later',
          'Earlier',
        ]);
      });

      test('can be filtered by contact', async () => {
        expect((await listHistory({ contactId: ben.id })).items).toMatchObject([
          { title: 'Earlier' },
        ]);
      });
    });
  });
});
