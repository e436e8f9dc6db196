import {
  createEmptyWeek,
  replayEdits,
  type LocalWeek,
  type VersionedWeek,
  type WeekEdit,
} from '@pora/core/availability';
import type { IsoDate } from '@pora/core/time';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/account-context';
import { useProfile } from './use-profile';
import { useStore } from './use-store';

/** The acknowledged week with its unsent edits replayed. A new week takes `defaults.timeZone`. */
export function getShownWeek(
  defaults: LocalWeek,
  cached: VersionedWeek | undefined,
  edits: readonly WeekEdit[],
): VersionedWeek {
  const base = cached?.version ? cached : createEmptyWeek(defaults);
  return replayEdits(
    base,
    edits.filter(({ weekStart }) => weekStart === defaults.weekStart),
  );
}

export function useWeek(weekStart: IsoDate) {
  const { queue } = useAccount();
  const { timeZone } = useProfile();
  const cached = useStore(queue.cache.weeks)[weekStart];
  const edits = useStore(queue.log.edits);
  // The query only schedules refreshes; the data lives in the queue's cache.
  const { isPaused, failureCount } = useQuery({
    queryKey: ['getWeek', weekStart],
    queryFn: () => queue.refreshWeek(weekStart).then(() => null),
  });

  return {
    week: getShownWeek({ weekStart, timeZone }, cached, edits),
    isLoaded: cached !== undefined,
    isUnreachable: cached === undefined && (isPaused || failureCount > 0),
  };
}
