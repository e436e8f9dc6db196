import { applyPatch, type Patch } from './patches.ts';
import { EMPTY_SLOTS, type LocalWeek, type MarkedWeek } from './week.ts';

export interface VersionedWeek extends MarkedWeek {
  /** 0 until the first save. */
  version: number;
}

export interface WeekEdit extends LocalWeek {
  patch: Patch;
  /** True if the edit moves the whole week to `timeZone`. */
  isZoneChange: boolean;
}

export function createEmptyWeek({ weekStart, timeZone }: LocalWeek): VersionedWeek {
  return { weekStart, timeZone, slots: EMPTY_SLOTS, version: 0 };
}

export function hasSameContent(first: MarkedWeek, second: MarkedWeek): boolean {
  return first.slots === second.slots && first.timeZone === second.timeZone;
}

/** Edits keep their wall times. Only a new week's first edit or a zone change sets the zone. */
export function replayEdits(base: VersionedWeek, edits: readonly WeekEdit[]): VersionedWeek {
  return edits.reduce((week, edit, index) => {
    const setsZone = edit.isZoneChange || (base.version === 0 && index === 0);
    return {
      ...week,
      slots: applyPatch(week.slots, edit.patch),
      timeZone: setsZone ? edit.timeZone : week.timeZone,
    };
  }, base);
}

/** True if `week` equals `base` plus a prefix of `edits`, as it does after a lost response. */
export function isOwnWrite(
  week: MarkedWeek,
  base: VersionedWeek,
  edits: readonly WeekEdit[],
): boolean {
  return (
    hasSameContent(week, base) ||
    edits.some((_, index) => hasSameContent(week, replayEdits(base, edits.slice(0, index + 1))))
  );
}
