import { endpointNames } from '@pora/core/api';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../test/test-server.ts';
import { callEndpoint, createValidRequests } from '../../test/valid-requests.ts';

const server = setUpTestServer();

// The status for a call as [nobody, a stranger, the owner's contact, the owner].
const EXPECTED_STATUSES = {
  getHealth: [200, 200, 200, 200],
  getAuthOptions: [200, 200, 200, 200],
  requestEmailCode: [204, 204, 204, 204],
  verifyEmailCode: [400, 400, 400, 400],
  startGoogleAuthorization: [302, 302, 302, 302],
  finishGoogleAuthorization: [302, 302, 302, 302],
  exchangeGoogleGrant: [400, 400, 400, 400],
  signInWithGoogle: [401, 401, 401, 401],
  signOut: [401, 204, 204, 204],
  getProfile: [401, 200, 200, 200],
  updateProfile: [401, 200, 200, 200],
  requestDeletion: [401, 202, 202, 202],
  getWeek: [401, 200, 200, 200],
  saveWeek: [401, 200, 200, 200],
  listContacts: [401, 200, 200, 200],
  removeContact: [401, 404, 404, 204],
  getContactWeek: [401, 404, 200, 404],
  requestAvailability: [401, 404, 404, 200],
  createInvitation: [401, 201, 201, 201],
  listSentInvitations: [401, 200, 200, 200],
  listReceivedInvitations: [401, 200, 200, 200],
  previewInvitation: [401, 200, 409, 409],
  acceptInvitation: [401, 200, 409, 409],
  declineInvitation: [401, 204, 204, 204],
  revokeInvitation: [401, 404, 404, 204],
  suggestTimes: [401, 404, 404, 200],
  listMeetings: [401, 200, 200, 200],
  getMeeting: [401, 404, 404, 200],
  proposeMeeting: [401, 404, 404, 200],
  respondToMeeting: [401, 404, 404, 200],
  cancelMeeting: [401, 404, 404, 200],
  remindParticipants: [401, 404, 404, 200],
  listEvents: [401, 200, 200, 200],
  createEvent: [401, 404, 404, 201],
  getEvent: [401, 404, 404, 200],
  updateEvent: [401, 404, 404, 200],
  deleteEvent: [401, 404, 404, 204],
  getAgenda: [401, 200, 200, 200],
  listCalendarLinks: [401, 200, 200, 200],
  linkDeviceCalendar: [401, 200, 200, 200],
  unlinkDeviceCalendar: [401, 204, 204, 204],
  replaceDeviceBusy: [401, 409, 409, 204],
  linkGoogleCalendar: [401, 400, 400, 400],
  unlinkGoogleCalendar: [401, 204, 204, 204],
  syncGoogleCalendar: [401, 404, 404, 200],
  listGoogleEvents: [401, 200, 200, 200],
  listNotices: [401, 200, 200, 200],
  markNoticesRead: [401, 204, 204, 204],
  getBadges: [401, 200, 200, 200],
  registerDevice: [401, 204, 204, 204],
  unregisterDevice: [401, 204, 204, 204],
};

// The router is built from the same list, so a route that the table lacks fails here.
test.each(endpointNames)('%s answers each kind of caller as expected', async (name) => {
  const { owner, contact, stranger, requests } = await createValidRequests(server);
  const statuses = [];
  for (const token of [undefined, stranger.token, contact.token, owner.token]) {
    statuses.push((await callEndpoint(server, name, requests[name], token)).status);
  }
  expect(statuses).toEqual(EXPECTED_STATUSES[name]);
});
