export { addDays, addWeeks, getDayIndex, getWeekStart, listDates, toUtcDate } from './dates.ts';
export * from './format.ts';
export * from './intervals.ts';
export { listOffsetSpans } from './offsets.ts';
export * from './units.ts';
export * from './wall-time.ts';
export { isSupportedTimeZone, normalizeTimeZone } from './zones.ts';
