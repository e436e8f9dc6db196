import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import { expoDeviceCalendar } from './expo-device-calendar';

jest.mock('expo-calendar', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
}));

// The test device is in Los Angeles. Each shape follows that platform's native serializer.
const shapes = Platform.select({
  ios: {
    ownCalendar: { allowsModifications: true },
    sharedCalendar: { allowsModifications: false },
    self: { isCurrentUser: true },
    guest: { isCurrentUser: false },
    allDay: { startDate: '2027-01-21T08:00:00.000Z', endDate: '2027-01-22T07:59:59.000Z' },
  },
  android: {
    ownCalendar: { accessLevel: 'owner', ownerAccount: 'me@example.test' },
    sharedCalendar: { accessLevel: 'editor', allowsModifications: true },
    self: { email: 'Me@example.test' },
    guest: { email: 'guest@example.test' },
    allDay: { startDate: '2027-01-21T00:00:00.000Z', endDate: '2027-01-22T00:00:00.000Z' },
  },
});

function createEvent({ attendees = [], ...overrides } = {}) {
  const timing = { startDate: '2027-01-21T13:00:00.000Z', endDate: '2027-01-21T14:00:00.000Z' };
  return {
    id: '1',
    calendarId: 'home',
    title: 'Dentist',
    availability: 'busy',
    ...timing,
    getAttendees: async () => attendees,
    ...overrides,
  };
}

function readEvents(events, calendars = [{ id: 'home', ...shapes.ownCalendar }]) {
  Calendar.getCalendars.mockResolvedValue(calendars);
  Calendar.listEvents.mockResolvedValue(events);
  return expoDeviceCalendar.listEvents(
    { start: Date.parse('2027-01-08'), end: Date.parse('2027-03-16') },
    'America/Los_Angeles',
  );
}

test('an all-day event covers exactly its local day', async () => {
  expect(await readEvents([createEvent({ allDay: true, ...shapes.allDay })])).toMatchObject([
    {
      startDate: '2027-01-21',
      endDate: '2027-01-22',
      startAt: '2027-01-21T08:00:00.000Z',
      endAt: '2027-01-22T08:00:00.000Z',
    },
  ]);
});

test.each([
  ['a free event', { availability: 'free' }, false],
  ['a cancelled event', { status: 'canceled' }, false],
  ['an event that I declined', { attendees: [{ ...shapes.self, status: 'declined' }] }, false],
  [
    'an event that a guest declined',
    { attendees: [{ ...shapes.guest, status: 'declined' }] },
    true,
  ],
  ['a tentative event', { availability: 'tentative' }, true],
  ['an event whose calendar has no availability', { availability: 'notSupported' }, true],
])('decides whether %s blocks', async (_name, overrides, expected) => {
  expect((await readEvents([createEvent(overrides)])).some(({ busy }) => busy)).toBe(expected);
});

test('instances of a recurring event get distinct IDs', async () => {
  const [first, second] = await readEvents([
    createEvent(),
    createEvent({ startDate: '2027-01-28T13:00:00.000Z', endDate: '2027-01-28T14:00:00.000Z' }),
  ]);
  expect(first.id).not.toBe(second.id);
});

test('reads every owned calendar and no shared one', async () => {
  const owned = ['home', 'work'].map((id) => ({ id, ...shapes.ownCalendar }));
  await readEvents([], [...owned, { id: 'shared', ...shapes.sharedCalendar }]);
  expect(Calendar.listEvents.mock.lastCall[0]).toEqual(owned);
});

test('reads nothing when no calendar is owned', async () => {
  expect(await readEvents([createEvent()], [{ id: 'shared', ...shapes.sharedCalendar }])).toEqual(
    [],
  );
});
