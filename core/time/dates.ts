import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { DAYS_PER_WEEK, type IsoDate } from './units.ts';

dayjs.extend(utc);

/** UTC mode keeps the host's time zone out of date arithmetic and formatting. */
export function parseDate(date: IsoDate): dayjs.Dayjs {
  return dayjs.utc(date);
}

export function toUtcDate(epochMs: number): IsoDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toUtcDate(parseDate(date).add(dayCount, 'day').valueOf());
}

export function addWeeks(date: IsoDate, weekCount: number): IsoDate {
  return addDays(date, weekCount * DAYS_PER_WEEK);
}

/** Monday is 0 and Sunday is 6. */
export function getDayIndex(date: IsoDate): number {
  return (parseDate(date).day() + 6) % DAYS_PER_WEEK;
}

export function getWeekStart(date: IsoDate): IsoDate {
  return addDays(date, -getDayIndex(date));
}

export function listDates(firstDate: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}
