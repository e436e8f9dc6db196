import type { Explanation } from '../api/index.ts';
import { getWeight } from '../availability/index.ts';
import { SLOT_MINUTES } from '../time/index.ts';
import { buildSearchGrid, scoreCandidates, type SearchGrid } from './candidates.ts';
import type { PersonSchedule } from './rank.ts';
import { getWidestRange, widenSearch, type SearchContext } from './search-window.ts';

function hasCandidate(grid: SearchGrid): boolean {
  return scoreCandidates(grid).some((score) => score > 0);
}

function findShorterDurationMin(grid: SearchGrid): number | null {
  for (let durationSlots = grid.durationSlots - 1; durationSlots > 0; durationSlots--) {
    if (hasCandidate({ ...grid, durationSlots })) return durationSlots * SLOT_MINUTES;
  }
  return null;
}

/**
 * Lists each single change that gives a result. It reads effective timelines only, so busy time
 * stays indistinguishable from unavailable time.
 *
 * `people` starts with the organizer and must cover the window of `widenSearch(context)`.
 */
export function explainEmptyResult(
  context: SearchContext,
  people: readonly PersonSchedule[],
): Explanation {
  const grid = buildSearchGrid(context, people);
  const selectIds = (predicate: (personIndex: number) => boolean | undefined) =>
    people.filter((_, personIndex) => predicate(personIndex)).map(({ id }) => id);
  const isUnmarked = (personIndex: number) =>
    grid.timelines[personIndex]
      ?.subarray(0, grid.window.candidateCount)
      .every((markCode) => getWeight(markCode) === 0);
  const isExcludable = (personIndex: number) =>
    personIndex > 0 &&
    hasCandidate({
      ...grid,
      timelines: grid.timelines.filter((_, index) => index !== personIndex),
    });
  const fitsWidestRange = hasCandidate(buildSearchGrid(widenSearch(context), people));

  return {
    unmarkedIds: selectIds(isUnmarked),
    // A meeting needs at least one participant besides the organizer.
    excludableIds: people.length > 2 ? selectIds(isExcludable) : [],
    shorterDurationMin: findShorterDurationMin(grid),
    widerRange: fitsWidestRange ? getWidestRange(context.now, context.timeZone) : null,
    fitsWithoutDayBounds: hasCandidate({ ...grid, dayBoundsMask: grid.dayBoundsMask.map(() => 1) }),
  };
}
