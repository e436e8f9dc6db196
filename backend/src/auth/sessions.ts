import { hash } from 'node:crypto';
import { ApiError, type Credentials, type Profile } from '@pora/core/api';
import { DAY_MS, HOUR_MS } from '@pora/core/time';
import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import { getTimestamp, type AppContext, type UserContext } from '../context.ts';
import { defineStatement, runTransaction } from '../db/database.ts';
import { publishBroadcast } from '../live/broadcast.ts';
import { lockProfiles } from '../profiles/profiles.ts';
import { isActiveProfile, profiles } from '../profiles/tables.ts';
import { generateToken } from '../secrets.ts';
import { sessions } from './tables.ts';

const TOKEN_BYTES = 32;
const IDLE_TIMEOUT_MS = 60 * DAY_MS;
// Limits how often a request also writes `lastUsedAt`.
const TOUCH_INTERVAL_MS = HOUR_MS;

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

const getSessionStatement = defineStatement((db) =>
  db
    .select({ user: profiles, sessionId: sessions.id, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(profiles, and(eq(profiles.id, sessions.userId), isActiveProfile))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

export async function createSession(context: AppContext, profile: Profile): Promise<Credentials> {
  const token = generateToken(TOKEN_BYTES);
  await context.db
    .insert(sessions)
    .values({ userId: profile.id, tokenHash: hashToken(token), lastUsedAt: getTimestamp(context) });
  return { token, profile };
}

export async function authenticateToken(
  context: AppContext,
  token: string,
): Promise<Pick<UserContext, 'user' | 'sessionId'> | null> {
  const [row] = await getSessionStatement(context.db).execute({ tokenHash: hashToken(token) });
  if (!row) return null;
  const idleMs = context.clock.now() - Date.parse(row.lastUsedAt);
  if (idleMs >= IDLE_TIMEOUT_MS) return null;
  if (idleMs >= TOUCH_INTERVAL_MS) {
    await context.db
      .update(sessions)
      .set({ lastUsedAt: getTimestamp(context) })
      .where(eq(sessions.id, row.sessionId));
  }
  return { user: row.user, sessionId: row.sessionId };
}

/** The delete cascades to each session's push token and device calendar link. */
async function deleteSessions(context: AppContext, condition: SQL): Promise<void> {
  const deleted = await context.db.delete(sessions).where(condition).returning();
  for (const { id, userId } of deleted) {
    await publishBroadcast(context, { userIds: [userId], endedSessionId: id });
  }
}

export function deleteCurrentSession(context: UserContext): Promise<void> {
  return runTransaction(context, async (tx) => {
    await lockSession(tx);
    await deleteSessions(tx, eq(sessions.id, tx.sessionId));
  });
}

/** Keeps the caller's session from ending until the transaction does, or throws if it has ended. */
export async function lockSession(tx: UserContext): Promise<Profile> {
  const profile = await lockProfiles(tx);
  const [session] = await tx.db.select().from(sessions).where(eq(sessions.id, tx.sessionId));
  if (!session) throw new ApiError('unauthorized', 'The session ended during the request');
  return profile;
}

export function deleteAllSessions(context: UserContext): Promise<void> {
  return deleteSessions(context, eq(sessions.userId, context.user.id));
}

export function deleteIdleSessions(context: AppContext): Promise<void> {
  return deleteSessions(context, lte(sessions.lastUsedAt, getTimestamp(context, -IDLE_TIMEOUT_MS)));
}
