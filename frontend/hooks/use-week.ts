import { createEmptyWeek, replayEdits } from '@pora/core/availability';
import type { IsoDate } from '@pora/core/time';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/account-context';
import { useProfile } from './use-profile';
import { useStore } from './use-store';

/** One of my weeks: the acknowledged state with the unacknowledged edits replayed over it. */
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

  const base = cached?.version ? cached : createEmptyWeek({ weekStart, timeZone });
  return {
    week: replayEdits(
      base,
      edits.filter((edit) => edit.weekStart === weekStart),
    ),
    isLoaded: cached !== undefined,
    isUnreachable: cached === undefined && (isPaused || failureCount > 0),
  };
}
