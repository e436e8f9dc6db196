import { MINUTE_MS } from '@pora/core/time';
import { completeConsent, connectGoogleCalendar } from '@pora/dev/scenarios/google-consent';
import { searchTimes } from '@pora/dev/scenarios/meetings';
import { createTeam, paintWeek } from '@pora/dev/scenarios/users';
import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../test/test-server.ts';

const server = setUpTestServer();
let anna, ben;

beforeEach(async () => {
  ({ anna, ben } = await createTeam(server));
  await Promise.all([anna, ben].map((user) => paintWeek(user, ['Thu 00:00-24:00 P'])));
  server.google.state.calendarFailure = null;
  setEvents([createEvent()]);
});

function createEvent(overrides = {}, startAt = '2027-01-21T14:00:00+01:00') {
  const end = { dateTime: new Date(Date.parse(startAt) + 60 * MINUTE_MS).toISOString() };
  return { id: startAt, summary: 'Dentist', start: { dateTime: startAt }, end, ...overrides };
}

const createCalendar = (events, overrides) => ({
  id: 'primary',
  timeZone: 'Europe/Warsaw',
  accessRole: 'owner',
  events,
  ...overrides,
});
const setCalendars = (calendars) => (server.google.state.listCalendars = () => calendars);
const setEvents = (events) => setCalendars([createCalendar(events)]);
const listImported = async () => (await ben.api.listGoogleEvents()).items;
const listGrantTokens = () =>
  [...server.google.state.grantsByToken]
    .filter(([, { email }]) => email === ben.email)
    .map(([token]) => token);

/** The Warsaw hours offered for Thursday between 13:00 and 16:00. */
async function listOfferedHours() {
  const { suggestions } = await searchTimes(anna, [ben], {
    dayStartMin: 13 * 60,
    dayEndMin: 16 * 60,
  });
  return suggestions.map(({ startAt }) => new Date(startAt).getUTCHours() + 1);
}

test.each([
  [true, [13, 15]],
  [false, [13, 14, 15]],
])(
  'acceptance check 11: busy external event from Google, with blockFromBusy=%s',
  async (blockFromBusy, expectedHours) => {
    await connectGoogleCalendar(server, ben);
    await ben.api.updateProfile({ body: { blockFromBusy } });
    expect(await listOfferedHours()).toEqual(expectedHours);
  },
);

test.each([
  ['free', { transparency: 'transparent' }],
  ['cancelled', { status: 'cancelled' }],
  ['declined', { attendees: [{ self: true, responseStatus: 'declined' }] }],
  ['birthday', { eventType: 'birthday' }],
  ['working location', { eventType: 'workingLocation' }],
])('a %s event does not block', async (_name, overrides) => {
  setEvents([createEvent(overrides)]);
  await connectGoogleCalendar(server, ben);
  expect(await listOfferedHours()).toContain(14);
});

test.each([
  ['owner', [13, 15]],
  ['reader', [13, 14, 15]],
])('a second calendar with access role "%s" leaves %j', async (accessRole, expectedHours) => {
  setCalendars([createCalendar([]), createCalendar([createEvent()], { id: 'second', accessRole })]);
  await connectGoogleCalendar(server, ben);
  expect(await listOfferedHours()).toEqual(expectedHours);
});

test("an all-day event covers its calendar's local day", async () => {
  const event = createEvent({ start: { date: '2027-01-21' }, end: { date: '2027-01-22' } });
  setCalendars([createCalendar([event], { timeZone: 'America/Los_Angeles' })]);
  await connectGoogleCalendar(server, ben);
  expect(await listImported()).toMatchObject([
    { startAt: '2027-01-21T08:00:00.000Z', endAt: '2027-01-22T08:00:00.000Z', allDay: true },
  ]);
});

test('each instance of a recurring event keeps its own time, across an empty page', async () => {
  const starts = [
    '2027-01-22T11:00:00.000Z',
    '2027-01-29T14:00:00.000Z',
    '2027-02-05T11:00:00.000Z',
  ];
  setEvents(starts.map((startAt) => createEvent({ iCalUID: 'weekly' }, startAt)));
  await connectGoogleCalendar(server, ben);
  expect((await listImported()).map(({ startAt }) => startAt)).toEqual(starts);
});

test('the sync covers 7 days back to 60 days ahead', async () => {
  const dates = ['2027-01-07', '2027-01-09', '2027-03-15', '2027-03-17'];
  setEvents(dates.map((date) => createEvent({ summary: date }, `${date}T12:00:00Z`)));
  await connectGoogleCalendar(server, ben);
  expect((await listImported()).map(({ title }) => title)).toEqual(['2027-01-09', '2027-03-15']);
});

test('a rate limit keeps the link and its events', async () => {
  await connectGoogleCalendar(server, ben);
  server.google.state.calendarFailure = { status: 403, reason: 'rateLimitExceeded' };
  await expect(ben.api.syncGoogleCalendar()).rejects.toMatchObject({ code: 'google_unavailable' });
  expect((await ben.api.listCalendarLinks()).items).toMatchObject([{ status: 'active' }]);
  expect(await listImported()).toHaveLength(1);
});

test('a refused token asks to reconnect and keeps blocking', async () => {
  await connectGoogleCalendar(server, ben);
  server.google.state.grantsByToken.clear();
  expect(await ben.api.syncGoogleCalendar()).toMatchObject({
    status: 'error',
    errorMessage: 'Reconnect Google',
  });
  expect(await listOfferedHours()).toEqual([13, 15]);
});

test('a scope withdrawn later asks to reconnect', async () => {
  await connectGoogleCalendar(server, ben);
  server.google.state.calendarFailure = { status: 403, reason: 'insufficientPermissions' };
  expect(await ben.api.syncGoogleCalendar()).toMatchObject({ status: 'error' });
});

test('consent without the events scope creates no link', async () => {
  const scope = 'https://www.googleapis.com/auth/calendar.calendarlist.readonly';
  const body = await completeConsent(server, 'calendar', { email: ben.email, scope });
  await expect(ben.api.linkGoogleCalendar({ body })).rejects.toMatchObject({
    code: 'google_scope_missing',
  });
  expect((await ben.api.listCalendarLinks()).items).toEqual([]);
});

test('disconnecting and connecting again gives an active link with each event once', async () => {
  await connectGoogleCalendar(server, ben);
  await ben.api.unlinkGoogleCalendar();
  await connectGoogleCalendar(server, ben);
  await server.runJobs();
  expect(await ben.api.syncGoogleCalendar()).toMatchObject({ status: 'active' });
  expect(await listImported()).toHaveLength(1);
});

test('disconnecting revokes the grant', async () => {
  await connectGoogleCalendar(server, ben);
  await ben.api.unlinkGoogleCalendar();
  await server.runJobs();
  expect(listGrantTokens()).toEqual([]);
});

test('connecting another Google account revokes the first', async () => {
  await connectGoogleCalendar(server, ben);
  await connectGoogleCalendar(server, { ...ben, email: 'second@example.test' });
  await server.runJobs();
  expect(listGrantTokens()).toEqual([]);
});

test('the refresh token is encrypted at rest', async () => {
  await connectGoogleCalendar(server, ben);
  expect(await server.dumpTables()).not.toMatch(new RegExp(listGrantTokens().join('|')));
});

test('a job picks up new events while the app is closed', async () => {
  setEvents([]);
  await connectGoogleCalendar(server, ben);
  setEvents([createEvent()]);
  server.clock.advanceBy(16 * MINUTE_MS);
  await server.tasks.refreshGoogleLinks();
  await server.runJobs();
  expect(await listOfferedHours()).toEqual([13, 15]);
});
