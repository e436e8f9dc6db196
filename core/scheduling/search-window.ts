import { LIMITS, type Search } from '../api/index.ts';
import { countSlots, SLOTS_PER_DAY } from '../availability/index.ts';
import {
  addDays,
  getLocalDate,
  listOffsetSpans,
  MINUTE_MS,
  MINUTES_PER_DAY,
  SLOT_MINUTES,
  SLOT_MS,
  toInstant,
  type Instant,
  type Interval,
} from '../time/index.ts';

export interface SearchContext {
  search: Search;
  /** The organizer's zone: the range and the time-of-day bounds are wall times in it. */
  timeZone: string;
  now: Instant;
}

/** Runs from the first candidate start to the end of a meeting at the last one. */
export interface SearchWindow extends Interval {
  candidateCount: number;
}

export function getWidestRange(now: Instant, timeZone: string) {
  const today = getLocalDate(now, timeZone);
  return { rangeStart: today, rangeEnd: addDays(today, LIMITS.searchDaysAhead) };
}

export function widenSearch(context: SearchContext): SearchContext {
  const { search, now, timeZone } = context;
  return { ...context, search: { ...search, ...getWidestRange(now, timeZone) } };
}

export function getSearchWindow({ search, timeZone, now }: SearchContext): SearchWindow {
  const nextSlotStart = (Math.floor(now / SLOT_MS) + 1) * SLOT_MS;
  const start = Math.max(toInstant(search.rangeStart, 0, timeZone), nextSlotStart);
  const rangeEnd = Math.max(toInstant(search.rangeEnd, MINUTES_PER_DAY, timeZone), start);
  return {
    start,
    end: rangeEnd - SLOT_MS + search.durationMin * MINUTE_MS,
    candidateCount: countSlots(rangeEnd - start),
  };
}

/** 1 for each slot of `window` that lies inside the time-of-day bounds, otherwise 0. */
export function buildDayBoundsMask(
  { search, timeZone }: SearchContext,
  window: Interval,
): Uint8Array {
  const startRow = (search.dayStartMin ?? 0) / SLOT_MINUTES;
  const endRow = (search.dayEndMin ?? MINUTES_PER_DAY) / SLOT_MINUTES;
  const mask = new Uint8Array(countSlots(window.end - window.start));
  for (const span of listOffsetSpans(window, timeZone)) {
    const rowShift = countSlots(window.start + span.offsetMs);
    const endIndex = countSlots(span.end - window.start);
    for (let index = countSlots(span.start - window.start); index < endIndex; index++) {
      const rowIndex = (index + rowShift) % SLOTS_PER_DAY;
      if (rowIndex >= startRow && rowIndex < endRow) mask[index] = 1;
    }
  }
  return mask;
}
