import type { Clock } from '@pora/core/time';

/** A Friday, 13:00 in Warsaw. Tests plan in the following week, which starts on `NEXT_WEEK`. */
export const TEST_START = '2027-01-15T12:00:00.000Z';
export const NEXT_WEEK = '2027-01-18';

export interface ManualClock extends Clock {
  advanceBy: (durationMs: number) => void;
  setTime: (isoInstant: string) => void;
}

export function createManualClock(): ManualClock {
  let currentMs = Date.parse(TEST_START);
  return {
    now: () => currentMs,
    advanceBy: (durationMs) => void (currentMs += durationMs),
    setTime: (isoInstant) => void (currentMs = Date.parse(isoInstant)),
  };
}

/** Runs at normal speed and reads `TEST_START` at the system time `originMs`. */
export function createRunningClock(originMs = Date.now()): Clock {
  return { now: () => Date.parse(TEST_START) + Date.now() - originMs };
}
