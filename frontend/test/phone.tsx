import { randomUUID } from 'node:crypto';
import { createMemoryServer } from '@pora/dev/memory-api/server';
import { createTeam } from '@pora/dev/scenarios/users';
import { createManualClock } from '@pora/dev/stand-ins/clocks';
import { createMemoryPermission, createMemoryPushDevice } from '@pora/dev/stand-ins/memory-push';
import { render } from '@testing-library/react-native';
import { App } from '@/app';
import { ConnectionError } from '@/services/api/connection-error';
import { getAccountKeys, STORAGE_KEYS } from '@/services/storage/keys';
import { createStore } from '@/services/store';
import { advanceTime } from './interactions';
import { createMemoryStorage } from './memory-storage';

/** The in-memory API with a connected team of three. */
export async function createWorld() {
  const clock = createManualClock();
  const server = { ...createMemoryServer(clock), clock };
  return { server, ...(await createTeam(server)) };
}

/** The app's services on top of `server`, signed in as `user` if one is given. */
export function createPhone(
  server,
  user,
  { pushPermission = createMemoryPermission('granted'), ...overrides } = {},
) {
  const pushDevice = createMemoryPushDevice(
    server.pushSender,
    { token: randomUUID(), platform: 'ios' },
    pushPermission,
  );
  const phone = {
    clock: server.clock,
    storage: createMemoryStorage(),
    tokenStorage: createMemoryStorage(),
    isOnline: createStore(true),
    isForeground: createStore(true),
    getDeviceLocale: () => 'en',
    getDeviceTimeZone: () => 'Europe/Warsaw',
    createTransport: (token) => async (name, request) => {
      if (!phone.isOnline.getValue()) throw new ConnectionError('The test phone is offline');
      phone.requests.push({ name, ...request });
      return server.createTransport(token)(name, request);
    },
    openSocket: server.openSocket,
    authorizeWithGoogle: async () => ({ code: 'google-code', codeVerifier: 'v'.repeat(43) }),
    shareText: jest.fn(),
    createPushService: pushDevice.createPushService,
    deviceCalendar: { ...createMemoryPermission('granted'), listEvents: jest.fn(async () => []) },
    reminders: { replaceReminders: jest.fn() },
    requests: [],
    pushDevice,
    ...overrides,
  };
  if (user) {
    phone.tokenStorage.items.set(
      STORAGE_KEYS.session,
      JSON.stringify({ token: user.token, userId: user.id }),
    );
    phone.storage.items.set(getAccountKeys(user.id).profile, JSON.stringify(user.profile));
  }
  return phone;
}

export async function launchApp(phone, path = '/') {
  const { getValue, setValue, subscribe } = createStore(`https://pora.test${path}`);
  const pendingLink = { getUrl: getValue, clearUrl: () => setValue(null), subscribe };
  render(<App services={{ ...phone, pendingLink }} />);
  await advanceTime();
  return phone;
}
