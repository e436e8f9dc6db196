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

/** The ASCII code of the mark for each UTC quarter-hour of a window, or 0 where there is none. */
export type Timeline = Uint8Array;

export const PREFERRED_WEIGHT = 2;
const MARKS_BY_WEIGHT: readonly Mark[] = ['U', 'O', 'P'];
const WEIGHTS_BY_CODE = new Uint8Array(128);
MARKS_BY_WEIGHT.forEach((mark, weight) => (WEIGHTS_BY_CODE[mark.charCodeAt(0)] = weight));

// Node, browsers and Hermes all provide it, but the ECMAScript typings that core uses do not.
declare const TextEncoder: new () => { encodeInto(text: string, target: Uint8Array): void };
const asciiEncoder = new TextEncoder();

/** 2 for preferred, 1 for possible and 0 for anything else. */
export function getWeight(markCode = 0): number {
  return WEIGHTS_BY_CODE[markCode] ?? 0;
}

/** Timeline indexes `startIndex` to `endIndex` map to week slots at `index + slotShift`. */
interface SlotMapping {
  startIndex: number;
  endIndex: number;
  slotShift: number;
}

export function countSlots(durationMs: number): number {
  // `| 0` yields a small integer, which keeps the slot loops free of floating-point indexes.
  return (durationMs / SLOT_MS) | 0;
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

/** Weeks must be written in order, so that any overlap is at the start of the later one. */
function writeWeek(timeline: Timeline, slots: string, mapping: SlotMapping): void {
  const { endIndex, slotShift } = mapping;
  let index = mapping.startIndex;
  // Weeks saved in different zones can overlap; the higher mark wins.
  for (; index < endIndex && timeline[index] !== 0; index++) {
    const markCode = slots.charCodeAt(index + slotShift);
    if (getWeight(markCode) > getWeight(timeline[index])) timeline[index] = markCode;
  }
  if (index >= endIndex) return;
  asciiEncoder.encodeInto(
    slots.slice(index + slotShift, endIndex + slotShift),
    timeline.subarray(index),
  );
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
  for (const week of [...schedule.weeks].sort((a, b) => (a.weekStart < b.weekStart ? -1 : 1))) {
    for (const mapping of listSlotMappings(week, window)) writeWeek(timeline, week.slots, mapping);
  }
  clearBusySlots(timeline, schedule.busy, window);
  return timeline;
}

export function isAvailableThroughout(schedule: Schedule, interval: Interval): boolean {
  return buildTimeline(schedule, interval).every((markCode) => getWeight(markCode) > 0);
}

export function getWeekInterval(week: LocalWeek): Interval {
  return getDaysInterval(week.weekStart, DAYS_PER_WEEK, week.timeZone);
}

/** Effective marks in the viewer's week. A repeated hour shows its first pass. */
export function projectSchedule(schedule: Schedule, viewerWeek: LocalWeek): MarkedWeek {
  const window = getWeekInterval(viewerWeek);
  const timeline = buildTimeline(schedule, window);
  const markCodes = new Uint8Array(SLOTS_PER_WEEK);
  for (const mapping of listSlotMappings(viewerWeek, window).reverse()) {
    const { startIndex, endIndex, slotShift } = mapping;
    markCodes.set(timeline.subarray(startIndex, endIndex), startIndex + slotShift);
  }
  return {
    ...viewerWeek,
    slots: Array.from(markCodes, (markCode) => MARKS_BY_WEIGHT[getWeight(markCode)]).join(''),
  };
}
