import { SOCKET_UNAUTHORIZED_CODE, type SocketServerMessage } from '@pora/core/api';
import type { WebSocket } from 'ws';
import type { Broadcast } from './broadcast.ts';

const MAX_SOCKETS_PER_USER = 20;

export function sendMessage(socket: WebSocket, message: SocketServerMessage): void {
  socket.send(JSON.stringify(message));
}

/** The authenticated sockets of this process. */
export class SocketRegistry {
  private readonly sessionIdsByUser = new Map<string, Map<WebSocket, string>>();

  /** Returns false if the user already has the maximum number of sockets. */
  addSocket(socket: WebSocket, userId: string, sessionId: string): boolean {
    const sessionIds = this.sessionIdsByUser.get(userId) ?? new Map<WebSocket, string>();
    if (sessionIds.size >= MAX_SOCKETS_PER_USER) return false;
    this.sessionIdsByUser.set(userId, sessionIds.set(socket, sessionId));
    socket.once('close', () => {
      sessionIds.delete(socket);
      if (sessionIds.size === 0) this.sessionIdsByUser.delete(userId);
    });
    return true;
  }

  dispatchBroadcast(broadcast: Broadcast): void {
    for (const userId of broadcast.userIds) {
      for (const [socket, sessionId] of this.sessionIdsByUser.get(userId) ?? []) {
        if ('message' in broadcast) sendMessage(socket, broadcast.message);
        else if (sessionId === broadcast.endedSessionId) socket.close(SOCKET_UNAUTHORIZED_CODE);
      }
    }
  }
}
