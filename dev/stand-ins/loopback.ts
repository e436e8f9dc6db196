import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** The header with which a trusted proxy reports that the client's connection was encrypted. */
export const PROXY_HEADERS = { 'x-forwarded-proto': 'https' };

export async function listenOnLoopback(listener?: RequestListener, requestedPort = 0) {
  const server = createServer(listener);
  await once(server.listen(requestedPort, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    server,
    port,
    origin: `http://${LOOPBACK_HOST}:${port}`,
    async stop(this: void) {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

export async function findFreePort(): Promise<number> {
  const { port, stop } = await listenOnLoopback();
  await stop();
  return port;
}
