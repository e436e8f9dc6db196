import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addDays,
  formatDate,
  getDaysInterval,
  getWeekStart,
  HOUR_MS,
  mergeIntervals,
  normalizeTimeZone,
  SLOT_MS,
  toInstant,
  toIsoInstant,
  toWallTime,
  formatMinuteOfDay,
} from './index.ts';

const ZONES = [
  'Europe/Warsaw',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Africa/Casablanca',
];

describe('wall time', () => {
  test('moves a skipped time forward', () => {
    expect(toIsoInstant(toInstant('2027-03-28', 150, 'Europe/Warsaw'))).toBe(
      '2027-03-28T01:30:00.000Z',
    );
  });

  test('resolves a repeated time to its first pass', () => {
    expect(toIsoInstant(toInstant('2027-10-31', 150, 'Europe/Warsaw'))).toBe(
      '2027-10-31T00:30:00.000Z',
    );
  });

  test.each([
    ['Europe/Warsaw', '2027-03-28', 23],
    ['Europe/Warsaw', '2027-10-31', 25],
    ['America/Santiago', '2027-09-05', 23],
    ['Australia/Lord_Howe', '2027-04-04', 24.5],
  ])('in %s, %s lasts %d hours', (timeZone, date, expectedHours) => {
    const { start, end } = getDaysInterval(date, 1, timeZone);
    expect((end - start) / HOUR_MS).toBe(expectedHours);
  });

  test.each(ZONES)('agrees with Intl throughout 2027 in %s', (timeZone) => {
    const reference = new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const property = fc.property(fc.integer({ min: 0, max: 365 * 96 }), (slotIndex) => {
      const instant = Date.parse('2027-01-01') + slotIndex * SLOT_MS;
      const { date, minuteOfDay } = toWallTime(instant, timeZone);
      expect(`${date} ${formatMinuteOfDay(minuteOfDay)}`).toBe(reference.format(instant));
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('normalizeTimeZone', () => {
  test.each([
    [' europe/warsaw ', 'Europe/Warsaw'],
    ['Asia/Calcutta', 'Asia/Kolkata'],
    ['Asia/Kolkata', 'Asia/Kolkata'],
    ['Europe/Kyiv', 'Europe/Kyiv'],
    ['UTC', 'UTC'],
    ['GMT+1', null],
    ['BST', null],
    ['+01:00', null],
    ['Mars/Olympus', null],
    ['', null],
  ])('maps "%s" to %s', (name, expected) => {
    expect(normalizeTimeZone(name)).toBe(expected);
  });
});

describe('dates', () => {
  test('a week can start in the previous year', () => {
    expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
  });

  test('adding days crosses a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  test('Polish dates put the month in the genitive', () => {
    expect(formatDate('2027-01-19', 'long', 'pl')).toBe('wtorek, 19 stycznia');
  });
});

test('mergeIntervals joins overlapping and touching intervals in any order', () => {
  const intervals = [
    [5, 6],
    [1, 3],
    [2, 4],
    [6, 7],
    [9, 9],
  ].map(([start, end]) => ({ start, end }));
  expect(mergeIntervals(intervals)).toEqual([
    { start: 1, end: 4 },
    { start: 5, end: 7 },
  ]);
});
