import type { Cell } from '@pora/core/availability';
import type { KeyboardEvent } from 'react';
import { clampCell } from '@/services/availability/stroke';
import type { PaintOptions } from './use-paint-gesture';

const STEPS_BY_KEY: Record<string, Cell> = {
  ArrowUp: { dayIndex: 0, rowIndex: -1 },
  ArrowDown: { dayIndex: 0, rowIndex: 1 },
  ArrowLeft: { dayIndex: -1, rowIndex: 0 },
  ArrowRight: { dayIndex: 1, rowIndex: 0 },
};

/** Arrow keys move a cursor, Shift extends it to a range, and Space or Enter paints it. */
export function useGridKeyboard({ tracker: { selection }, viewport, onPaint }: PaintOptions) {
  const { height, rowHeight, getScrollOffset, scrollTo } = viewport;

  function scrollIntoView({ rowIndex }: Cell): void {
    const top = rowIndex * rowHeight;
    scrollTo(Math.min(Math.max(getScrollOffset(), top + rowHeight - height), top));
  }

  function moveCursor(step: Cell, isExtending: boolean): void {
    const current = selection.getValue();
    const corner = current
      ? clampCell({
          dayIndex: current.corner.dayIndex + step.dayIndex,
          rowIndex: current.corner.rowIndex + step.rowIndex,
        })
      : { dayIndex: 0, rowIndex: Math.round(getScrollOffset() / rowHeight) };
    scrollIntoView(corner);
    selection.setValue({
      anchor: current && isExtending ? current.anchor : corner,
      corner,
      isRange: isExtending,
    });
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const step = STEPS_BY_KEY[event.key];
    const current = selection.getValue();
    if (step) moveCursor(step, event.shiftKey);
    else if (current && (event.key === ' ' || event.key === 'Enter')) onPaint(current);
    else if (event.key === 'Escape') selection.setValue(null);
    else return;
    event.preventDefault();
  }

  return { onKeyDown: handleKeyDown, onBlur: () => selection.setValue(null) };
}
