import { clipInterval, MINUTE_MS, type Interval } from '../time/index.ts';
import type { CalendarItem } from './items.ts';

export interface PositionedItem {
  item: CalendarItem;
  /** Elapsed minutes since the day's start, so 23- and 25-hour days need no special case. */
  offsetMin: number;
  lengthMin: number;
  columnIndex: number;
  columnCount: number;
}

/**
 * Assigns overlapping items to side-by-side columns. `items` must be sorted by start.
 * Items shorter than `minLengthMin` are laid out at that length so that their text fits.
 */
export function layOutDay(
  items: readonly CalendarItem[],
  day: Interval,
  minLengthMin: number,
): PositionedItem[] {
  const positioned: PositionedItem[] = [];
  let cluster: PositionedItem[] = [];
  let columnEnds: number[] = [];
  for (const item of items) {
    const { start, end } = clipInterval(item, day);
    const offsetMin = (start - day.start) / MINUTE_MS;
    const lengthMin = Math.max((end - start) / MINUTE_MS, minLengthMin);
    if (columnEnds.every((columnEnd) => columnEnd <= offsetMin)) {
      cluster = [];
      columnEnds = [];
    }
    const freeIndex = columnEnds.findIndex((columnEnd) => columnEnd <= offsetMin);
    const columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[columnIndex] = offsetMin + lengthMin;

    const entry = { item, offsetMin, lengthMin, columnIndex, columnCount: 1 };
    positioned.push(entry);
    cluster.push(entry);
    for (const member of cluster) member.columnCount = columnEnds.length;
  }
  return positioned;
}
