import { getSlotIndex, SLOTS_PER_DAY, type Cell } from '@pora/core/availability';
import { DAYS_PER_WEEK } from '@pora/core/time';
import { createStore } from '../store';

// A resting finger drifts by a few points, which at small row heights would cross into another slot.
const TAP_SLOP = 4;
const MAX_SCROLL_PER_FRAME = 14;
const SCROLL_PER_POINT_OF_OVERSHOOT = 0.25;
const EDGE_INSET = 4;

export interface Selection {
  anchor: Cell;
  corner: Cell;
  /** False for a tap. */
  isRange: boolean;
}

export interface GridViewport {
  width: number;
  height: number;
  rowHeight: number;
  getScrollOffset: () => number;
  scrollTo: (offset: number) => void;
}

/** `x` and `y` are relative to the scrolling surface; the absolute values, to the window. */
type Touch = Record<'x' | 'y' | 'absoluteX' | 'absoluteY', number>;

interface ActiveStroke {
  viewport: GridViewport;
  firstTouch: Touch;
  lastTouch: Touch;
  firstScrollOffset: number;
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function clampCell({ dayIndex, rowIndex }: Cell): Cell {
  return {
    dayIndex: clampNumber(dayIndex, 0, DAYS_PER_WEEK - 1),
    rowIndex: clampNumber(rowIndex, 0, SLOTS_PER_DAY - 1),
  };
}

function getViewportY({ firstTouch, lastTouch, firstScrollOffset }: ActiveStroke): number {
  return firstTouch.y - firstScrollOffset + lastTouch.absoluteY - firstTouch.absoluteY;
}

function getCellUnderFinger(stroke: ActiveStroke): Cell {
  const { width, height, rowHeight, getScrollOffset } = stroke.viewport;
  const contentY = getScrollOffset() + clampNumber(getViewportY(stroke), 1, height - 1);
  return clampCell({
    dayIndex: Math.floor((stroke.lastTouch.x / width) * DAYS_PER_WEEK),
    rowIndex: Math.floor(contentY / rowHeight),
  });
}

/** Turns touches into a selection, which changes only when the finger enters another slot. */
export class StrokeTracker {
  readonly selection = createStore<Selection | null>(null);
  private stroke: ActiveStroke | null = null;
  private scrollFrameId: number | null = null;

  beginStroke(touch: Touch, viewport: GridViewport): void {
    this.stroke = {
      viewport,
      firstTouch: touch,
      lastTouch: touch,
      firstScrollOffset: viewport.getScrollOffset(),
    };
    const cell = getCellUnderFinger(this.stroke);
    this.selection.setValue({ anchor: cell, corner: cell, isRange: false });
  }

  moveStroke(touch: Touch): void {
    const { stroke } = this;
    const selection = this.selection.getValue();
    if (!stroke || !selection) return;
    const { firstTouch } = stroke;
    const distance = Math.hypot(
      touch.absoluteX - firstTouch.absoluteX,
      touch.absoluteY - firstTouch.absoluteY,
    );
    if (!selection.isRange && distance <= TAP_SLOP) return;

    stroke.lastTouch = touch;
    const corner = getCellUnderFinger(stroke);
    if (getSlotIndex(corner) !== getSlotIndex(selection.corner)) {
      this.selection.setValue({ ...selection, corner, isRange: true });
    }
    this.scheduleEdgeScroll(stroke);
  }

  /** Returns the final selection, or null if the stroke has already ended. */
  endStroke(): Selection | null {
    const selection = this.stroke && this.selection.getValue();
    if (this.scrollFrameId !== null) cancelAnimationFrame(this.scrollFrameId);
    this.scrollFrameId = null;
    this.stroke = null;
    this.selection.setValue(null);
    return selection;
  }

  private scheduleEdgeScroll(stroke: ActiveStroke): void {
    const { height, getScrollOffset, scrollTo } = stroke.viewport;
    const viewportY = getViewportY(stroke);
    const overshoot = viewportY - clampNumber(viewportY, EDGE_INSET, height - EDGE_INSET);
    // A stroke that only runs along an edge must not scroll.
    const outwardDistance =
      Math.sign(overshoot) * (stroke.lastTouch.absoluteY - stroke.firstTouch.absoluteY);
    if (outwardDistance <= TAP_SLOP || this.scrollFrameId !== null) return;

    const step = clampNumber(
      overshoot * SCROLL_PER_POINT_OF_OVERSHOOT,
      -MAX_SCROLL_PER_FRAME,
      MAX_SCROLL_PER_FRAME,
    );
    this.scrollFrameId = requestAnimationFrame(() => {
      this.scrollFrameId = null;
      scrollTo(getScrollOffset() + step);
      this.moveStroke(stroke.lastTouch);
    });
  }
}
