import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Socket } from 'node:net';
import { SECOND_MS } from '@pora/core/time';

const DRAIN_TIMEOUT_MS = 20 * SECOND_MS;

/**
 * Returns a function that closes `server` once the requests in flight are answered. Connections are
 * tracked here because Node's own closing methods miss those that have not sent a request.
 */
export function createDrainer(server: Server): () => Promise<void> {
  const connections = new Set<Socket>();
  const destroyConnections = () => connections.forEach((connection) => connection.destroy());
  let activeRequestCount = 0;

  server.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  server.prependListener('request', (_request, response) => {
    activeRequestCount++;
    if (!server.listening) response.setHeader('Connection', 'close');
    response.once('close', () => {
      activeRequestCount--;
      if (activeRequestCount === 0 && !server.listening) destroyConnections();
    });
  });

  return async () => {
    const closed = once(server.close(), 'close');
    const timer = setTimeout(destroyConnections, activeRequestCount === 0 ? 0 : DRAIN_TIMEOUT_MS);
    await closed;
    clearTimeout(timer);
  };
}
