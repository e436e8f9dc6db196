import type { Instant } from '../time/index.ts';
import type { Rectangle } from './rectangles.ts';
import {
  countPastSlots,
  getMark,
  SLOTS_PER_DAY,
  SLOTS_PER_WEEK,
  type Cell,
  type LocalWeek,
  type Mark,
} from './week.ts';

/**
 * 672 characters: a mark for each slot that the patch covers, changed or not, and "." elsewhere.
 * A week's `slots` string is the patch that copies that week.
 */
export type Patch = string;

const UNCOVERED = '.';
export const EMPTY_PATCH: Patch = UNCOVERED.repeat(SLOTS_PER_WEEK);
export const PATCH_PATTERN = /^[POU.]{672}$/;

export function createRectanglePatch(rectangle: Rectangle, mark: Mark): Patch {
  const characters = new Array<string>(SLOTS_PER_WEEK).fill(UNCOVERED);
  for (let dayIndex = rectangle.firstDay; dayIndex <= rectangle.lastDay; dayIndex++) {
    const dayOffset = dayIndex * SLOTS_PER_DAY;
    characters.fill(mark, dayOffset + rectangle.firstRow, dayOffset + rectangle.lastRow + 1);
  }
  return characters.join('');
}

export function getToggledMark(slots: string, cell: Cell, activeMark: Mark): Mark {
  return getMark(slots, cell) === activeMark ? 'U' : activeMark;
}

function replaceWithSlots(patch: Patch, pattern: RegExp, slots: string): string {
  return patch.replace(pattern, (match, index: number) => slots.slice(index, index + match.length));
}

export function applyPatch(slots: string, patch: Patch): string {
  return replaceWithSlots(patch, /\.+/g, slots);
}

/** Returns the patch that restores `slots` after `patch` was applied to it. */
export function invertPatch(slots: string, patch: Patch): Patch {
  return replaceWithSlots(patch, /[^.]+/g, slots);
}

export function excludePastSlots(patch: Patch, week: LocalWeek, now: Instant): Patch {
  return patch.slice(countPastSlots(week, now)).padStart(SLOTS_PER_WEEK, UNCOVERED);
}
