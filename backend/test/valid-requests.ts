import { endpoints, resolvePath } from '@pora/core/api';
import { connectGoogleCalendar } from '@pora/dev/scenarios/google-consent';
import { createSlots } from '@pora/dev/scenarios/marks';
import { proposeMeeting, searchTimes } from '@pora/dev/scenarios/meetings';
import { createLink, createTeam, signIn } from '@pora/dev/scenarios/users';
import { NEXT_WEEK } from '@pora/dev/stand-ins/clocks';

/** Creates an owner with one of everything, and a well-formed request per endpoint aimed at it. */
export async function createValidRequests(server) {
  const { anna: owner, ben: participant, cara: contact } = await createTeam(server);
  const eventFields = {
    title: 'Focus',
    kind: 'block',
    startAt: '2027-01-20T09:00:00.000Z',
    durationMin: 45,
    reminderMin: 5,
  };
  const [stranger, event, meeting, draft, link] = await Promise.all([
    signIn(server),
    owner.api.createEvent({ body: eventFields }),
    proposeMeeting(owner, [participant]),
    searchTimes(owner, [participant]),
    createLink(owner),
    owner.api.linkDeviceCalendar(),
    connectGoogleCalendar(server, owner),
  ]);

  const weekStart = '2027-01-25';
  const device = { timeZone: 'UTC', locale: 'en' };
  const state = `web.${'s'.repeat(16)}`;
  const grant = { body: { code: 'unknown', codeVerifier: 'v'.repeat(43) } };
  const page = { query: { limit: 10 } };
  const byMeeting = { params: { id: meeting.id } };
  const byToken = { params: { token: link.token } };
  const byEvent = { params: { id: event.id } };
  const interval = { startAt: '2027-01-21T09:00:00Z', endAt: '2027-01-21T10:00:00Z' };
  const requests = {
    requestEmailCode: { body: { email: 'new@example.test' } },
    verifyEmailCode: { body: { email: owner.email, code: '000000', ...device } },
    startGoogleAuthorization: {
      query: { purpose: 'signIn', state, codeChallenge: 'c'.repeat(43) },
    },
    finishGoogleAuthorization: { query: { state } },
    exchangeGoogleGrant: grant,
    signInWithGoogle: { body: { idToken: 'unsigned', ...device } },
    updateProfile: {
      body: { displayName: 'Renamed', timeZone: 'UTC', workStart: 480, theme: 'dark' },
    },
    getWeek: { params: { weekStart } },
    saveWeek: {
      params: { weekStart },
      body: { slots: createSlots('Mon 09:00-10:00 P'), version: 0, timeZone: 'UTC' },
    },
    listContacts: page,
    removeContact: { params: { id: participant.id } },
    getContactWeek: { params: { id: owner.id, weekStart } },
    requestAvailability: { body: { contactIds: [participant.id] } },
    createInvitation: { body: { channel: 'link', maxUses: 2, expiresInDays: 1 } },
    listSentInvitations: page,
    listReceivedInvitations: page,
    previewInvitation: byToken,
    acceptInvitation: byToken,
    declineInvitation: byToken,
    revokeInvitation: { params: { id: link.id } },
    suggestTimes: {
      body: {
        title: 'Sync',
        durationMin: 30,
        participantIds: [participant.id],
        rangeStart: NEXT_WEEK,
        rangeEnd: weekStart,
        draftId: draft.meeting.id,
      },
    },
    listMeetings: { query: { view: 'history' } },
    getMeeting: byMeeting,
    proposeMeeting: {
      params: { id: draft.meeting.id },
      body: { startAt: draft.suggestions[0].startAt },
    },
    respondToMeeting: { ...byMeeting, body: { response: 'confirmed' } },
    cancelMeeting: byMeeting,
    remindParticipants: byMeeting,
    listEvents: page,
    createEvent: { body: { ...eventFields, id: event.id } },
    getEvent: byEvent,
    updateEvent: { ...byEvent, body: eventFields },
    deleteEvent: byEvent,
    getAgenda: { query: { from: interval.startAt, to: interval.endAt } },
    replaceDeviceBusy: { body: { intervals: [interval] } },
    linkGoogleCalendar: grant,
    listNotices: page,
    markNoticesRead: { body: { meetingId: meeting.id } },
    registerDevice: { body: { token: 'device-token', platform: 'ios' } },
  };
  return { owner, contact, stranger, requests };
}

export function callEndpoint(server, name, { params, query, body } = {}, token) {
  const endpoint = endpoints[name];
  return server.sendRequest(
    endpoint.method,
    `${resolvePath(endpoint, params)}?${new URLSearchParams(query)}`,
    { token, body },
  );
}
