import { formatMinuteOfDay, SLOT_MINUTES } from '@pora/core/time';
import { formatDuration } from '@/locales/formatters';
import type { Translate } from '@/locales/types';
import type { Option } from './select-field';

function listQuarterHours(firstMinute: number, lastMinute: number): number[] {
  const length = (lastMinute - firstMinute) / SLOT_MINUTES + 1;
  return Array.from({ length }, (_, index) => firstMinute + index * SLOT_MINUTES);
}

export function listTimeOptions(firstMinute: number, lastMinute: number): Option<number>[] {
  return listQuarterHours(firstMinute, lastMinute).map((value) => ({
    value,
    label: formatMinuteOfDay(value),
  }));
}

export function listDurationOptions(t: Translate, maxMinutes: number): Option<number>[] {
  return listQuarterHours(SLOT_MINUTES, maxMinutes).map((value) => ({
    value,
    label: formatDuration(t, value),
  }));
}
