import type { Device } from '@pora/core/api';
import { eq } from 'drizzle-orm';
import { lockSession } from '../auth/sessions.ts';
import { getTimestamp, type UserContext } from '../context.ts';
import { runTransaction } from '../db/database.ts';
import { deviceTokens } from './tables.ts';

export async function unregisterDevice({ db, sessionId }: UserContext): Promise<void> {
  await db.delete(deviceTokens).where(eq(deviceTokens.sessionId, sessionId));
}

/** A token belongs to one session, so registering it reassigns it from any earlier one. */
export function registerDevice(context: UserContext, device: Device): Promise<void> {
  return runTransaction(context, async (tx) => {
    await lockSession(tx);
    await unregisterDevice(tx);
    const row = {
      ...device,
      sessionId: tx.sessionId,
      userId: tx.user.id,
      updatedAt: getTimestamp(tx),
    };
    await tx.db
      .insert(deviceTokens)
      .values(row)
      .onConflictDoUpdate({ target: deviceTokens.token, set: row });
  });
}
