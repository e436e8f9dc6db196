import { getWeekStart, toUtcDate } from './dates.ts';
import type { Interval } from './intervals.ts';
import { getUtcOffsetMs } from './offsets.ts';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY, type Instant, type IsoDate } from './units.ts';

export interface WallTime {
  date: IsoDate;
  minuteOfDay: number;
}

export function toWallTime(instant: Instant, timeZone: string): WallTime {
  const localMs = instant + getUtcOffsetMs(instant, timeZone);
  return { date: toUtcDate(localMs), minuteOfDay: Math.floor((localMs % DAY_MS) / MINUTE_MS) };
}

/** A skipped wall time moves forward by the gap; a repeated one resolves to its first pass. */
export function toInstant(date: IsoDate, minuteOfDay: number, timeZone: string): Instant {
  const localMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const isMatch = (instant: Instant) => instant + getUtcOffsetMs(instant, timeZone) === localMs;
  const withEarlierOffset = localMs - getUtcOffsetMs(localMs - DAY_MS, timeZone);
  const withLaterOffset = localMs - getUtcOffsetMs(localMs + DAY_MS, timeZone);
  return [withEarlierOffset, withLaterOffset].find(isMatch) ?? withEarlierOffset;
}

export function getLocalDate(instant: Instant, timeZone: string): IsoDate {
  return toWallTime(instant, timeZone).date;
}

export function getLocalWeekStart(instant: Instant, timeZone: string): IsoDate {
  return getWeekStart(getLocalDate(instant, timeZone));
}

/** The instants covered by `dayCount` local days from `firstDate`. */
export function getDaysInterval(firstDate: IsoDate, dayCount: number, timeZone: string): Interval {
  return {
    start: toInstant(firstDate, 0, timeZone),
    end: toInstant(firstDate, dayCount * MINUTES_PER_DAY, timeZone),
  };
}
