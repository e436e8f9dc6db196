import { once } from 'node:events';
import { connect } from 'node:net';
import { listenOnLoopback } from '@pora/dev/stand-ins/loopback';
import { expect, test } from 'vitest';
import { createDrainer } from './drain.ts';

test('draining answers the request in flight', async () => {
  const { server, origin } = await listenOnLoopback();
  const drainServer = createDrainer(server);
  const pendingResponse = fetch(origin);
  const [, serverResponse] = await once(server, 'request');

  const drained = drainServer();
  setTimeout(() => serverResponse.end('answered'), 50);

  expect(await (await pendingResponse).text()).toBe('answered');
  await drained;
});

test('draining closes a connection that has sent no request', { timeout: 10_000 }, async () => {
  const { server, port } = await listenOnLoopback();
  const drainServer = createDrainer(server);
  connect(port, '127.0.0.1');
  const [connection] = await once(server, 'connection');

  await drainServer();

  expect(connection.destroyed).toBe(true);
});
