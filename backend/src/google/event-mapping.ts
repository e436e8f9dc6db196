import { hash } from 'node:crypto';
import type { calendar_v3 } from '@googleapis/calendar';
import {
  createAllDayTiming,
  createTimedTiming,
  type EventTiming,
  type ImportedEvent,
} from '@pora/core/calendar';

type GoogleEvent = calendar_v3.Schema$Event;

function getTiming({ start, end }: GoogleEvent, calendarTimeZone: string): EventTiming | null {
  if (start?.date && end?.date) return createAllDayTiming(start.date, end.date, calendarTimeZone);
  if (!start?.dateTime || !end?.dateTime) return null;
  return createTimedTiming({ start: Date.parse(start.dateTime), end: Date.parse(end.dateTime) });
}

/** Returns null for an event that Pora neither shows nor blocks on. */
export function toImportedEvent(
  event: GoogleEvent,
  calendarTimeZone: string,
): ImportedEvent | null {
  const timing = getTiming(event, calendarTimeZone);
  const isDeclined = event.attendees?.some(
    ({ self, responseStatus }) => self && responseStatus === 'declined',
  );
  if (
    !timing ||
    isDeclined ||
    event.status === 'cancelled' ||
    event.eventType === 'workingLocation'
  ) {
    return null;
  }
  return {
    ...timing,
    // Copies on two calendars share `iCalUID`, as do the instances of a recurring event.
    id: hash('sha1', `${String(event.iCalUID ?? event.id)}/${timing.startDate ?? timing.startAt}`),
    // PostgreSQL text cannot hold NUL or an unpaired surrogate.
    title: (event.summary ?? '').replace(/[\p{Cc}\p{Cs}]/gu, ' '),
    busy: event.transparency !== 'transparent' && event.eventType !== 'birthday',
  };
}
