import { randomUUID } from 'node:crypto';
import { ApiError, type Profile } from '@pora/core/api';
import { createProfile, type Registration } from '@pora/core/profiles';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { AppContext, UserContext } from '../context.ts';
import { runTransaction } from '../db/database.ts';
import { isActiveProfile, profiles, users } from './tables.ts';

export async function findProfileByEmail(
  { db }: AppContext,
  email: string,
): Promise<Profile | undefined> {
  const [profile] = await db
    .select()
    .from(profiles)
    .where(and(eq(profiles.email, email), isActiveProfile));
  return profile;
}

export function findOrCreateProfile(
  context: AppContext,
  registration: Registration,
): Promise<Profile> {
  return runTransaction(context, async (tx) => {
    // Serializes concurrent first sign-ins with the same address.
    await tx.db.execute(sql`select pg_advisory_xact_lock(hashtext(${registration.email}))`);
    const existing = await findProfileByEmail(tx, registration.email);
    if (existing) return existing;

    const profile = createProfile(randomUUID(), registration, tx.clock.now());
    await tx.db.insert(users).values({ id: profile.id });
    await tx.db.insert(profiles).values(profile);
    return profile;
  });
}

/**
 * Locks the caller's profile and `otherIds` until the transaction ends, and returns the caller's
 * current profile. To avoid deadlocks, a transaction takes these locks before any other.
 */
export async function lockProfiles(tx: UserContext, otherIds: string[] = []): Promise<Profile> {
  const rows = await tx.db
    .select()
    .from(profiles)
    .where(inArray(profiles.id, [tx.user.id, ...otherIds]))
    .orderBy(profiles.id)
    .for('no key update');
  const profile = rows.find(({ id }) => id === tx.user.id);
  if (profile?.deletionRequestedAt !== null)
    throw new ApiError('unauthorized', 'The account is deleted');
  return profile;
}
