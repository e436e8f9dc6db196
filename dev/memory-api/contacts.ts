import { requireResource, type contactEndpoints } from '@pora/core/api';
import { projectSchedule } from '@pora/core/availability';
import { AVAILABILITY_REQUEST_INTERVAL_MS } from '@pora/core/notices';
import { toEffectiveSchedule } from '@pora/core/scheduling';
import { toIsoInstant } from '@pora/core/time';
import { publishChange, writePersonalNotice } from './notifications.ts';
import { selectPage } from './pagination.ts';
import type { Handlers, SignedInCaller } from './state.ts';
import { assertContacts, getCalendar } from './timelines.ts';

function wasRecentlyAsked({ state, userId, now }: SignedInCaller, contactId: string): boolean {
  return requireResource(state.users.get(contactId), 'Contact')
    .notices.filter(({ kind, subjectId }) => kind === 'availabilityRequest' && subjectId === userId)
    .some(({ createdAt }) => now - Date.parse(createdAt) < AVAILABILITY_REQUEST_INTERVAL_MS);
}

export const contactHandlers: Handlers<typeof contactEndpoints> = {
  listContacts({ state, user }, { query }) {
    const contacts = [...user.connections]
      .filter(([, { removedAt }]) => removedAt === null)
      .map(([id, { createdAt }]) => ({
        ...requireResource(state.users.get(id), 'Contact').profile,
        connectedAt: createdAt,
      }));
    return selectPage(contacts, query, 'asc', ({ connectedAt, id }) => [connectedAt, id]);
  },

  removeContact({ state, user, userId, now }, { params }) {
    requireResource(user.connections.get(params.id), 'Contact').removedAt = toIsoInstant(now);
    publishChange(state, [userId, params.id], ['contacts']);
  },

  getContactWeek({ state, user }, { params: { id, weekStart } }) {
    assertContacts(user, [id]);
    return projectSchedule(toEffectiveSchedule(getCalendar(state, id)), {
      weekStart,
      timeZone: user.profile.timeZone,
    });
  },

  requestAvailability(caller, { body }) {
    assertContacts(caller.user, body.contactIds);
    const notifiedIds = body.contactIds.filter((id) => !wasRecentlyAsked(caller, id));
    for (const id of notifiedIds) writePersonalNotice(caller, 'availabilityRequest', id);
    return { notifiedIds };
  },
};
