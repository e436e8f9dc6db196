import { buildTimeline, getWeight, type Schedule, type Timeline } from '../availability/index.ts';
import { SLOT_MINUTES } from '../time/index.ts';
import {
  buildDayBoundsMask,
  getSearchWindow,
  type SearchContext,
  type SearchWindow,
} from './search-window.ts';

/** A search in slot indexes relative to `window.start`, free of zones and dates. */
export interface SearchGrid {
  window: SearchWindow;
  durationSlots: number;
  dayBoundsMask: Uint8Array;
  timelines: Timeline[];
}

export function buildSearchGrid(
  context: SearchContext,
  schedules: readonly Schedule[],
): SearchGrid {
  const window = getSearchWindow(context);
  return {
    window,
    durationSlots: context.search.durationMin / SLOT_MINUTES,
    dayBoundsMask: buildDayBoundsMask(context, window),
    timelines: schedules.map((schedule) => buildTimeline(schedule, window)),
  };
}

/** The sum of everyone's weights at `index`, or 0 if anyone is unavailable. */
function scoreSlot(timelines: readonly Timeline[], index: number): number {
  let score = 0;
  for (const timeline of timelines) {
    const weight = getWeight(timeline[index]);
    if (weight === 0) return 0;
    score += weight;
  }
  return score;
}

/** The score of a meeting at each candidate start; 0 means infeasible. */
export function scoreCandidates(grid: SearchGrid): Uint16Array {
  const { window, durationSlots, dayBoundsMask, timelines } = grid;
  const slotScores = new Uint16Array(window.candidateCount + durationSlots - 1);
  const candidateScores = new Uint16Array(window.candidateCount);
  let feasibleRunLength = 0;
  let slidingSum = 0;
  for (let index = 0; index < slotScores.length; index++) {
    const slotScore = dayBoundsMask[index] ? scoreSlot(timelines, index) : 0;
    slotScores[index] = slotScore;
    feasibleRunLength = slotScore > 0 ? feasibleRunLength + 1 : 0;
    slidingSum += slotScore;
    if (index >= durationSlots) slidingSum -= slotScores[index - durationSlots] ?? 0;
    if (feasibleRunLength >= durationSlots) candidateScores[index - durationSlots + 1] = slidingSum;
  }
  return candidateScores;
}
