import { LIMITS } from '@pora/core/api';
import { getSyncWindow, listBusyIntervals } from '@pora/core/calendar';
import { MINUTE_MS, toIsoInterval } from '@pora/core/time';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/account-context';
import { useRuntime } from '@/context/runtime-context';
import { invalidateTopics } from '@/services/query/client';
import { useCalendarLinks } from './use-calendar-links';
import { usePermission } from './use-permission';
import { useProfile } from './use-profile';

const GOOGLE_SYNC_INTERVAL_MS = 15 * MINUTE_MS;

/** `data` is the last successful read, so a failed one never replaces it with nothing. */
export function useDeviceEvents() {
  const { deviceCalendar, clock } = useRuntime();
  const { timeZone } = useProfile();
  const { deviceLink } = useCalendarLinks();
  const { permission } = usePermission('calendar', deviceCalendar);
  const canRead = deviceCalendar && deviceLink && permission === 'granted';
  return useQuery({
    queryKey: ['deviceEvents', deviceLink?.id, timeZone],
    queryFn: canRead
      ? () => deviceCalendar.listEvents(getSyncWindow(clock.now()), timeZone)
      : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
  });
}

/** Uploads start and end times, and nothing else, after each read of the device calendar. */
export function useDeviceBusyUpload(): void {
  const { api } = useAccount();
  const { clock } = useRuntime();
  const { blockFromBusy } = useProfile();
  const { data: events, dataUpdatedAt } = useDeviceEvents();
  useQuery({
    queryKey: ['replaceDeviceBusy', dataUpdatedAt, blockFromBusy],
    enabled: events !== undefined && blockFromBusy,
    staleTime: Infinity,
    gcTime: 0,
    async queryFn() {
      const busy = listBusyIntervals(events ?? [], getSyncWindow(clock.now()));
      await api.replaceDeviceBusy({
        body: { intervals: busy.slice(0, LIMITS.busyIntervalCount).map(toIsoInterval) },
      });
      return null;
    },
  });
}

export function useGoogleSync(): void {
  const { api, queryClient } = useAccount();
  const { googleLink } = useCalendarLinks();
  useQuery({
    queryKey: ['syncGoogleCalendar'],
    enabled: googleLink?.status === 'active',
    staleTime: GOOGLE_SYNC_INTERVAL_MS,
    refetchInterval: GOOGLE_SYNC_INTERVAL_MS,
    retry: false,
    async queryFn() {
      await api.syncGoogleCalendar();
      await invalidateTopics(queryClient, ['calendars']);
      return null;
    },
  });
}
