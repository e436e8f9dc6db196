import { DAYS_PER_WEEK } from '../time/index.ts';
import { SLOTS_PER_DAY, type Cell, type Mark } from './week.ts';

/** All four bounds are inclusive. */
export interface Rectangle {
  firstDay: number;
  lastDay: number;
  firstRow: number;
  lastRow: number;
}

export interface MarkRun extends Rectangle {
  mark: Mark;
}

export function createRectangle(anchor: Cell, corner: Cell): Rectangle {
  return {
    firstDay: Math.min(anchor.dayIndex, corner.dayIndex),
    lastDay: Math.max(anchor.dayIndex, corner.dayIndex),
    firstRow: Math.min(anchor.rowIndex, corner.rowIndex),
    lastRow: Math.max(anchor.rowIndex, corner.rowIndex),
  };
}

/** Run-length encodes each day's preferred and possible slots. */
export function listMarkRuns(slots: string): MarkRun[] {
  const runs: MarkRun[] = [];
  for (let dayIndex = 0; dayIndex < DAYS_PER_WEEK; dayIndex++) {
    const daySlots = slots.slice(dayIndex * SLOTS_PER_DAY, (dayIndex + 1) * SLOTS_PER_DAY);
    for (const match of daySlots.matchAll(/P+|O+/g)) {
      runs.push({
        mark: match[0].startsWith('P') ? 'P' : 'O',
        firstDay: dayIndex,
        lastDay: dayIndex,
        firstRow: match.index,
        lastRow: match.index + match[0].length - 1,
      });
    }
  }
  return runs;
}
