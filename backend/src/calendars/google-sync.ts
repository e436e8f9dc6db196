import { hasErrorCode } from '@pora/core/api';
import { getSyncWindow, listBusyIntervals, type ImportedEvent } from '@pora/core/calendar';
import { MINUTE_MS, type Interval } from '@pora/core/time';
import { and, eq, isNull, lt, or } from 'drizzle-orm';
import { getTimestamp, type AppContext } from '../context.ts';
import { runTransaction } from '../db/database.ts';
import { insertRows } from '../db/record-set.ts';
import { requireGoogle } from '../google/google-client.ts';
import { enqueueJobs } from '../jobs/queue.ts';
import { publishChange } from '../live/broadcast.ts';
import { decryptSecret } from '../secrets.ts';
import { replaceBusyIntervals } from './links.ts';
import { calendarLinks, googleEvents } from './tables.ts';

const STALE_AFTER_MS = 15 * MINUTE_MS;
// Higher numbers run later, which keeps notices ahead of a backlog of syncs.
const BACKGROUND_PRIORITY = 10;

/** Resolves to null if the refresh token can never work again. */
async function fetchEvents(
  context: AppContext,
  encryptedToken: string,
  window: Interval,
): Promise<ImportedEvent[] | null> {
  const refreshToken = decryptSecret(context.appSecret, encryptedToken);
  if (refreshToken === null) return null;
  try {
    return await requireGoogle(context).listEvents(refreshToken, window);
  } catch (error) {
    if (hasErrorCode(error, 'google_refused')) return null;
    throw error;
  }
}

async function replaceEvents(
  { db }: AppContext,
  linkId: string,
  events: ImportedEvent[],
): Promise<void> {
  await db.delete(googleEvents).where(eq(googleEvents.linkId, linkId));
  await insertRows(
    db,
    googleEvents,
    events.map((event) => ({ ...event, linkId })),
  );
}

/** Any failure leaves the events of the last successful sync in place. */
export async function syncGoogleLink(context: AppContext, linkId: string): Promise<void> {
  const [link] = await context.db.select().from(calendarLinks).where(eq(calendarLinks.id, linkId));
  if (!link?.encryptedRefreshToken) return;
  const window = getSyncWindow(context.clock.now());
  const events = await fetchEvents(context, link.encryptedRefreshToken, window);

  // The user may have disconnected or reconnected while Google was being read.
  const isSameGrant = and(
    eq(calendarLinks.id, linkId),
    eq(calendarLinks.encryptedRefreshToken, link.encryptedRefreshToken),
  );
  await runTransaction(context, async (tx) => {
    const [current] = await tx.db
      .select()
      .from(calendarLinks)
      .where(isSameGrant)
      .for('no key update');
    if (!current) return;
    if (events) {
      await replaceEvents(tx, linkId, events);
      await replaceBusyIntervals(tx, linkId, listBusyIntervals(events, window));
    } else {
      await tx.db
        .update(calendarLinks)
        .set({ status: 'error', errorMessage: 'Reconnect Google' })
        .where(isSameGrant);
    }
    await publishChange(tx, [link.ownerId], ['calendars']);
  });
}

/** Keeps busy time current for people who have not opened the app. */
export async function enqueueStaleGoogleSyncs(context: AppContext): Promise<void> {
  if (!context.google) return;
  const { id, source, status, lastSyncAt } = calendarLinks;
  const isStale = or(isNull(lastSyncAt), lt(lastSyncAt, getTimestamp(context, -STALE_AFTER_MS)));
  const staleLinks = await context.db
    .select({ id })
    .from(calendarLinks)
    .where(and(eq(source, 'google'), eq(status, 'active'), isStale));
  await enqueueJobs(context, 'syncGoogleLink', staleLinks, BACKGROUND_PRIORITY);
}
