import type { Agenda } from '../api/index.ts';
import {
  createInterval,
  getDaysInterval,
  hasOverlap,
  parseInterval,
  type Interval,
  type IsoDate,
} from '../time/index.ts';
import type { ImportedEvent } from './imported-events.ts';

type ItemSource = 'meeting' | 'event' | 'google' | 'device';

export interface CalendarItem extends Interval {
  id: string;
  source: ItemSource;
  /** Null if the source has no title for the item. */
  title: string | null;
  /** Set for all-day items; `end` is exclusive. */
  dates: { start: IsoDate; end: IsoDate } | null;
  isPending: boolean;
  blocksAvailability: boolean;
}

interface CalendarSources extends Agenda {
  google: readonly ImportedEvent[];
  device: readonly ImportedEvent[];
  blockFromBusy: boolean;
}

function listOwnItems({ meetings, events }: Agenda): CalendarItem[] {
  return [...meetings, ...events].map((entry) => {
    const isMeeting = 'status' in entry;
    return {
      ...createInterval(entry.startAt, entry.durationMin),
      id: entry.id,
      source: isMeeting ? 'meeting' : 'event',
      title: entry.title,
      dates: null,
      isPending: isMeeting && entry.status === 'pending',
      blocksAvailability: isMeeting ? entry.status === 'confirmed' : entry.kind !== 'reminder',
    };
  });
}

function listImportedItems(sources: CalendarSources, source: 'google' | 'device'): CalendarItem[] {
  return sources[source].map(({ id, title, startDate, endDate, busy, ...timing }) => ({
    ...parseInterval(timing),
    id,
    source,
    title: title.trim() || null,
    dates: startDate && endDate ? { start: startDate, end: endDate } : null,
    isPending: false,
    blocksAvailability: busy && sources.blockFromBusy,
  }));
}

function getDuplicateKey(item: CalendarItem): string {
  const { start, end } = item.dates ?? item;
  const title = (item.title ?? '').normalize('NFC').replace(/\s+/g, ' ').toLowerCase();
  return `${start}/${end}/${title}`;
}

/** Merges all sources by start. An imported copy of an item from another source is dropped. */
export function mergeCalendarItems(sources: CalendarSources): CalendarItem[] {
  const items = listOwnItems(sources);
  for (const source of ['google', 'device'] as const) {
    const itemsByKey = new Map(items.map((item) => [getDuplicateKey(item), item]));
    for (const item of listImportedItems(sources, source)) {
      const original = itemsByKey.get(getDuplicateKey(item));
      if (original) original.blocksAvailability ||= item.blocksAvailability;
      else items.push(item);
    }
  }
  return items.sort((a, b) => a.start - b.start || b.end - a.end);
}

export function listItemsOnDate(
  items: readonly CalendarItem[],
  date: IsoDate,
  timeZone: string,
): CalendarItem[] {
  const day = getDaysInterval(date, 1, timeZone);
  return items.filter((item) =>
    item.dates
      ? item.dates.start <= date && date < item.dates.end
      : item.start === day.start || hasOverlap(item, day),
  );
}
