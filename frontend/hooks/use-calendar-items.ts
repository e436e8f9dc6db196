import { mergeCalendarItems } from '@pora/core/calendar';
import {
  addDays,
  getDaysInterval,
  getWeekStart,
  toIsoInstant,
  type IsoDate,
} from '@pora/core/time';
import { useApiQuery } from './use-api';
import { useCalendarLinks } from './use-calendar-links';
import { useDeviceEvents } from './use-calendar-sync';
import { useProfile } from './use-profile';
import { useNow, useToday } from './use-time';

export const UPCOMING_DAY_COUNT = 30;

// Six weeks from a Monday always contain the upcoming days.
const WINDOW_DAY_COUNT = 42;

/**
 * The merged items of all sources, covering at least the week of `date`. Dates in the current six
 * weeks share one query, so the Dashboard's data also serves the day view and the grid offline.
 */
export function useCalendarItems(date: IsoDate) {
  const { blockFromBusy } = useProfile();
  const currentWeekStart = getWeekStart(useToday());
  const isInCurrentWindow =
    date >= currentWeekStart && date < addDays(currentWeekStart, WINDOW_DAY_COUNT);
  const firstDate = isInCurrentWindow ? currentWeekStart : getWeekStart(date);
  // A UTC day of padding on each side covers every zone.
  const { start, end } = getDaysInterval(addDays(firstDate, -1), WINDOW_DAY_COUNT + 2, 'UTC');

  const { googleLink } = useCalendarLinks();
  const {
    data: agenda,
    error,
    isPaused,
    refetch,
  } = useApiQuery('getAgenda', { query: { from: toIsoInstant(start), to: toIsoInstant(end) } });
  const { data: googlePage } = useApiQuery(
    'listGoogleEvents',
    {},
    { enabled: googleLink !== undefined },
  );
  const { data: deviceEvents } = useDeviceEvents();

  const google = (googleLink && googlePage?.items) ?? [];
  const data =
    agenda && mergeCalendarItems({ ...agenda, google, device: deviceEvents ?? [], blockFromBusy });
  return { data, error, isPaused, refetch };
}

export function useUpcomingItems() {
  const now = useNow();
  const today = useToday();
  const { timeZone } = useProfile();
  const query = useCalendarItems(today);
  const rangeEnd = getDaysInterval(today, UPCOMING_DAY_COUNT, timeZone).end;
  return { ...query, data: query.data?.filter(({ start, end }) => end > now && start < rangeEnd) };
}
