import { createApi, type Api } from '@pora/core/api';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { Session } from './account/session';
import { restorePreferences, updatePreferences, type Preferences } from './preferences';
import { createQueryClient } from './query/client';
import type { Services } from './services';
import type { Store } from './store';

/** The injected services plus the state that outlives a sign-in. */
export interface Runtime extends Services {
  session: Session;
  preferences: Store<Preferences>;
  publicApi: Api;
  publicQueryClient: QueryClient;
}

function forwardValue(store: Store<boolean>) {
  return (listener: (value: boolean) => void) => {
    listener(store.getValue());
    return store.subscribe(listener);
  };
}

/** Reads device storage only, so the app starts without a network. */
export async function startRuntime(services: Services): Promise<Runtime> {
  onlineManager.setEventListener(forwardValue(services.isOnline));
  focusManager.setEventListener(forwardValue(services.isForeground));

  const session = new Session(services);
  const [preferences] = await Promise.all([restorePreferences(services), session.restoreAccount()]);
  // One account's unsent theme or language must not be written to the next account's profile.
  session.account.subscribe(() => updatePreferences(preferences, { isUnsynced: false }));
  const publicApi = createApi(services.createTransport(null));
  return { ...services, session, preferences, publicApi, publicQueryClient: createQueryClient() };
}
