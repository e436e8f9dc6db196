import { DAY_MS } from '@pora/core/time';
import { beforeEach, describe, expect, test } from 'vitest';
import workedCases from '../../core/scheduling/worked-cases.json';
import { createSlots } from '../scenarios/marks.ts';
import { confirmMeeting, proposeMeeting, readMeeting, searchTimes } from '../scenarios/meetings.ts';
import { connectUsers, createTeam, paintWeek, signIn } from '../scenarios/users.ts';
import { describeContract } from './backends.ts';

async function createCasePerson(server, { timeZone, weeks, events, externalBusy, blockFromBusy }) {
  const user = await signIn(server, { timeZone });
  for (const { weekStart, marks, ...week } of weeks) {
    await user.api.saveWeek({
      params: { weekStart },
      body: { ...week, slots: createSlots(...marks), version: 0 },
    });
  }
  for (const event of events) await user.api.createEvent({ body: { title: 'Event', ...event } });
  await user.api.linkDeviceCalendar();
  await user.api.replaceDeviceBusy({ body: { intervals: externalBusy } });
  await user.api.updateProfile({ body: { blockFromBusy } });
  return user;
}

describeContract((server) => {
  test.each(workedCases)('$name', async ({ now, search, people, expected }) => {
    server.clock.setTime(now);
    const [organizer, ...participants] = await Promise.all(
      people.map((person) => createCasePerson(server, person)),
    );
    await connectUsers(organizer, ...participants);
    expect((await searchTimes(organizer, participants, search)).suggestions).toMatchObject(
      expected,
    );
  });

  describe('with a team', () => {
    let anna, ben, cara;
    beforeEach(async () => {
      ({ anna, ben, cara } = await createTeam(server));
    });

    test('the range may end exactly 28 days ahead', async () => {
      await expect(searchTimes(anna, [ben], { rangeEnd: '2027-02-12' })).resolves.toHaveProperty(
        'suggestions',
      );
      await expect(searchTimes(anna, [ben], { rangeEnd: '2027-02-13' })).rejects.toMatchObject({
        status: 400,
      });
    });

    test("participants must be the organizer's contacts", async () => {
      await expect(searchTimes(ben, [cara])).rejects.toMatchObject({ code: 'not_a_contact' });
    });

    test('a participant cannot see a draft', async () => {
      const { meeting } = await searchTimes(anna, [ben]);
      await expect(readMeeting(ben, meeting)).rejects.toMatchObject({ status: 404 });
    });

    test('a search with draftId updates that draft', async () => {
      const { meeting } = await searchTimes(anna, [ben]);
      await searchTimes(anna, [cara], { draftId: meeting.id, title: 'Renamed' });
      expect(await readMeeting(anna, meeting)).toMatchObject({
        status: 'draft',
        title: 'Renamed',
        participants: [{ userId: anna.id }, { userId: cara.id }],
      });
    });

    test('a pending meeting is flagged but does not block', async () => {
      await proposeMeeting(ben, [anna]);
      expect((await searchTimes(anna, [cara])).suggestions).toMatchObject([
        { hasPendingClash: true },
        { hasPendingClash: false },
      ]);
    });

    test('a confirmed meeting blocks its time', async () => {
      await confirmMeeting(anna, await proposeMeeting(ben, [anna]));
      expect((await searchTimes(anna, [cara])).suggestions).toMatchObject([
        { startAt: '2027-01-19T10:00:00.000Z' },
      ]);
    });

    test("rescheduling ignores the old meeting's own time", async () => {
      const meeting = await confirmMeeting(ben, await proposeMeeting(anna, [ben]));
      const { suggestions } = await searchTimes(anna, [ben], {
        replacesId: meeting.id,
        dayStartMin: 10 * 60 + 15,
      });
      expect(suggestions[0].startAt).toBe('2027-01-19T09:15:00.000Z');
    });

    test('an empty result is explained', async () => {
      await paintWeek(cara, []);
      expect((await searchTimes(anna, [ben, cara])).explanation).toMatchObject({
        unmarkedIds: [cara.id],
        excludableIds: [cara.id],
      });
    });

    test('a contact can be asked to update once a day', async () => {
      const askToUpdate = async (...users) =>
        (await anna.api.requestAvailability({ body: { contactIds: users.map(({ id }) => id) } }))
          .notifiedIds;
      await askToUpdate(ben);
      expect(await askToUpdate(ben, cara)).toEqual([cara.id]);
      server.clock.advanceBy(DAY_MS);
      expect(await askToUpdate(ben)).toEqual([ben.id]);
    });
  });
});
