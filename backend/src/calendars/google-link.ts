import {
  hasErrorCode,
  requireFound,
  type CalendarLink,
  type ExternalEvent,
  type GoogleGrant,
} from '@pora/core/api';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { AppContext, UserContext } from '../context.ts';
import { getOnlyRow, runTransaction } from '../db/database.ts';
import { requireGoogle } from '../google/google-client.ts';
import { enqueueJobs, type JobPayloads } from '../jobs/queue.ts';
import { publishChange } from '../live/broadcast.ts';
import { decryptSecret, encryptSecret } from '../secrets.ts';
import { syncGoogleLink } from './google-sync.ts';
import { linkFields, matchLinks } from './links.ts';
import { calendarLinks, googleEvents } from './tables.ts';

async function findGoogleLink(
  { db }: AppContext,
  ownerId: string,
): Promise<CalendarLink | undefined> {
  const [link] = await db
    .select(linkFields)
    .from(calendarLinks)
    .where(matchLinks(ownerId, 'google'));
  return link;
}

async function getGoogleLink(context: UserContext): Promise<CalendarLink> {
  return requireFound(await findGoogleLink(context, context.user.id), 'Google calendar link');
}

/** A replaced token is not revoked: that would end the whole grant, the new token included. */
export async function linkGoogleCalendar(
  context: UserContext,
  grant: GoogleGrant,
): Promise<CalendarLink> {
  await context.rateLimiter.consumePoint('calendarSync', context.user.id);
  const refreshToken = await requireGoogle(context).exchangeForRefreshToken(grant);
  const encryptedRefreshToken = encryptSecret(context.appSecret, refreshToken);
  const rows = await context.db
    .insert(calendarLinks)
    .values({ ownerId: context.user.id, source: 'google', encryptedRefreshToken })
    .onConflictDoUpdate({
      target: calendarLinks.ownerId,
      targetWhere: sql`source = 'google'`,
      set: { encryptedRefreshToken, status: 'active', errorMessage: null },
    })
    .returning({ id: calendarLinks.id });
  const link = getOnlyRow(rows);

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
  const [link] = await tx.db
    .delete(calendarLinks)
    .where(matchLinks(tx.user.id, 'google'))
    .returning();
  if (!link?.encryptedRefreshToken) return;
  const { id, ownerId, encryptedRefreshToken } = link;
  await enqueueJobs(tx, 'revokeGoogleAccess', [{ id, ownerId, encryptedRefreshToken }]);
  await publishChange(tx, [ownerId], ['calendars']);
}

export function unlinkGoogleCalendar(context: UserContext): Promise<void> {
  return runTransaction(context, deleteGoogleLink);
}

export async function revokeGoogleAccess(
  context: AppContext,
  { ownerId, encryptedRefreshToken }: JobPayloads['revokeGoogleAccess'],
): Promise<void> {
  const hasReconnected = await findGoogleLink(context, ownerId);
  const refreshToken = decryptSecret(context.appSecret, encryptedRefreshToken);
  if (refreshToken && !hasReconnected) await requireGoogle(context).revokeToken(refreshToken);
}
