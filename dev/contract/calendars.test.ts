import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { searchTimes } from '../scenarios/meetings.ts';
import { createTeam, signIn } from '../scenarios/users.ts';
import { describeContract } from './backends.ts';

const focus = {
  title: 'Focus',
  kind: 'block',
  startAt: '2027-01-19T22:30:00.000Z',
  durationMin: 120,
};
const query = { from: '2027-01-20T00:00:00Z', to: '2027-01-21T00:00:00Z' };

describeContract((server) => {
  describe('personal events', () => {
    let api;
    beforeEach(async () => {
      ({ api } = await signIn(server));
    });

    test('the agenda includes an event that started before the interval', async () => {
      await api.createEvent({ body: focus });
      expect((await api.getAgenda({ query })).events).toMatchObject([focus]);
    });

    test('a retried create makes one event', async () => {
      const body = { ...focus, id: randomUUID() };
      await api.createEvent({ body });
      await api.createEvent({ body });
      expect((await api.listEvents({ query: {} })).items).toHaveLength(1);
    });

    test('an update keeps the fields that it omits', async () => {
      const { id } = await api.createEvent({ body: { ...focus, reminderMin: 10 } });
      expect(await api.updateEvent({ params: { id }, body: { title: 'Deep work' } })).toMatchObject(
        { title: 'Deep work', reminderMin: 10 },
      );
    });

    test('a deleted event leaves the agenda', async () => {
      const { id } = await api.createEvent({ body: focus });
      await api.deleteEvent({ params: { id } });
      expect((await api.getAgenda({ query })).events).toEqual([]);
    });
  });

  describe('device busy time', () => {
    let anna, ben;
    const body = {
      intervals: [
        { startAt: '2027-01-19T09:30:00Z', endAt: '2027-01-19T11:00:00Z' },
        { startAt: '2027-01-19T09:00:00Z', endAt: '2027-01-19T11:00:00Z' },
      ],
    };
    const countSuggestions = async () => (await searchTimes(anna, [ben])).suggestions.length;

    beforeEach(async () => {
      ({ anna, ben } = await createTeam(server));
      await ben.api.linkDeviceCalendar();
      await ben.api.replaceDeviceBusy({ body });
    });

    test("is not replaced by another sign-in's upload", async () => {
      const tablet = await signIn(server, { email: ben.email });
      await tablet.api.linkDeviceCalendar();
      await tablet.api.replaceDeviceBusy({ body: { intervals: [] } });
      expect(await countSuggestions()).toBe(0);
    });

    test.each(['signOut', 'unlinkDeviceCalendar'])('is deleted by %s', async (endpointName) => {
      await ben.api[endpointName]();
      expect(await countSuggestions()).toBe(2);
    });

    test('is deleted when blocking is turned off', async () => {
      await ben.api.updateProfile({ body: { blockFromBusy: false } });
      await ben.api.updateProfile({ body: { blockFromBusy: true } });
      expect(await countSuggestions()).toBe(2);
    });

    test('is refused while blocking is off', async () => {
      await ben.api.updateProfile({ body: { blockFromBusy: false } });
      await expect(ben.api.replaceDeviceBusy({ body })).rejects.toMatchObject({ status: 409 });
    });
  });
});
