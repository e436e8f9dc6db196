import type { PersonalEvent } from '@pora/core/api';
import {
  createInterval,
  formatDate,
  formatTimeRange,
  getLocalDate,
  MINUTE_MS,
  toInstant,
  toIsoInstant,
  type Locale,
} from '@pora/core/time';
import { useEffect } from 'react';
import { useAccount } from '@/context/account-context';
import { useTranslation } from '@/context/appearance-context';
import { useRuntime } from '@/context/runtime-context';
import type { Reminder } from '@/services/reminders/reminder-scheduler';
import { useApiQuery } from './use-api';
import { usePermission } from './use-permission';
import { useProfile } from './use-profile';
import { useToday } from './use-time';

// More than a phone can hold as pending notifications.
const EVENT_LIMIT = 200;

function createReminder(event: PersonalEvent, timeZone: string, locale: Locale): Reminder {
  const interval = createInterval(event.startAt, event.durationMin);
  const day = formatDate(getLocalDate(interval.start, timeZone), 'long', locale);
  return {
    fireAt: interval.start - (event.reminderMin ?? 0) * MINUTE_MS,
    message: {
      noticeId: event.id,
      title: event.title,
      body: `${day}, ${formatTimeRange(interval, timeZone)}`,
      path: `/events/${event.id}`,
    },
  };
}

/** Rebuilds the local notifications whenever events change, on this device or another. */
export function useReminderSync(): void {
  const { reminders, clock } = useRuntime();
  const { locale } = useTranslation();
  const { timeZone } = useProfile();
  const { permission } = usePermission('push', useAccount().push);
  const from = toIsoInstant(toInstant(useToday(), 0, timeZone));
  const { data } = useApiQuery(
    'listEvents',
    { query: { from, filter: 'withReminder', limit: EVENT_LIMIT } },
    { enabled: reminders !== null },
  );

  useEffect(() => {
    if (!data || permission !== 'granted') return;
    const upcoming = data.items
      .map((event) => createReminder(event, timeZone, locale))
      .filter(({ fireAt }) => fireAt > clock.now());
    void reminders?.replaceReminders(upcoming);
  }, [reminders, clock, data, permission, timeZone, locale]);
}
