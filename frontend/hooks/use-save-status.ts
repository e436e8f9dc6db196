import { formatDate } from '@pora/core/time';
import { useEffect } from 'react';
import { useAccount } from '@/context/account-context';
import { useTranslation } from '@/context/appearance-context';
import { useRuntime } from '@/context/runtime-context';
import { translateZoneCity } from '@/locales';
import { getSaveStatus, type SaveStatus } from '@/services/availability/save-status';
import { showToast } from '@/services/toast';
import { useStore } from './use-store';

export function useSaveStatus(): SaveStatus {
  const { queue } = useAccount();
  const { isOnline } = useRuntime();
  return getSaveStatus(useStore(queue.log.edits), useStore(queue.failures), useStore(isOnline));
}

/** The first week that the server refused, with the message that reports it. */
export function useRefusedWeek() {
  const { t, locale } = useTranslation();
  const failures = useStore(useAccount().queue.failures);
  const weekStart = Object.keys(failures).find((key) => failures[key] === 'refused');
  if (!weekStart) return null;
  return {
    weekStart,
    message: t('availability.refused', { date: formatDate(weekStart, 'dayAndMonth', locale) }),
  };
}

/** Reports conflicts and refusals on whichever screen is open. */
export function useQueueToasts(): void {
  const { t, locale } = useTranslation();
  const { queue } = useAccount();
  const refusalMessage = useRefusedWeek()?.message;

  useEffect(() => {
    if (refusalMessage) showToast(refusalMessage, { type: 'error' });
  }, [refusalMessage]);

  useEffect(
    () =>
      queue.remoteUpdates.subscribe(({ newTimeZone }) => {
        const body = newTimeZone
          ? t('availability.zoneChanged', { city: translateZoneCity(newTimeZone, locale) })
          : undefined;
        showToast(t('errors.version_conflict'), { body });
      }),
    [queue, t, locale],
  );
}
