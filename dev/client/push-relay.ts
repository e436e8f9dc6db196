import type { Push } from '@pora/backend/notifications/push-sender';
import { randomUUID } from 'expo-crypto';
import {
  createMemoryPermission,
  createMemoryPushDevice,
  createMemoryPushSender,
} from '../stand-ins/memory-push';

const POLL_INTERVAL_MS = 2000;

/** Joins the two halves of the in-memory push pair across processes by polling the dev server. */
export function createRelayedPushDevice(origin: string) {
  const localSender = createMemoryPushSender();

  async function relayPushes(): Promise<void> {
    const response = await fetch(`${origin}/dev/pushes?offset=${localSender.pushes.length}`);
    for (const push of (await response.json()) as Push[]) await localSender.sendPush(push);
  }

  setInterval(() => void Promise.allSettled([relayPushes()]), POLL_INTERVAL_MS);
  return createMemoryPushDevice(
    localSender,
    { token: randomUUID(), platform: 'ios' },
    createMemoryPermission('granted', 'granted'),
  );
}
