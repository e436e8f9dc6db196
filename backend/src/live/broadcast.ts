import type { SocketServerMessage, Topic } from '@pora/core/api';
import { sql } from 'drizzle-orm';
import type { DatabaseContext } from '../db/database.ts';

export const BROADCAST_CHANNEL = 'pora_broadcast';

// Keeps each payload under NOTIFY's limit of 8000 bytes.
const MAX_USERS_PER_PAYLOAD = 150;

export type Broadcast =
  | { userIds: string[]; message: SocketServerMessage }
  | { userIds: string[]; endedSessionId: string };

/** Inside a transaction, every process receives the broadcast on commit, and none on rollback. */
export async function publishBroadcast(
  { db }: DatabaseContext,
  broadcast: Broadcast,
): Promise<void> {
  for (let offset = 0; offset < broadcast.userIds.length; offset += MAX_USERS_PER_PAYLOAD) {
    const userIds = broadcast.userIds.slice(offset, offset + MAX_USERS_PER_PAYLOAD);
    const payload = JSON.stringify({ ...broadcast, userIds });
    await db.execute(sql`select pg_notify(${BROADCAST_CHANNEL}, ${payload})`);
  }
}

/** Tells the users' open apps to refetch `topics`. */
export function publishChange(
  context: DatabaseContext,
  userIds: string[],
  topics: Topic[],
): Promise<void> {
  return publishBroadcast(context, {
    userIds: [...new Set(userIds)],
    message: { type: 'changed', topics },
  });
}
