import { createSlots } from '@pora/dev/scenarios/marks';
import { proposeMeeting } from '@pora/dev/scenarios/meetings';
import { readLatestCode, signIn } from '@pora/dev/scenarios/users';
import { NEXT_WEEK } from '@pora/dev/stand-ins/clocks';
import { screen } from '@testing-library/react-native';
import { createStore } from '@/services/store';
import { advanceTime, enterText, pressControl, runExternally } from '@/test/interactions';
import { createPhone, createWorld, launchApp } from '@/test/phone';

let server, anna, ben;
beforeEach(async () => {
  ({ server, anna, ben } = await createWorld());
});

const listAccountKeys = ({ storage }) =>
  [...storage.items.keys()].filter((key) => key.includes(anna.id));

async function readSlots({ email }) {
  const { api } = await signIn(server, { email });
  return (await api.getWeek({ params: { weekStart: NEXT_WEEK } })).slots;
}

/** Kills the app and starts it again on the same storage. */
function restartApp({ storage, tokenStorage }, overrides) {
  screen.unmount();
  jest.clearAllTimers();
  return launchApp(createPhone(server, null, { storage, tokenStorage, ...overrides }));
}

async function launchWithUnsentEdit() {
  const phone = await launchApp(createPhone(server, anna), `/availability?week=${NEXT_WEEK}`);
  await runExternally(() => phone.isOnline.setValue(false));
  await pressControl('Mark a time range');
  await pressControl('Mark');
  return phone;
}

test('starts offline, signed in, with its cached lists', async () => {
  await proposeMeeting(ben, [anna]);
  const phone = await launchApp(createPhone(server, anna));
  await advanceTime(1000);
  await restartApp(phone, { isOnline: createStore(false) });
  expect(screen.getByText('Awaiting your response')).toBeVisible();
});

test.each(['{"truncated', '[null, 7]', '["{}"]'])(
  'starts when every stored value is %s',
  async (corruptValue) => {
    const phone = await launchWithUnsentEdit();
    await advanceTime(1000);
    for (const key of phone.storage.items.keys()) phone.storage.items.set(key, corruptValue);
    await restartApp(phone);
    expect(screen.getByText('Email me a code')).toBeVisible();
  },
);

test('a screen that throws shows a way back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  server.state.users.get(anna.id).weeks.get(NEXT_WEEK).timeZone = 'Mars/Olympus';
  await launchApp(createPhone(server, anna), `/availability?week=${NEXT_WEEK}`);
  await pressControl('Go to Home');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  consoleError.mockRestore();
});

describe('after a 401 with an unsent edit', () => {
  beforeEach(async () => {
    const phone = await launchWithUnsentEdit();
    await anna.api.signOut();
    await runExternally(() => phone.isOnline.setValue(true));
  });

  async function signInOnPhone({ email }) {
    await enterText('Email', email);
    await pressControl('Email me a code');
    await enterText('Code', readLatestCode(server, email));
    await advanceTime(800);
  }

  test('the same account sends it on return', async () => {
    await signInOnPhone(anna);
    expect(await readSlots(anna)).toBe(createSlots('Mon-Fri 09:00-17:00 P'));
  });

  test('another account does not send it', async () => {
    await signInOnPhone(ben);
    expect([await readSlots(anna), await readSlots(ben)]).toEqual(
      Array(2).fill(createSlots('Tue 10:00-12:00 P')),
    );
  });
});

describe('signing out offline with an unsent edit', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchWithUnsentEdit();
    await pressControl('Settings');
    await pressControl('Sign out');
  });

  test('asks first', () => {
    expect(screen.getByText('Sign out and lose unsent changes?')).toBeVisible();
  });

  test("clears the account's data from the device", async () => {
    await pressControl('Sign out');
    await advanceTime(5000);
    expect(listAccountKeys(phone)).toEqual([]);
  });

  test('revokes the token after a reconnect', async () => {
    await pressControl('Sign out');
    await runExternally(() => phone.isOnline.setValue(true));
    await expect(anna.api.getProfile()).rejects.toMatchObject({ status: 401 });
  });
});

test('requesting deletion closes the account and clears the device', async () => {
  const phone = await launchApp(createPhone(server, anna), '/settings');
  await pressControl('Request data deletion');
  await pressControl('Delete my data');
  expect([server.state.users.has(anna.id), listAccountKeys(phone)]).toEqual([false, []]);
});
