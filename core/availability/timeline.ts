import {
  DAYS_PER_WEEK,
  getDaysInterval,
  listOffsetSpans,
  SLOT_MS,
  type Interval,
} from '../time/index.ts';
import { SLOTS_PER_WEEK, type LocalWeek, type Mark, type MarkedWeek } from './week.ts';

/** Everything that determines one person's effective availability. */
export interface Schedule {
  weeks: readonly MarkedWeek[];
  busy: readonly Interval[];
}

/** One weight per UTC quarter-hour of a window: 2 preferred, 1 possible, 0 unavailable or busy. */
export type Timeline = Uint8Array;

export const PREFERRED_WEIGHT = 2;
const MARKS_BY_WEIGHT: readonly Mark[] = ['U', 'O', 'P'];
const WEIGHTS_BY_CHAR_CODE = new Uint8Array(128);
MARKS_BY_WEIGHT.forEach((mark, weight) => (WEIGHTS_BY_CHAR_CODE[mark.charCodeAt(0)] = weight));

/** Timeline indexes `startIndex` to `endIndex` map to week slots at `index + slotShift`. */
interface SlotMapping {
  startIndex: number;
  endIndex: number;
  slotShift: number;
}

export function countSlots(durationMs: number): number {
  return Math.round(durationMs / SLOT_MS);
}

function listSlotMappings(week: LocalWeek, window: Interval): SlotMapping[] {
  const localWeekStartMs = Date.parse(week.weekStart);
  return listOffsetSpans(window, week.timeZone).map((span) => {
    const slotShift = countSlots(window.start + span.offsetMs - localWeekStartMs);
    return {
      startIndex: Math.max(countSlots(span.start - window.start), -slotShift),
      endIndex: Math.min(countSlots(span.end - window.start), SLOTS_PER_WEEK - slotShift),
      slotShift,
    };
  });
}

function writeWeek(timeline: Timeline, slots: string, mapping: SlotMapping): void {
  const { startIndex, endIndex, slotShift } = mapping;
  for (let index = startIndex; index < endIndex; index++) {
    const weight = WEIGHTS_BY_CHAR_CODE[slots.charCodeAt(index + slotShift)] ?? 0;
    // Weeks saved in different zones can overlap; the higher mark wins.
    if (weight > (timeline[index] ?? 0)) timeline[index] = weight;
  }
}

function clearBusySlots(timeline: Timeline, busy: readonly Interval[], window: Interval): void {
  for (const { start, end } of busy) {
    if (start >= end) continue;
    const startIndex = Math.max(Math.floor((start - window.start) / SLOT_MS), 0);
    const endIndex = Math.min(Math.ceil((end - window.start) / SLOT_MS), timeline.length);
    for (let index = startIndex; index < endIndex; index++) timeline[index] = 0;
  }
}

/** Both ends of `window` must be UTC quarter-hours. */
export function buildTimeline(schedule: Schedule, window: Interval): Timeline {
  const timeline = new Uint8Array(countSlots(window.end - window.start));
  for (const week of schedule.weeks) {
    for (const mapping of listSlotMappings(week, window)) writeWeek(timeline, week.slots, mapping);
  }
  clearBusySlots(timeline, schedule.busy, window);
  return timeline;
}

export function isAvailableThroughout(schedule: Schedule, interval: Interval): boolean {
  return !buildTimeline(schedule, interval).includes(0);
}

export function getWeekInterval(week: LocalWeek): Interval {
  return getDaysInterval(week.weekStart, DAYS_PER_WEEK, week.timeZone);
}

/** Effective marks in the viewer's week. A repeated hour shows its first pass. */
export function projectSchedule(schedule: Schedule, viewerWeek: LocalWeek): MarkedWeek {
  const window = getWeekInterval(viewerWeek);
  const timeline = buildTimeline(schedule, window);
  const weights = new Uint8Array(SLOTS_PER_WEEK);
  for (const mapping of listSlotMappings(viewerWeek, window).reverse()) {
    const { startIndex, endIndex, slotShift } = mapping;
    weights.set(timeline.subarray(startIndex, endIndex), startIndex + slotShift);
  }
  return {
    ...viewerWeek,
    slots: Array.from(weights, (weight) => MARKS_BY_WEIGHT[weight]).join(''),
  };
}
