import { MINUTE_MS, toIsoInstant, type Instant } from './units.ts';

/** Half-open: `start` is included and `end` is not. */
export interface Interval {
  start: Instant;
  end: Instant;
}

export interface IsoInterval {
  startAt: string;
  endAt: string;
}

export function createInterval(startAt: string, durationMin: number): Interval {
  const start = Date.parse(startAt);
  return { start, end: start + durationMin * MINUTE_MS };
}

export function parseInterval({ startAt, endAt }: IsoInterval): Interval {
  return { start: Date.parse(startAt), end: Date.parse(endAt) };
}

export function toIsoInterval({ start, end }: Interval): IsoInterval {
  return { startAt: toIsoInstant(start), endAt: toIsoInstant(end) };
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

/** The result has `end <= start` when `interval` lies outside `bounds`. */
export function clipInterval(interval: Interval, bounds: Interval): Interval {
  return { start: Math.max(interval.start, bounds.start), end: Math.min(interval.end, bounds.end) };
}

/** Returns the union as sorted, disjoint, non-empty intervals. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const sorted = intervals
    .filter(({ start, end }) => start < end)
    .sort((a, b) => a.start - b.start);
  const merged: Interval[] = [];
  for (const { start, end } of sorted) {
    const previous = merged.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else merged.push({ start, end });
  }
  return merged;
}
