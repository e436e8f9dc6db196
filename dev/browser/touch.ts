import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import { SLOTS_PER_DAY } from '@pora/core/availability';
import { DAYS_PER_WEEK, parseMinuteOfDay, SLOT_MINUTES } from '@pora/core/time';
import { DAY_NAMES } from '../scenarios/marks.ts';

export interface Point {
  x: number;
  y: number;
}

const DRAG_STEP_COUNT = 8;
const FRAME_MS = 16;

/** The centre of a grid slot such as "Tue 10:00", in page coordinates. */
export async function locateSlot(page: Page, slot: string): Promise<Point> {
  const box = await page.getByRole('application').boundingBox();
  if (!box) throw new Error('The availability grid is not visible');
  const dayIndex = DAY_NAMES.indexOf(slot.slice(0, 3));
  const rowIndex = parseMinuteOfDay(slot.slice(4)) / SLOT_MINUTES;
  return {
    x: box.x + ((dayIndex + 0.5) * box.width) / DAYS_PER_WEEK,
    y: box.y + ((rowIndex + 0.5) * box.height) / SLOTS_PER_DAY,
  };
}

/** Sends real touch events, which the browser routes to scrolling or to the page as on a phone. */
export async function createFinger(page: Page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    ...touchPoints: Point[]
  ) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let position: Point = { x: 0, y: 0 };

  return {
    pressAt: (point: Point) => dispatchTouch('touchStart', (position = point)),
    release: () => dispatchTouch('touchEnd'),
    cancel: () => dispatchTouch('touchCancel'),
    /** Sends one move per display frame without waiting for the page, as a touch screen does. */
    async moveTo(target: Point, stepCount = DRAG_STEP_COUNT) {
      const moves = [];
      for (let remaining = stepCount; remaining > 0; remaining--) {
        position = {
          x: position.x + (target.x - position.x) / remaining,
          y: position.y + (target.y - position.y) / remaining,
        };
        moves.push(dispatchTouch('touchMove', position));
        await sleep(FRAME_MS);
      }
      await Promise.all(moves);
    },
  };
}

export async function dragFinger(page: Page, from: Point, to: Point): Promise<void> {
  const finger = await createFinger(page);
  await finger.pressAt(from);
  await finger.moveTo(to);
  await finger.release();
}

export async function paintSlots(page: Page, firstSlot: string, lastSlot: string): Promise<void> {
  await dragFinger(page, await locateSlot(page, firstSlot), await locateSlot(page, lastSlot));
}
