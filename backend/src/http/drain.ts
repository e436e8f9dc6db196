import { once } from 'node:events';
import type { Server } from 'node:http';
import { SECOND_MS } from '@pora/core/time';

const DRAIN_TIMEOUT_MS = 20 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Stops accepting connections and resolves when the requests in flight have been answered. */
export async function drainServer(server: Server): Promise<void> {
  // Without this header a busy keep-alive connection never becomes idle.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
