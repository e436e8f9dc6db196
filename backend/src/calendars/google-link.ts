import {
  hasErrorCode,
  requireResource,
  type CalendarLink,
  type ExternalEvent,
  type GoogleGrant,
} from '@pora/core/api';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { UserContext } from '../context.ts';
import { getOnlyRow, runTransaction } from '../db/database.ts';
import { requireGoogle } from '../google/google-client.ts';
import { enqueueJobs } from '../jobs/queue.ts';
import { publishChange } from '../live/broadcast.ts';
import { lockProfiles } from '../profiles/profiles.ts';
import { encryptSecret } from '../secrets.ts';
import { enqueueRevocation } from './google-revocation.ts';
import { syncGoogleLink } from './google-sync.ts';
import { linkFields, matchLinks } from './links.ts';
import { calendarLinks, googleEvents } from './tables.ts';

async function getGoogleLink({ db, user }: UserContext): Promise<CalendarLink> {
  const [link] = await db
    .select(linkFields)
    .from(calendarLinks)
    .where(matchLinks(user.id, 'google'));
  return requireResource(link, 'Google calendar link');
}

async function storeGrant(tx: UserContext, encryptedRefreshToken: string): Promise<{ id: string }> {
  const { id: ownerId } = await lockProfiles(tx);
  await enqueueRevocation(
    tx,
    await tx.db.select().from(calendarLinks).where(matchLinks(ownerId, 'google')),
  );
  const rows = await tx.db
    .insert(calendarLinks)
    .values({ ownerId, source: 'google', encryptedRefreshToken })
    .onConflictDoUpdate({
      target: calendarLinks.ownerId,
      targetWhere: sql`source = 'google'`,
      set: { encryptedRefreshToken, status: 'active', errorMessage: null },
    })
    .returning({ id: calendarLinks.id });
  return getOnlyRow(rows);
}

export async function linkGoogleCalendar(
  context: UserContext,
  grant: GoogleGrant,
): Promise<CalendarLink> {
  await context.rateLimiter.consumePoint('calendarSync', context.user.id);
  const refreshToken = await requireGoogle(context).exchangeForRefreshToken(grant);
  const encryptedRefreshToken = encryptSecret(context.appSecret, refreshToken);
  const link = await runTransaction(context, (tx) => storeGrant(tx, encryptedRefreshToken));

  try {
    await syncGoogleLink(context, link.id);
  } catch (error) {
    if (!hasErrorCode(error, 'google_unavailable')) throw error;
    await enqueueJobs(context, 'syncGoogleLink', [link]);
  }
  return getGoogleLink(context);
}

export async function refreshGoogleLink(context: UserContext): Promise<CalendarLink> {
  await context.rateLimiter.consumePoint('calendarSync', context.user.id);
  await syncGoogleLink(context, (await getGoogleLink(context)).id);
  return getGoogleLink(context);
}

export function listGoogleEvents({ db, user }: UserContext): Promise<ExternalEvent[]> {
  return db
    .select(getTableColumns(googleEvents))
    .from(calendarLinks)
    .innerJoin(googleEvents, eq(googleEvents.linkId, calendarLinks.id))
    .where(matchLinks(user.id, 'google'))
    .orderBy(googleEvents.startAt);
}

/** Deletes the link with its events, and queues the revocation of its token. */
export async function deleteGoogleLink(tx: UserContext): Promise<void> {
  await enqueueRevocation(
    tx,
    await tx.db.delete(calendarLinks).where(matchLinks(tx.user.id, 'google')).returning(),
  );
  await publishChange(tx, [tx.user.id], ['calendars']);
}

export function unlinkGoogleCalendar(context: UserContext): Promise<void> {
  return runTransaction(context, deleteGoogleLink);
}
