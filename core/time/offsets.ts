import type { Interval } from './intervals.ts';
import { DAY_MS, MINUTE_MS, type Instant } from './units.ts';
import { findZone } from './zones.ts';

/** An interval in which local time is UTC plus a constant `offsetMs`. */
export interface OffsetSpan extends Interval {
  offsetMs: number;
}

interface OffsetBlock {
  offsetBeforeMs: number;
  transition: Instant;
  offsetAfterMs: number;
  end: Instant;
}

// Invariant: a zone changes its offset at most once within a block.
const BLOCK_MS = 6 * DAY_MS;
const MAX_CACHED_BLOCKS_PER_ZONE = 256;

const blocksByZone = new Map<string, Map<number, OffsetBlock>>();

function readOffset(formatter: Intl.DateTimeFormat, instant: Instant): number {
  const parts = formatter.formatToParts(instant);
  const readPart = (type: string) => Number(parts.find((part) => part.type === type)?.value);
  const localDate = Date.UTC(readPart('year'), readPart('month') - 1, readPart('day'));
  // Some runtimes report midnight as hour 24.
  const localMinute = (readPart('hour') % 24) * 60 + readPart('minute');
  return localDate + localMinute * MINUTE_MS - instant;
}

function computeBlock(blockIndex: number, timeZone: string): OffsetBlock {
  const zone = findZone(timeZone);
  if (!zone) throw new RangeError(`Unknown timeZone "${timeZone}"`);

  const end = (blockIndex + 1) * BLOCK_MS;
  let low = end - BLOCK_MS;
  let high = end;
  const offsetBeforeMs = readOffset(zone.formatter, low);
  const offsetAfterMs = readOffset(zone.formatter, high);
  while (offsetBeforeMs !== offsetAfterMs && high - low > MINUTE_MS) {
    const middle = Math.floor((low + high) / 2 / MINUTE_MS) * MINUTE_MS;
    if (readOffset(zone.formatter, middle) === offsetBeforeMs) low = middle;
    else high = middle;
  }
  return { offsetBeforeMs, transition: high, offsetAfterMs, end };
}

function getBlock(instant: Instant, timeZone: string): OffsetBlock {
  const blockIndex = Math.floor(instant / BLOCK_MS);
  const blocks = blocksByZone.get(timeZone) ?? new Map<number, OffsetBlock>();
  const cached = blocks.get(blockIndex);
  if (cached) return cached;

  const block = computeBlock(blockIndex, timeZone);
  if (blocks.size >= MAX_CACHED_BLOCKS_PER_ZONE) blocks.clear();
  blocksByZone.set(timeZone, blocks.set(blockIndex, block));
  return block;
}

export function getUtcOffsetMs(instant: Instant, timeZone: string): number {
  const block = getBlock(instant, timeZone);
  return instant < block.transition ? block.offsetBeforeMs : block.offsetAfterMs;
}

/** Splits `interval` at each clock change in `timeZone`. */
export function listOffsetSpans(interval: Interval, timeZone: string): OffsetSpan[] {
  const spans: OffsetSpan[] = [];
  let start = interval.start;
  while (start < interval.end) {
    const block = getBlock(start, timeZone);
    const isBeforeTransition = start < block.transition;
    const offsetMs = isBeforeTransition ? block.offsetBeforeMs : block.offsetAfterMs;
    const end = Math.min(isBeforeTransition ? block.transition : block.end, interval.end);
    const previous = spans.at(-1);
    if (previous?.offsetMs === offsetMs) previous.end = end;
    else spans.push({ start, end, offsetMs });
    start = end;
  }
  return spans;
}
