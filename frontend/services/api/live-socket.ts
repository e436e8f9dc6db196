import {
  parseJson,
  SOCKET_HEARTBEAT_MS,
  SOCKET_PATH,
  SOCKET_UNAUTHORIZED_CODE,
  socketServerMessageSchema,
  type SocketServerMessage,
} from '@pora/core/api';
import { getRetryDelayMs } from '../backoff';
import type { Unsubscribe } from '../store';

const SILENCE_TIMEOUT_MS = 1.5 * SOCKET_HEARTBEAT_MS;

export interface SocketHandlers {
  /** A "ready" message follows every connectSocket and reconnect. */
  onMessage: (message: SocketServerMessage) => void;
  onUnauthorized: () => void;
}

/** Keeps one authenticated socket open, reconnecting with backoff until it is unsubscribed. */
export function openLiveSocket(
  origin: string,
  token: string,
  handlers: SocketHandlers,
): Unsubscribe {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    timer = setTimeout(connectSocket, getRetryDelayMs(++failureCount));
  }

  // A connection that ended without a close frame shows only as missing heartbeats.
  function resetSilenceTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, SILENCE_TIMEOUT_MS);
  }

  function connectSocket(): void {
    socket = new WebSocket(origin.replace(/^http/, 'ws') + SOCKET_PATH);
    resetSilenceTimer();
    socket.onopen = () => socket?.send(JSON.stringify({ type: 'authenticate', token }));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      resetSilenceTimer();
      const message = parseJson(socketServerMessageSchema, String(data));
      if (message) handlers.onMessage(message);
    };
    socket.onclose = ({ code }) => {
      if (code !== SOCKET_UNAUTHORIZED_CODE) return scheduleReconnect();
      closeSocket();
      handlers.onUnauthorized();
    };
  }

  connectSocket();
  return closeSocket;
}
