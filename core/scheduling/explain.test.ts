import { createSlots } from '@pora/dev/scenarios/marks';
import { expect, test } from 'vitest';
import { explainEmptyResult } from './explain.ts';

function createPerson(id, ranges, busy = []) {
  return {
    id,
    busy,
    weeks: [{ weekStart: '2027-01-18', timeZone: 'UTC', slots: createSlots(...ranges) }],
  };
}

function explainTuesdaySearch(people, overrides = {}) {
  const search = {
    durationMin: 60,
    rangeStart: '2027-01-19',
    rangeEnd: '2027-01-19',
    ...overrides,
  };
  return explainEmptyResult(
    { search, timeZone: 'UTC', now: Date.parse('2027-01-15T12:00:00Z') },
    people,
  );
}

const organizer = createPerson('organizer', ['Tue-Wed 10:00-12:00 P']);

test('names the people with no marks in the range', () => {
  expect(
    explainTuesdaySearch([organizer, createPerson('ben', ['Fri 10:00-12:00 P'])]).unmarkedIds,
  ).toEqual(['ben']);
});

test('does not tell a busy person apart from an unmarked one', () => {
  const busy = [{ start: Date.parse('2027-01-19'), end: Date.parse('2027-01-20') }];
  expect(
    explainTuesdaySearch([organizer, createPerson('ben', ['Tue 10:00-12:00 P'], busy)]),
  ).toEqual(explainTuesdaySearch([organizer, createPerson('ben', [])]));
});

test('names the one participant whose removal gives a result', () => {
  const people = [
    organizer,
    createPerson('ben', ['Tue 10:00-11:00 O']),
    createPerson('cara', ['Tue 15:00-16:00 P']),
  ];
  expect(explainTuesdaySearch(people).excludableIds).toEqual(['cara']);
});

test('never suggests removing the only participant', () => {
  expect(explainTuesdaySearch([organizer, createPerson('ben', [])]).excludableIds).toEqual([]);
});

test('finds the longest shorter duration that fits', () => {
  expect(
    explainTuesdaySearch([organizer, createPerson('ben', ['Tue 11:15-13:00 P'])])
      .shorterDurationMin,
  ).toBe(45);
});

test('offers the widest range when it gives a result', () => {
  expect(
    explainTuesdaySearch([organizer, createPerson('ben', ['Wed 10:00-11:00 P'])]).widerRange,
  ).toEqual({
    rangeStart: '2027-01-15',
    rangeEnd: '2027-02-12',
  });
});

test('reports that the time-of-day bounds exclude every result', () => {
  const people = [organizer, createPerson('ben', ['Tue 10:00-11:00 P'])];
  expect(explainTuesdaySearch(people, { dayStartMin: 14 * 60 }).fitsWithoutDayBounds).toBe(true);
});
