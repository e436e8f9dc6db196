import { createSlots } from '@pora/dev/scenarios/marks';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, addWeeks, DAY_MS, getWeekStart, MINUTE_MS, SLOT_MS } from '../time/index.ts';
import { rankTimes } from './index.ts';
import workedCases from './worked-cases.json';

function toSchedule({ weeks, events, externalBusy, blockFromBusy }, personIndex) {
  const eventIntervals = events
    .filter(({ kind }) => kind !== 'reminder')
    .map(({ startAt, durationMin }) => ({
      start: Date.parse(startAt),
      end: Date.parse(startAt) + durationMin * MINUTE_MS,
    }));
  const externalIntervals = externalBusy.map(({ startAt, endAt }) => ({
    start: Date.parse(startAt),
    end: Date.parse(endAt),
  }));
  return {
    id: String(personIndex),
    weeks: weeks.map((week) => ({ ...week, slots: createSlots(...week.marks) })),
    busy: blockFromBusy ? [...eventIntervals, ...externalIntervals] : eventIntervals,
  };
}

test.each(workedCases)('$name', ({ now, search, people, expected }) => {
  const context = { search, timeZone: people[0].timeZone, now: Date.parse(now) };
  expect(rankTimes(context, people.map(toSchedule))).toMatchObject(expected);
});

function listStarts({ timeZone, weekStarts, range, rangeStart }) {
  const weeks = weekStarts.map((weekStart) => ({ weekStart, timeZone, slots: createSlots(range) }));
  const search = { durationMin: 60, rangeStart, rangeEnd: addDays(rangeStart, 13) };
  return rankTimes({ search, timeZone, now: 0 }, [{ id: 'a', weeks, busy: [] }]).map(
    ({ startAt }) => startAt,
  );
}

test('a copied week keeps its wall time across a clock change', () => {
  const weekStarts = ['2027-11-01', '2027-11-08'];
  expect(
    listStarts({
      timeZone: 'America/New_York',
      weekStarts,
      range: 'Mon 09:00-10:00 P',
      rangeStart: '2027-11-01',
    }),
  ).toEqual(['2027-11-01T13:00:00.000Z', '2027-11-08T14:00:00.000Z']);
});

test('the week that spans New Year is like any other', () => {
  const weekStarts = ['2027-12-27'];
  expect(
    listStarts({
      timeZone: 'Europe/Warsaw',
      weekStarts,
      range: 'Fri-Sat 10:00-11:00 P',
      rangeStart: '2027-12-27',
    }),
  ).toEqual(['2027-12-31T09:00:00.000Z', '2028-01-01T09:00:00.000Z']);
});

// The reference below shares no code with the engine: it asks Intl about every slot.

const ZONES = [
  'Europe/Warsaw',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const CLOCK_CHANGE_EVES = [
  '2027-03-13',
  '2027-03-27',
  '2027-04-03',
  '2027-09-04',
  '2027-10-02',
  '2027-10-30',
  '2027-11-06',
];
const formatters = new Map(
  ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
);

function readWallTime(instant, timeZone) {
  const [date, hour, minute] = formatters.get(timeZone).format(instant).split(/[ :]/);
  return { date, minuteOfDay: hour * 60 + Number(minute) };
}

function readWeight({ weeks, busy }, instant) {
  if (busy.some(({ start, end }) => start < instant + SLOT_MS && instant < end)) return 0;
  const weights = weeks.map(({ weekStart, timeZone, slots }) => {
    const { date, minuteOfDay } = readWallTime(instant, timeZone);
    const dayIndex = (Date.parse(date) - Date.parse(weekStart)) / DAY_MS;
    return { P: 2, O: 1 }[slots[dayIndex * 96 + minuteOfDay / 15]] ?? 0;
  });
  return Math.max(0, ...weights);
}

function rankSlotBySlot({ search, timeZone, now }, people) {
  const candidates = [];
  for (
    let start = Date.parse(search.rangeStart) - DAY_MS;
    start < Date.parse(search.rangeEnd) + 2 * DAY_MS;
    start += SLOT_MS
  ) {
    const { date } = readWallTime(start, timeZone);
    if (start <= now || date < search.rangeStart || date > search.rangeEnd) continue;
    const instants = Array.from(
      { length: search.durationMin / 15 },
      (_, index) => start + index * SLOT_MS,
    );
    const minutes = instants.map((instant) => readWallTime(instant, timeZone).minuteOfDay);
    if (
      minutes.some(
        (minute) => minute < (search.dayStartMin ?? 0) || minute >= (search.dayEndMin ?? 1440),
      )
    )
      continue;
    const weights = people.map((person) => instants.map((instant) => readWeight(person, instant)));
    if (weights.flat().includes(0)) continue;
    const score = weights.flat().reduce((sum, weight) => sum + weight);
    candidates.push({
      start,
      score,
      preferredCount: weights.filter((row) => !row.includes(1)).length,
    });
  }
  const kept = [];
  for (const candidate of candidates.sort((a, b) => b.score - a.score || a.start - b.start)) {
    if (
      kept.every(({ start }) => Math.abs(start - candidate.start) >= search.durationMin * MINUTE_MS)
    )
      kept.push(candidate);
  }
  return kept
    .slice(0, 5)
    .map(({ start, ...rest }) => ({ ...rest, startAt: new Date(start).toISOString() }));
}

const zoneArbitrary = fc.constantFrom(...ZONES);
const slotsArbitrary = fc
  .array(fc.tuple(fc.constantFrom('P', 'P', 'O', 'O', 'U'), fc.integer({ min: 1, max: 30 })), {
    minLength: 4,
    maxLength: 12,
  })
  .map((runs) => ''.padEnd(672, runs.map(([mark, length]) => mark.repeat(length)).join('')));
const createMinuteArbitrary = (min, max) =>
  fc.integer({ min, max }).map((slotCount) => slotCount * 15);

function createCaseArbitrary(rangeStart) {
  const instantArbitrary = fc
    .integer({ min: -1440, max: 2880 })
    .map((minutes) => Date.parse(rangeStart) + minutes * MINUTE_MS);
  const weekArbitraries = [0, 1].map((weekIndex) =>
    fc.record({
      weekStart: fc.constant(addWeeks(getWeekStart(rangeStart), weekIndex)),
      timeZone: zoneArbitrary,
      slots: slotsArbitrary,
    }),
  );
  const busyArbitrary = fc
    .tuple(instantArbitrary, fc.integer({ min: 1, max: 300 }))
    .map(([start, minutes]) => ({ start, end: start + minutes * MINUTE_MS }));
  const search = fc.record({
    durationMin: createMinuteArbitrary(1, 8),
    rangeStart: fc.constant(rangeStart),
    rangeEnd: fc.integer({ min: 0, max: 2 }).map((dayCount) => addDays(rangeStart, dayCount)),
    dayStartMin: fc.option(createMinuteArbitrary(0, 12), { freq: 2 }),
    dayEndMin: fc.option(createMinuteArbitrary(13, 96), { freq: 2 }),
  });
  const person = fc.record({
    id: fc.uuid(),
    weeks: fc.tuple(...weekArbitraries),
    busy: fc.array(busyArbitrary, { maxLength: 4 }),
  });
  return fc.tuple(
    fc.record({ search, timeZone: zoneArbitrary, now: instantArbitrary }),
    fc.array(person, { minLength: 1, maxLength: 3 }),
  );
}

test(
  'agrees with a slot-by-slot reference across zones and clock changes',
  { timeout: 30_000 },
  () => {
    const cases = fc.constantFrom(...CLOCK_CHANGE_EVES).chain(createCaseArbitrary);
    const property = fc.property(cases, ([context, people]) => {
      expect(rankTimes(context, people)).toMatchObject(rankSlotBySlot(context, people));
    });
    fc.assert(property, { seed: 2027, numRuns: 150 });
  },
);
