import {
  createApi,
  hasErrorCode,
  type Api,
  type Credentials,
  type Profile,
  type PushMessage,
} from '@pora/core/api';
import type { QueryClient } from '@tanstack/react-query';
import { AvailabilityQueue } from '../availability/queue';
import type { PushService } from '../push/push-service';
import { createQueryClient } from '../query/client';
import { persistQueries, restoreQueries } from '../query/persistence';
import type { Services } from '../services';
import { getAccountKeys } from '../storage/keys';
import { writeStored } from '../storage/storage';
import { createEmitter, createStore, type Emitter, type Store } from '../store';
import { followLiveUpdates } from './live-updates';

/** Everything that belongs to one sign-in. Nothing in it is shared with another account. */
export interface Account {
  token: string;
  api: Api;
  profile: Store<Profile>;
  queryClient: QueryClient;
  queue: AvailabilityQueue;
  push: PushService | null;
  socketNotices: Emitter<PushMessage>;
  /** Stops every request loop and storage write. */
  close: () => void;
}

function createAccountApi(services: Services, token: string, onUnauthorized: () => void): Api {
  const transport = services.createTransport(token);
  return createApi((name, request) =>
    transport(name, request).catch((error: unknown) => {
      if (hasErrorCode(error, 'unauthorized')) onUnauthorized();
      throw error;
    }),
  );
}

export async function openAccount(
  services: Services,
  credentials: Credentials,
  onUnauthorized: () => void,
): Promise<Account> {
  const { storage, clock } = services;
  const { token } = credentials;
  const userId = credentials.profile.id;
  const keys = getAccountKeys(userId);
  const api = createAccountApi(services, token, onUnauthorized);
  const profile = createStore(credentials.profile);
  const queryClient = createQueryClient();
  const queue = new AvailabilityQueue({ userId, api, storage, clock });
  const socketNotices = createEmitter<PushMessage>();
  await restoreQueries(queryClient, storage, keys.queryCache);
  await queue.start();

  const subscriptions = [
    profile.subscribe((value) => void writeStored(storage, keys.profile, value)),
    persistQueries(queryClient, storage, keys.queryCache),
    services.isOnline.subscribe((isOnline) => isOnline && void queue.flushEdits()),
    // Flushes on both edges: when the app returns, and before the system suspends it.
    services.isForeground.subscribe(() => void queue.flushEdits()),
    followLiveUpdates(services, {
      token,
      queryClient,
      onNotice: socketNotices.emit,
      onUnauthorized,
    }),
  ];
  return {
    token,
    api,
    profile,
    queryClient,
    queue,
    socketNotices,
    push: services.createPushService?.(api) ?? null,
    close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      queue.stop();
    },
  };
}
