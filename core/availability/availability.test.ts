import { createSlots, parsePatch } from '@pora/dev/scenarios/marks';
import { describe, expect, test } from 'vitest';
import {
  applyPatch,
  countPastSlots,
  createEmptyWeek,
  createRectangle,
  createRectanglePatch,
  EMPTY_SLOTS,
  excludePastSlots,
  getToggledMark,
  invertPatch,
  isOwnWrite,
  projectSchedule,
  replayEdits,
} from './index.ts';

const week = { weekStart: '2027-01-18', timeZone: 'Europe/Warsaw' };
const createEdit = (range, overrides = {}) => ({
  ...week,
  patch: parsePatch(range),
  isZoneChange: false,
  ...overrides,
});

describe('painting', () => {
  test('a rectangle is the same in every drag direction', () => {
    const rectangle = createRectangle({ dayIndex: 2, rowIndex: 36 }, { dayIndex: 0, rowIndex: 43 });
    expect(createRectanglePatch(rectangle, 'P')).toBe(parsePatch('Mon-Wed 09:00-11:00 P'));
  });

  test.each([
    ['P', 'U'],
    ['O', 'O'],
  ])('tapping a preferred slot with mark %s gives %s', (activeMark, expected) => {
    expect(
      getToggledMark(createSlots('Mon 00:00-00:15 P'), { dayIndex: 0, rowIndex: 0 }, activeMark),
    ).toBe(expected);
  });

  test('an inverted patch restores only the slots that the patch covered', () => {
    const undoPatch = invertPatch(
      createSlots('Mon 09:00-10:00 O'),
      parsePatch('Mon 09:00-11:00 P'),
    );
    const current = createSlots('Mon 09:00-11:00 P', 'Fri 09:00-10:00 P');
    expect(applyPatch(current, undoPatch)).toBe(
      createSlots('Mon 09:00-10:00 O', 'Fri 09:00-10:00 P'),
    );
  });
});

describe('past slots', () => {
  test.each([
    ['2027-01-17T22:59:59Z', 0],
    ['2027-01-17T23:00:00Z', 1],
    ['2027-02-01T00:00:00Z', 672],
  ])('at %s there are %d', (now, expected) => {
    expect(countPastSlots(week, Date.parse(now))).toBe(expected);
  });

  test('clearing a week leaves them untouched', () => {
    const patch = excludePastSlots(EMPTY_SLOTS, week, Date.parse('2027-01-18T09:07:00Z'));
    expect(applyPatch(createSlots('Mon 09:00-12:00 P'), patch)).toBe(
      createSlots('Mon 09:00-10:15 P'),
    );
  });
});

describe('replayEdits', () => {
  const savedInTokyo = {
    ...week,
    timeZone: 'Asia/Tokyo',
    slots: createSlots('Tue 09:00-11:00 O'),
    version: 3,
  };

  test('overrides covered slots and keeps the others', () => {
    const { slots } = replayEdits(savedInTokyo, [createEdit('Tue 10:00-12:00 U')]);
    expect(slots).toBe(createSlots('Tue 09:00-10:00 O'));
  });

  test("keeps an existing week's zone", () => {
    expect(replayEdits(savedInTokyo, [createEdit('Mon 09:00-10:00 P')]).timeZone).toBe(
      'Asia/Tokyo',
    );
  });

  test('moves the week on an explicit zone change', () => {
    const edit = createEdit('Mon 09:00-10:00 P', { isZoneChange: true });
    expect(replayEdits(savedInTokyo, [edit]).timeZone).toBe('Europe/Warsaw');
  });
});

describe('isOwnWrite', () => {
  const edits = [createEdit('Mon 09:00-10:00 P'), createEdit('Tue 09:00-10:00 P')];

  test.each([
    ['Mon 09:00-10:00 P', true],
    ['Fri 09:00-10:00 P', false],
  ])('for a server week with %s is %s', (range, expected) => {
    expect(isOwnWrite({ ...week, slots: createSlots(range) }, createEmptyWeek(week), edits)).toBe(
      expected,
    );
  });
});

describe('projectSchedule', () => {
  test("shifts marks into the viewer's zone", () => {
    const weeks = [{ ...week, timeZone: 'Asia/Kolkata', slots: createSlots('Tue 14:30-15:30 P') }];
    expect(projectSchedule({ weeks, busy: [] }, week).slots).toBe(createSlots('Tue 10:00-11:00 P'));
  });

  test('shows the first pass of a repeated hour', () => {
    const weekStart = '2027-10-25';
    const weeks = [
      { weekStart, timeZone: 'UTC', slots: createSlots('Sun 00:00-01:00 O', 'Sun 01:00-02:00 P') },
    ];
    expect(projectSchedule({ weeks, busy: [] }, { ...week, weekStart }).slots).toBe(
      createSlots('Sun 02:00-03:00 O'),
    );
  });
});
