import { once } from 'node:events';
import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import {
  parseJson,
  SOCKET_HEARTBEAT_MS,
  SOCKET_PATH,
  SOCKET_UNAUTHORIZED_CODE,
  socketClientMessageSchema,
  type ErrorBody,
} from '@pora/core/api';
import { SECOND_MS } from '@pora/core/time';
import { WebSocket, WebSocketServer } from 'ws';
import { authenticateToken } from '../auth/sessions.ts';
import type { AppContext } from '../context.ts';
import { isEncrypted, type ProxyPredicate } from '../http/security.ts';
import { listenForBroadcasts } from './listener.ts';
import { sendMessage, SocketRegistry } from './socket-registry.ts';

const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_MESSAGE_BYTES = 1024;

function rejectUnencryptedUpgrade(connection: Duplex): void {
  const body: ErrorBody = {
    error: { code: 'https_required', message: 'The socket requires wss://' },
  };
  connection.on('error', () => connection.destroy());
  connection.end(
    `HTTP/1.1 403 Forbidden\r\nConnection: close\r\nContent-Type: application/json\r\n\r\n${JSON.stringify(body)}`,
    () => connection.destroy(),
  );
}

/** Pings detect an unresponsive client. The heartbeat message does the same for browsers, which hide pings. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
    sendMessage(socket, { type: 'heartbeat' });
  }, SOCKET_HEARTBEAT_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.once('close', () => clearInterval(timer));
}

async function admitSocket(context: AppContext, registry: SocketRegistry, socket: WebSocket) {
  const signal = AbortSignal.timeout(AUTHENTICATION_TIMEOUT_MS);
  const [data] = (await once(socket, 'message', { signal })) as [Buffer];
  const message = parseJson(socketClientMessageSchema, data.toString());
  const session = message && (await authenticateToken(context, message.token));
  if (!session) return socket.close(SOCKET_UNAUTHORIZED_CODE);

  const isOpen = socket.readyState === WebSocket.OPEN;
  if (!isOpen || !registry.addSocket(socket, session.user.id, session.sessionId)) {
    return socket.terminate();
  }
  startHeartbeat(socket);
  sendMessage(socket, { type: 'ready' });
}

/** Resolves to a function that closes every socket and stops listening. */
export async function attachSocketServer(
  server: Server,
  context: AppContext,
  isProxy: ProxyPredicate,
): Promise<() => void> {
  const registry = new SocketRegistry();
  const socketServer = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const dropAllSockets = () => socketServer.clients.forEach((socket) => socket.terminate());

  server.on('upgrade', (request: IncomingMessage, connection: Duplex, head: Buffer) => {
    if (!isEncrypted(request, isProxy)) return rejectUnencryptedUpgrade(connection);
    socketServer.handleUpgrade(request, connection, head, (socket) => {
      socket.on('error', () => socket.terminate());
      admitSocket(context, registry, socket).catch(() => socket.terminate());
    });
  });

  const stopListening = await listenForBroadcasts(context, {
    onBroadcast: (broadcast) => registry.dispatchBroadcast(broadcast),
    // Clients reauthenticate and refetch when they reconnect, which covers the lost broadcasts.
    onReconnect: dropAllSockets,
  });
  return () => {
    stopListening();
    socketServer.close();
    dropAllSockets();
  };
}
