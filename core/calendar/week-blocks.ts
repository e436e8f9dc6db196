import {
  getSlotIndexAt,
  SLOTS_PER_DAY,
  type LocalWeek,
  type Rectangle,
} from '../availability/index.ts';
import {
  clipInterval,
  DAYS_PER_WEEK,
  getDaysInterval,
  listDates,
  listOffsetSpans,
} from '../time/index.ts';
import type { CalendarItem } from './items.ts';

export interface WeekBlock extends Rectangle {
  item: CalendarItem;
}

/** Maps meetings and busy time to the grid rows that they cover, one block per item and day. */
export function listWeekBlocks(items: readonly CalendarItem[], week: LocalWeek): WeekBlock[] {
  const visibleItems = items.filter((item) => item.blocksAvailability || item.isPending);
  return listDates(week.weekStart, DAYS_PER_WEEK).flatMap((date, dayIndex) => {
    const day = getDaysInterval(date, 1, week.timeZone);
    return visibleItems.flatMap((item) => {
      // Rows are not monotonic across a repeated hour, so each offset span contributes its ends.
      const rows = listOffsetSpans(clipInterval(item, day), week.timeZone)
        .flatMap(({ start, end }) => [start, end - 1])
        .map((instant) => getSlotIndexAt(week, instant) % SLOTS_PER_DAY);
      if (rows.length === 0) return [];
      const rowRange = { firstRow: Math.min(...rows), lastRow: Math.max(...rows) };
      return { item, firstDay: dayIndex, lastDay: dayIndex, ...rowRange };
    });
  });
}
