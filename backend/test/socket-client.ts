import { once } from 'node:events';
import { SOCKET_PATH } from '@pora/core/api';
import { PROXY_HEADERS } from '@pora/dev/stand-ins/loopback';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** Resolves once the server has accepted or refused `token`. */
export async function connectSocket(origin, token) {
  const socket = new WebSocket(origin.replace('http', 'ws') + SOCKET_PATH, {
    headers: PROXY_HEADERS,
  });
  onTestFinished(() => socket.terminate());
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', token }));
  await Promise.race([once(socket, 'message'), closeCode]);
  return { messages, closeCode };
}
