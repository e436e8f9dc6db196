import type { calendar_v3 } from '@googleapis/calendar';
import { Router, type Request } from 'express';
import type { GoogleState } from './state.ts';

const PAGE_SIZE = 2;

/** Like Google, returns short pages; the first is empty although more follow. */
function selectPage<Item>(items: Item[], { query }: Request) {
  if (query.pageToken === undefined) return { items: [], nextPageToken: '0' };
  const offset = Number(query.pageToken);
  const nextOffset = offset + PAGE_SIZE;
  return {
    items: items.slice(offset, nextOffset),
    nextPageToken: nextOffset < items.length ? String(nextOffset) : undefined,
  };
}

function isInWindow({ start, end }: calendar_v3.Schema$Event, { query }: Request): boolean {
  const startMs = Date.parse(start?.dateTime ?? start?.date ?? '');
  const endMs = Date.parse(end?.dateTime ?? end?.date ?? '');
  return (
    endMs > Date.parse(query.timeMin as string) && startMs < Date.parse(query.timeMax as string)
  );
}

export function createCalendarRouter(state: GoogleState): Router {
  const findGrant = ({ headers }: Request) =>
    state.grantsByToken.get(headers.authorization?.replace('Bearer ', '') ?? '');
  const listCalendars = (request: Request) => state.listCalendars(findGrant(request)?.email ?? '');

  return Router()
    .use((request, response, next) => {
      const failure = findGrant(request)
        ? state.calendarFailure
        : { status: 401, reason: 'authError' };
      if (!failure) return next();
      const { status, reason } = failure;
      response
        .status(status)
        .json({ error: { code: status, message: reason, errors: [{ reason, message: reason }] } });
    })
    .get('/users/me/calendarList', (request, response) => {
      const entries = listCalendars(request)
        .filter(
          ({ accessRole }) => request.query.minAccessRole !== 'owner' || accessRole === 'owner',
        )
        .map(({ events: _events, ...entry }) => entry);
      response.json(selectPage(entries, request));
    })
    .get('/users/me/calendarList/primary', (request, response) =>
      response.json({ id: findGrant(request)?.email }),
    )
    .get('/calendars/:id/events', (request, response) => {
      const calendar = listCalendars(request).find(({ id }) => id === request.params.id);
      const events = calendar?.events.filter((event) => isInWindow(event, request)) ?? [];
      response.json({ timeZone: calendar?.timeZone, ...selectPage(events, request) });
    });
}
