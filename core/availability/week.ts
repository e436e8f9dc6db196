import {
  DAYS_PER_WEEK,
  MINUTES_PER_DAY,
  SLOT_MINUTES,
  SLOT_MS,
  toWallTime,
  type Instant,
  type IsoDate,
} from '../time/index.ts';

/** Preferred, possible, unavailable. */
export const MARKS = ['P', 'O', 'U'] as const;
export type Mark = (typeof MARKS)[number];

export const SLOTS_PER_DAY = MINUTES_PER_DAY / SLOT_MINUTES;
export const SLOTS_PER_WEEK = SLOTS_PER_DAY * DAYS_PER_WEEK;
export const EMPTY_SLOTS = 'U'.repeat(SLOTS_PER_WEEK);

export interface LocalWeek {
  weekStart: IsoDate;
  timeZone: string;
}

export interface MarkedWeek extends LocalWeek {
  /** One mark per wall-clock quarter-hour in `timeZone`, from Monday 00:00. */
  slots: string;
}

export interface Cell {
  dayIndex: number;
  rowIndex: number;
}

export function getSlotIndex({ dayIndex, rowIndex }: Cell): number {
  return dayIndex * SLOTS_PER_DAY + rowIndex;
}

export function getMark(slots: string, cell: Cell): Mark {
  return slots[getSlotIndex(cell)] as Mark;
}

export function hasMarks(slots: string): boolean {
  return /[PO]/.test(slots);
}

/** The result is outside 0–671 when `instant` is outside the week. */
export function getSlotIndexAt(week: LocalWeek, instant: Instant): number {
  const { date, minuteOfDay } = toWallTime(instant, week.timeZone);
  const dayOffset = (Date.parse(date) - Date.parse(week.weekStart)) / SLOT_MS;
  return dayOffset + Math.floor(minuteOfDay / SLOT_MINUTES);
}

/** A slot is past once it has started. */
export function countPastSlots(week: LocalWeek, now: Instant): number {
  return Math.min(Math.max(getSlotIndexAt(week, now) + 1, 0), SLOTS_PER_WEEK);
}
