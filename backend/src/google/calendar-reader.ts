import type { calendar_v3 } from '@googleapis/calendar';
import type { ImportedEvent } from '@pora/core/calendar';
import { toIsoInstant, type Interval } from '@pora/core/time';
import { toImportedEvent } from './event-mapping.ts';

const MAX_CALENDARS_PER_PAGE = 250;
const MAX_EVENTS_PER_PAGE = 2500;

/** A page can be empty and still have a successor, so only a missing token ends the list. */
async function fetchAllPages<Page extends { nextPageToken?: string | null }>(
  fetchPage: (pageToken: string | undefined) => Promise<{ data: Page }>,
): Promise<Page[]> {
  const pages: Page[] = [];
  let pageToken: string | undefined;
  do {
    const { data } = await fetchPage(pageToken);
    pages.push(data);
    pageToken = data.nextPageToken ?? undefined;
  } while (pageToken);
  return pages;
}

async function readCalendar(
  client: calendar_v3.Calendar,
  calendar: calendar_v3.Schema$CalendarListEntry,
  window: Interval,
): Promise<ImportedEvent[]> {
  const pages = await fetchAllPages((pageToken) =>
    client.events.list({
      calendarId: calendar.id ?? 'primary',
      timeMin: toIsoInstant(window.start),
      timeMax: toIsoInstant(window.end),
      singleEvents: true,
      maxResults: MAX_EVENTS_PER_PAGE,
      pageToken,
    }),
  );
  return pages.flatMap(({ items = [], timeZone }) =>
    items.flatMap((event) => toImportedEvent(event, timeZone ?? calendar.timeZone ?? 'UTC') ?? []),
  );
}

export async function readOwnedCalendars(
  client: calendar_v3.Calendar,
  window: Interval,
): Promise<ImportedEvent[]> {
  const calendarPages = await fetchAllPages((pageToken) =>
    client.calendarList.list({
      minAccessRole: 'owner',
      showHidden: true,
      maxResults: MAX_CALENDARS_PER_PAGE,
      pageToken,
    }),
  );
  const eventsById = new Map<string, ImportedEvent>();
  for (const calendar of calendarPages.flatMap(({ items = [] }) => items)) {
    for (const event of await readCalendar(client, calendar, window)) {
      // Of two copies, the busy one is kept.
      if (!eventsById.get(event.id)?.busy) eventsById.set(event.id, event);
    }
  }
  return [...eventsById.values()];
}
