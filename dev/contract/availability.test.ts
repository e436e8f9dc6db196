import { expect, test } from 'vitest';
import { createSlots } from '../scenarios/marks.ts';
import { createTeam, paintWeek, signIn } from '../scenarios/users.ts';
import { NEXT_WEEK } from '../stand-ins/clocks.ts';
import { describeContract } from './backends.ts';

const params = { weekStart: NEXT_WEEK };

describeContract((server) => {
  test('a week that was never saved is unavailable at version 0', async () => {
    const { api } = await signIn(server);
    expect(await api.getWeek({ params })).toEqual({
      ...params,
      slots: 'U'.repeat(672),
      version: 0,
      timeZone: 'Europe/Warsaw',
    });
  });

  test('each save increments the version', async () => {
    const user = await signIn(server);
    await paintWeek(user, ['Mon 09:00-10:00 P']);
    await paintWeek(user, ['Tue 09:00-10:00 O']);
    expect(await user.api.getWeek({ params })).toMatchObject({
      slots: createSlots('Tue 09:00-10:00 O'),
      version: 2,
    });
  });

  test('a stale save is refused with the newer week', async () => {
    const user = await signIn(server);
    const week = await paintWeek(user, ['Mon 09:00-10:00 P']);
    const body = { slots: createSlots('Tue 09:00-10:00 P'), version: 0 };
    await expect(user.api.saveWeek({ params, body })).rejects.toMatchObject({
      code: 'version_conflict',
      details: { week },
    });
  });

  test('a stale save of the same content succeeds', async () => {
    const user = await signIn(server);
    const week = await paintWeek(user, ['Mon 09:00-10:00 P']);
    expect(await user.api.saveWeek({ params, body: { slots: week.slots, version: 0 } })).toEqual(
      week,
    );
  });

  test("a week keeps its zone when the profile's zone changes", async () => {
    const user = await signIn(server);
    await paintWeek(user, ['Mon 09:00-10:00 P']);
    await user.api.updateProfile({ body: { timeZone: 'Asia/Tokyo' } });
    expect((await user.api.getWeek({ params })).timeZone).toBe('Europe/Warsaw');
  });

  test('a contact sees the week in their own zone, with busy time as unavailable', async () => {
    const { anna, ben } = await createTeam(server);
    await ben.api.updateProfile({ body: { timeZone: 'America/New_York' } });
    await anna.api.createEvent({
      body: { title: 'Private', kind: 'block', startAt: '2027-01-19T09:00:00Z', durationMin: 30 },
    });
    expect(await ben.api.getContactWeek({ params: { ...params, id: anna.id } })).toEqual({
      ...params,
      timeZone: 'America/New_York',
      slots: createSlots('Tue 04:30-06:00 P'),
    });
  });
});
