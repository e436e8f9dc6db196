import { ApiError, type Participant } from '@pora/core/api';
import type { Rectangle } from '@pora/core/availability';
import type { CalendarItem } from '@pora/core/calendar';
import {
  addDays,
  DAY_MS,
  formatDate,
  formatMinuteOfDay,
  formatTime,
  formatTimeRange,
  getLocalDate,
  SLOT_MINUTES,
  type Interval,
  type IsoDate,
  type Locale,
} from '@pora/core/time';
import { ConnectionError } from '@/services/api/connection-error';
import { translators } from './index';
import type { Translate } from './types';

const MAX_LISTED_NAMES = 4;

export function formatError(t: Translate, error: Error): string {
  if (error instanceof ApiError) return t(`errors.${error.code}`);
  return t(error instanceof ConnectionError ? 'errors.offline' : 'errors.internal_error');
}

export function formatDuration(t: Translate, durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  return [
    hours && t('common.hours', { count: hours }),
    minutes && t('common.minutes', { count: minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function formatNames(t: Translate, names: string[], maxCount = MAX_LISTED_NAMES): string {
  const listed = names.slice(0, maxCount).join(', ');
  return names.length > maxCount
    ? t('common.namesAndMore', { names: listed, count: names.length - maxCount })
    : listed;
}

export function formatParticipantName(t: Translate, { displayName }: Participant): string {
  return displayName ?? t('common.deletedUser');
}

export function formatProgress(t: Translate, participants: Participant[]): string {
  const confirmedCount = participants.filter(({ response }) => response === 'confirmed').length;
  return t('meetings.progress', { confirmedCount, totalCount: participants.length });
}

export function formatItemTitle(t: Translate, { title, source }: CalendarItem): string {
  return title ?? t(source === 'meeting' ? 'meetings.untitled' : 'calendar.untitled');
}

export function formatItemSource(t: Translate, { source, isPending }: CalendarItem): string {
  return t(isPending ? 'meetings.status.pending' : `calendar.sources.${source}`);
}

/** For example "Mon–Wed 09:00–11:00". */
export function formatRectangle(rectangle: Rectangle, dayNames: string[]): string {
  const { firstDay, lastDay, firstRow, lastRow } = rectangle;
  const days = [...new Set([dayNames[firstDay], dayNames[lastDay]])];
  const times = [firstRow, lastRow + 1].map((row) => formatMinuteOfDay(row * SLOT_MINUTES));
  return `${days.join('–')} ${times.join('–')}`;
}

export function createTimeFormatters(locale: Locale, timeZone: string, today: IsoDate) {
  const t = translators[locale];

  function formatDay(date: IsoDate, length: 'short' | 'long' = 'short'): string {
    if (date === today) return t('common.today');
    if (date === addDays(today, 1)) return t('common.tomorrow');
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    const text = formatDate(date, isThisYear ? length : `${length}WithYear`, locale);
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  function formatDateTime(instant: number): string {
    return `${formatDay(getLocalDate(instant, timeZone))}, ${formatTime(instant, timeZone)}`;
  }

  function formatInterval(interval: Interval, length?: 'long'): string {
    return `${formatDay(getLocalDate(interval.start, timeZone), length)} · ${formatTimeRange(interval, timeZone)}`;
  }

  function formatItemTime(item: CalendarItem, { withDay }: { withDay: boolean }): string {
    if (item.dates)
      return withDay
        ? `${formatDay(item.dates.start)} · ${t('calendar.allDay')}`
        : t('calendar.allDay');
    if (item.end - item.start >= DAY_MS)
      return `${formatDateTime(item.start)} – ${formatDateTime(item.end)}`;
    return withDay ? formatInterval(item) : formatTimeRange(item, timeZone);
  }

  return { formatDay, formatDateTime, formatInterval, formatItemTime };
}
