import type { Rectangle } from '@pora/core/availability';
import { DAYS_PER_WEEK } from '@pora/core/time';

const COLUMN_GAP = 1;

export interface GridScale {
  width: number;
  rowHeight: number;
}

export function getRectangleFrame(
  { firstDay, lastDay, firstRow, lastRow }: Rectangle,
  { width, rowHeight }: GridScale,
) {
  const columnWidth = width / DAYS_PER_WEEK;
  return {
    position: 'absolute',
    left: firstDay * columnWidth + COLUMN_GAP,
    width: (lastDay - firstDay + 1) * columnWidth - 2 * COLUMN_GAP,
    top: firstRow * rowHeight,
    height: (lastRow - firstRow + 1) * rowHeight,
  } as const;
}
