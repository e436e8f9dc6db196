import { SECOND_MS } from '@pora/core/time';
import type pg from 'pg';
import type { AppContext } from '../context.ts';
import { BROADCAST_CHANNEL, type Broadcast } from './broadcast.ts';

const RECONNECT_DELAY_MS = SECOND_MS / 2;

interface ListenerCallbacks {
  onBroadcast: (broadcast: Broadcast) => void;
  /** Broadcasts published while the connection was down are lost. */
  onReconnect: () => void;
}

/** Holds one LISTEN connection and replaces it when it drops. Resolves to a stop function. */
export async function listenForBroadcasts(
  { pool }: AppContext,
  { onBroadcast, onReconnect }: ListenerCallbacks,
): Promise<() => void> {
  let activeClient: pg.PoolClient | null = null;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function releaseClient(): void {
    clearTimeout(reconnectTimer);
    activeClient?.release(true);
    activeClient = null;
  }

  function scheduleReconnect(): void {
    releaseClient();
    if (isStopped) return;
    reconnectTimer = setTimeout(
      () => void connectClient().then(onReconnect, scheduleReconnect),
      RECONNECT_DELAY_MS,
    );
  }

  async function connectClient(): Promise<void> {
    const client = await pool.connect();
    activeClient = client;
    if (isStopped) return releaseClient();
    client.once('error', scheduleReconnect);
    client.on('notification', ({ payload = '' }) => onBroadcast(JSON.parse(payload) as Broadcast));
    await client.query(`listen ${BROADCAST_CHANNEL}`);
  }

  await connectClient();
  return () => {
    isStopped = true;
    releaseClient();
  };
}
