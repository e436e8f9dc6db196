import { randomUUID } from 'node:crypto';
import {
  requireResource,
  type eventEndpoints,
  type EventFields,
  type PersonalEvent,
} from '@pora/core/api';
import { toIsoInstant } from '@pora/core/time';
import { publishChange } from './notifications.ts';
import { selectPage } from './pagination.ts';
import type { Handlers, SignedInCaller } from './state.ts';

function getEvent({ user }: SignedInCaller, eventId: string): PersonalEvent {
  return requireResource(user.events.get(eventId), 'Event');
}

function storeEvent(
  { state, user, userId, now }: SignedInCaller,
  id: string,
  fields: EventFields,
): PersonalEvent {
  const event = { ...fields, id, ownerId: userId, updatedAt: toIsoInstant(now), deleted: false };
  user.events.set(id, event);
  publishChange(state, [userId], ['events']);
  return event;
}

export const eventHandlers: Handlers<typeof eventEndpoints> = {
  createEvent: (caller, { body }) => storeEvent(caller, body.id ?? randomUUID(), body),
  getEvent: (caller, { params }) => getEvent(caller, params.id),
  updateEvent: (caller, { params, body }) =>
    storeEvent(caller, params.id, { ...getEvent(caller, params.id), ...body }),

  deleteEvent(caller, { params }) {
    caller.user.events.delete(getEvent(caller, params.id).id);
    publishChange(caller.state, [caller.userId], ['events']);
  },

  listEvents({ user }, { query }) {
    const events = [...user.events.values()]
      .filter(({ startAt }) => startAt >= (query.from ?? ''))
      .filter(({ reminderMin }) => query.filter !== 'withReminder' || reminderMin !== null);
    return selectPage(events, query, 'asc', ({ startAt, id }) => [startAt, id]);
  },
};
