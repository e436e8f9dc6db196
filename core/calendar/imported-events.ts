import type { ExternalEvent } from '../api/index.ts';
import {
  clipInterval,
  DAY_MS,
  mergeIntervals,
  parseInterval,
  toInstant,
  toIsoInterval,
  type Instant,
  type Interval,
  type IsoDate,
} from '../time/index.ts';

/** An event read from Google or from the device calendar. */
export type ImportedEvent = Omit<ExternalEvent, 'linkId'>;

export type EventTiming = Omit<ImportedEvent, 'id' | 'title' | 'busy'>;

export function getSyncWindow(now: Instant): Interval {
  return { start: now - 7 * DAY_MS, end: now + 60 * DAY_MS };
}

export function createTimedTiming(interval: Interval): EventTiming {
  return { ...toIsoInterval(interval), allDay: false, startDate: null, endDate: null };
}

/** `endDate` is exclusive. The event covers whole local days in `timeZone`. */
export function createAllDayTiming(
  startDate: IsoDate,
  endDate: IsoDate,
  timeZone: string,
): EventTiming {
  const interval = {
    start: toInstant(startDate, 0, timeZone),
    end: toInstant(endDate, 0, timeZone),
  };
  return { ...toIsoInterval(interval), allDay: true, startDate, endDate };
}

export function listBusyIntervals(events: readonly ImportedEvent[], window: Interval): Interval[] {
  return mergeIntervals(
    events.filter(({ busy }) => busy).map((event) => clipInterval(parseInterval(event), window)),
  );
}
