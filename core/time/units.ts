/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A calendar date as YYYY-MM-DD. String order is chronological order. */
export type IsoDate = string;

export interface Clock {
  now: () => Instant;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_DAY = 24 * 60;
export const SLOT_MINUTES = 15;
export const SLOT_MS = SLOT_MINUTES * MINUTE_MS;

export function toIsoInstant(instant: Instant): string {
  return new Date(instant).toISOString();
}
