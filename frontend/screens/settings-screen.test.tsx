import { createTimedTiming } from '@pora/core/calendar';
import { MINUTE_MS } from '@pora/core/time';
import { searchTimes } from '@pora/dev/scenarios/meetings';
import { paintWeek } from '@pora/dev/scenarios/users';
import { createMemoryPermission } from '@pora/dev/stand-ins/memory-push';
import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import {
  advanceTime,
  enterText,
  pressControl,
  runExternally,
  selectOption,
  setSwitch,
} from '@/test/interactions';
import { createPhone, createWorld, launchApp } from '@/test/phone';

const BLOCKING_LABEL = 'Block my availability from busy calendar events';
const dentist = {
  id: 'dentist',
  title: 'Dentist',
  busy: true,
  ...createTimedTiming({
    start: Date.parse('2027-01-21T13:00:00Z'),
    end: Date.parse('2027-01-21T14:00:00Z'),
  }),
};

let server, anna, ben, googleAccount;
beforeEach(async () => {
  ({ server, anna, ben } = await createWorld());
  await Promise.all([anna, ben].map((user) => paintWeek(user, ['Thu 00:00-24:00 P'])));
  googleAccount = { email: anna.email, events: [dentist] };
  server.state.googleAccounts.set('google-code', googleAccount);
});

const openSettingsScreen = (overrides) =>
  launchApp(createPhone(server, anna, overrides), '/settings');

async function listOfferedHours() {
  const { suggestions } = await searchTimes(ben, [anna], {
    dayStartMin: 13 * 60,
    dayEndMin: 16 * 60,
  });
  return suggestions.map(({ startAt }) => new Date(startAt).getUTCHours() + 1);
}

describe('profile', () => {
  beforeEach(() => openSettingsScreen());

  test('saves the display name', async () => {
    await pressControl(/Anna Nowak/);
    await enterText('Your name', '  Anna  Kowalska ');
    await pressControl('Save');
    expect((await anna.api.getProfile()).displayName).toBe('Anna Kowalska');
  });

  test('saves the time zone', async () => {
    await pressControl(/Time zone/);
    await pressControl('New York');
    expect((await anna.api.getProfile()).timeZone).toBe('America/New_York');
  });

  test('saves the working window', async () => {
    await selectOption('From', '09:00');
    expect((await anna.api.getProfile()).workStart).toBe(540);
  });

  test('saves a notification toggle', async () => {
    await setSwitch('Meeting proposals', false);
    expect((await anna.api.getProfile()).notifyProposals).toBe(false);
  });
});

test('a language chosen offline applies at once and reaches the profile later', async () => {
  const phone = await openSettingsScreen();
  await runExternally(() => phone.isOnline.setValue(false));
  await pressControl('Polski', 'radio');
  expect(screen.getByText('Ustawienia')).toBeVisible();
  await runExternally(() => phone.isOnline.setValue(true));
  expect((await anna.api.getProfile()).locale).toBe('pl');
});

describe('device calendar', () => {
  async function enableDeviceCalendar(answer = 'granted') {
    const phone = await openSettingsScreen({
      deviceCalendar: {
        ...createMemoryPermission(answer),
        listEvents: jest.fn(async () => [dentist]),
      },
    });
    await setSwitch('Device calendar', true);
    await pressControl('Enable');
    return phone;
  }

  async function returnToForeground(phone) {
    await runExternally(() => phone.isForeground.setValue(false));
    await runExternally(() => phone.isForeground.setValue(true));
  }

  test('acceptance check 11: busy external event from the device blocks only while blocking is on', async () => {
    await enableDeviceCalendar();
    expect(await listOfferedHours()).toEqual([13, 15]);
    await setSwitch(BLOCKING_LABEL, false);
    expect(await listOfferedHours()).toEqual([13, 14, 15]);
    await setSwitch(BLOCKING_LABEL, true);
    expect(await listOfferedHours()).toEqual([13, 15]);
  });

  test('uploads start and end times only', async () => {
    const { requests } = await enableDeviceCalendar();
    expect(
      requests.filter(({ name }) => name === 'replaceDeviceBusy').map(({ body }) => body),
    ).toEqual([{ intervals: [{ startAt: dentist.startAt, endAt: dentist.endAt }] }]);
  });

  test('is read again in the foreground', async () => {
    const phone = await enableDeviceCalendar();
    phone.deviceCalendar.listEvents.mockResolvedValue([]);
    await returnToForeground(phone);
    expect(await listOfferedHours()).toEqual([13, 14, 15]);
  });

  test('a failed read is reported and keeps the uploaded busy time', async () => {
    const phone = await enableDeviceCalendar();
    phone.deviceCalendar.listEvents.mockRejectedValue(new Error('Calendar store unavailable'));
    await returnToForeground(phone);
    await advanceTime(10_000);
    expect(screen.getByText(/couldn’t be read/)).toBeVisible();
    expect(await listOfferedHours()).toEqual([13, 15]);
  });

  test('denied permission leads to the system settings', async () => {
    await enableDeviceCalendar('denied');
    expect(screen.getByText('Permission needed')).toBeVisible();
    await pressControl('Open settings');
    expect(openSettings).toHaveBeenCalled();
  });
});

describe('Google calendar', () => {
  beforeEach(async () => {
    await openSettingsScreen();
    await pressControl('Connect Google');
  });

  test('its events show read-only', async () => {
    await pressControl('Back');
    await pressControl(/Dentist/);
    expect(screen.getByText(/can be changed only in their own calendar/)).toBeVisible();
  });

  test('the 15-minute refresh reports a refused token', async () => {
    googleAccount.isRevoked = true;
    await advanceTime(15 * MINUTE_MS);
    expect(screen.getByRole('button', { name: 'Reconnect Google' })).toBeVisible();
  });

  test('disconnecting stops it from blocking', async () => {
    await pressControl('Disconnect');
    await pressControl('Disconnect');
    expect(await listOfferedHours()).toEqual([13, 14, 15]);
  });
});
