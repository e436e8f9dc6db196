import { TOPICS, type PushMessage, type SocketServerMessage } from '@pora/core/api';
import type { QueryClient } from '@tanstack/react-query';
import { invalidateTopics } from '../query/client';
import type { Services } from '../services';
import type { Unsubscribe } from '../store';

interface LiveUpdateOptions {
  token: string;
  queryClient: QueryClient;
  onNotice: (message: PushMessage) => void;
  onUnauthorized: () => void;
}

/** Holds the socket open while the app is online and in the foreground. */
export function followLiveUpdates(services: Services, options: LiveUpdateOptions): Unsubscribe {
  const { token, queryClient, onNotice, onUnauthorized } = options;
  const conditions = [services.isOnline, services.isForeground];
  let closeSocket: Unsubscribe | undefined;

  function handleMessage(message: SocketServerMessage): void {
    // Anything may have changed while the socket was down.
    if (message.type === 'ready') void invalidateTopics(queryClient, TOPICS);
    if (message.type === 'changed') void invalidateTopics(queryClient, message.topics);
    if (message.type === 'notice') onNotice(message.message);
  }

  function syncSocket(): void {
    closeSocket?.();
    closeSocket = conditions.every((condition) => condition.getValue())
      ? services.openSocket(token, { onMessage: handleMessage, onUnauthorized })
      : undefined;
  }

  syncSocket();
  const subscriptions = conditions.map((condition) => condition.subscribe(syncSocket));
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    closeSocket?.();
  };
}
