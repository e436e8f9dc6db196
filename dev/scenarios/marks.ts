import { applyPatch, createRectanglePatch, EMPTY_SLOTS, type Mark } from '@pora/core/availability';
import { parseMinuteOfDay, SLOT_MINUTES } from '@pora/core/time';

export const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const RANGE_PATTERN = /^(\w{3})(?:-(\w{3}))? (\d\d:\d\d)-(\d\d:\d\d) ([POU])$/;

/** Parses "Tue 10:00-11:00 P" or "Mon-Fri 09:00-17:00 O". */
export function parsePatch(range: string): string {
  const match = RANGE_PATTERN.exec(range);
  if (!match) throw new Error(`range "${range}" does not match ${String(RANGE_PATTERN)}`);
  const [, firstDay = '', lastDay = firstDay, startTime = '', endTime = '', mark] = match;
  const rectangle = {
    firstDay: DAY_NAMES.indexOf(firstDay),
    lastDay: DAY_NAMES.indexOf(lastDay),
    firstRow: parseMinuteOfDay(startTime) / SLOT_MINUTES,
    lastRow: parseMinuteOfDay(endTime) / SLOT_MINUTES - 1,
  };
  return createRectanglePatch(rectangle, mark as Mark);
}

/** A later range overrides an earlier one. */
export function createSlots(...ranges: string[]): string {
  return ranges.map(parsePatch).reduce((slots, patch) => applyPatch(slots, patch), EMPTY_SLOTS);
}
