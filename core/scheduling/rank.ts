import { getWeight, PREFERRED_WEIGHT, type Schedule } from '../availability/index.ts';
import { SLOT_MINUTES, SLOT_MS, toIsoInstant } from '../time/index.ts';
import { buildSearchGrid, scoreCandidates } from './candidates.ts';
import type { SearchContext } from './search-window.ts';

const MAX_SUGGESTION_COUNT = 5;

export interface PersonSchedule extends Schedule {
  id: string;
}

interface RankedTime {
  startAt: string;
  score: number;
  preferredCount: number;
  possibleCount: number;
  preferredIds: string[];
}

/** Ties go to the earliest start. */
function findBestCandidate(scores: Uint16Array): { startIndex: number; score: number } {
  let startIndex = 0;
  let score = 0;
  for (let index = 0; index < scores.length; index++) {
    const candidateScore = scores[index] ?? 0;
    if (candidateScore > score) {
      startIndex = index;
      score = candidateScore;
    }
  }
  return { startIndex, score };
}

/** Returns up to five non-overlapping times, by score and then by earliest start. */
export function rankTimes(context: SearchContext, people: readonly PersonSchedule[]): RankedTime[] {
  const grid = buildSearchGrid(context, people);
  const scores = scoreCandidates(grid);
  const rankedTimes: RankedTime[] = [];
  while (rankedTimes.length < MAX_SUGGESTION_COUNT) {
    const { startIndex, score } = findBestCandidate(scores);
    if (score === 0) break;

    const endIndex = startIndex + grid.durationSlots;
    const isPreferredByPerson = grid.timelines.map((timeline) =>
      timeline
        .subarray(startIndex, endIndex)
        .every((markCode) => getWeight(markCode) === PREFERRED_WEIGHT),
    );
    const preferredIds = people
      .filter((_, index) => isPreferredByPerson[index])
      .map(({ id }) => id);
    rankedTimes.push({
      startAt: toIsoInstant(grid.window.start + startIndex * SLOT_MS),
      score,
      preferredCount: preferredIds.length,
      possibleCount: people.length - preferredIds.length,
      preferredIds,
    });
    // Drops every candidate that overlaps the one just kept.
    scores.fill(0, Math.max(startIndex - grid.durationSlots + 1, 0), endIndex);
  }
  return rankedTimes;
}

export function getMaxScore(durationMin: number, personCount: number): number {
  return (durationMin / SLOT_MINUTES) * personCount * PREFERRED_WEIGHT;
}
