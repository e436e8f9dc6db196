import 'dayjs/locale/pl.js';
import { parseDate } from './dates.ts';
import type { Interval } from './intervals.ts';
import type { Instant, IsoDate } from './units.ts';
import { toWallTime } from './wall-time.ts';

export const LOCALES = ['en', 'pl'] as const;
export type Locale = (typeof LOCALES)[number];

const DATE_PATTERNS = {
  dayOfMonth: 'D',
  shortWeekday: 'ddd',
  weekday: 'dddd',
  dayAndMonth: 'D MMM',
  short: 'ddd, D MMM',
  shortWithYear: 'ddd, D MMM YYYY',
  long: 'dddd, D MMMM',
  longWithYear: 'dddd, D MMMM YYYY',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: IsoDate, style: DateStyle, locale: Locale): string {
  return parseDate(date).locale(locale).format(DATE_PATTERNS[style]);
}

/** Formats as HH:mm. A `minuteOfDay` of 1440 is "24:00". */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function formatTime(instant: Instant, timeZone: string): string {
  return formatMinuteOfDay(toWallTime(instant, timeZone).minuteOfDay);
}

export function formatTimeRange({ start, end }: Interval, timeZone: string): string {
  return `${formatTime(start, timeZone)}–${formatTime(end, timeZone)}`;
}

/** "America/New_York" is "New York". */
export function formatZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
