import { getLocalDate, MINUTE_MS, SECOND_MS, type Instant, type IsoDate } from '@pora/core/time';
import { useSyncExternalStore } from 'react';
import { useTranslation } from '@/context/appearance-context';
import { useRuntime } from '@/context/runtime-context';
import { createTimeFormatters } from '@/locales/formatters';
import { useProfile } from './use-profile';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The current time, rounded down to the minute. */
export function useNow(): Instant {
  const { clock } = useRuntime();
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS,
  );
}

/** Today's date in the profile's zone. */
export function useToday(): IsoDate {
  const { clock } = useRuntime();
  const { timeZone } = useProfile();
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(clock.now(), timeZone));
}

/** Formats in the profile's zone, never the device's, so every screen shows the same time. */
export function useTimeFormatters() {
  const { locale } = useTranslation();
  const { timeZone } = useProfile();
  return createTimeFormatters(locale, timeZone, useToday());
}
