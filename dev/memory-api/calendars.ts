import { randomUUID } from 'node:crypto';
import {
  ApiError,
  requireResource,
  type calendarEndpoints,
  type CalendarLink,
} from '@pora/core/api';
import {
  createInterval,
  hasOverlap,
  mergeIntervals,
  parseInterval,
  toIsoInstant,
} from '@pora/core/time';
import { getGoogleAccount } from './auth.ts';
import type { Handlers, SignedInCaller } from './state.ts';
import { listScheduledMeetings } from './timelines.ts';

function createLink(ownerId: string, source: CalendarLink['source']): CalendarLink {
  return {
    id: randomUUID(),
    ownerId,
    source,
    status: 'active',
    lastSyncAt: null,
    errorMessage: null,
  };
}

function syncGoogleCalendar({ user, now }: SignedInCaller): CalendarLink {
  const google = requireResource(user.google, 'Google calendar link');
  if (google.account.isRevoked) {
    google.link = { ...google.link, status: 'error', errorMessage: 'Reconnect Google' };
  } else {
    google.link = { ...google.link, lastSyncAt: toIsoInstant(now) };
    google.events = [...google.account.events];
  }
  return google.link;
}

export const calendarHandlers: Handlers<typeof calendarEndpoints> = {
  getAgenda({ state, user, userId }, { query }) {
    const window = parseInterval({ startAt: query.from, endAt: query.to });
    const isInWindow = ({ startAt, durationMin }: { startAt: string; durationMin: number }) =>
      hasOverlap(createInterval(startAt, durationMin), window);
    return {
      meetings: listScheduledMeetings(state, userId).filter(isInWindow),
      events: [...user.events.values()].filter(isInWindow),
    };
  },

  listCalendarLinks: ({ user, session }) => ({
    items: [session.deviceLink, user.google?.link].filter((link) => link !== undefined),
  }),

  linkDeviceCalendar: ({ session, userId }) =>
    (session.deviceLink ??= createLink(userId, 'device')),

  unlinkDeviceCalendar({ session }) {
    session.deviceLink = undefined;
    session.deviceBusy = [];
  },

  replaceDeviceBusy({ session, user }, { body }) {
    if (!session.deviceLink || !user.profile.blockFromBusy) {
      throw new ApiError('invalid_state', 'The device link or blockFromBusy is off');
    }
    session.deviceBusy = mergeIntervals(body.intervals.map(parseInterval));
  },

  linkGoogleCalendar(caller, { body }) {
    const account = getGoogleAccount(caller.state, body.code);
    account.isRevoked = false;
    caller.user.google = { link: createLink(caller.userId, 'google'), account, events: [] };
    return syncGoogleCalendar(caller);
  },

  unlinkGoogleCalendar({ user }) {
    user.google = undefined;
  },

  syncGoogleCalendar,

  listGoogleEvents: ({ user: { google } }) => ({
    items: google?.events.map((event) => ({ ...event, linkId: google.link.id })) ?? [],
  }),
};
