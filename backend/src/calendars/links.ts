import type { CalendarLink } from '@pora/core/api';
import { toIsoInterval, type Interval } from '@pora/core/time';
import { and, eq, or } from 'drizzle-orm';
import { getTimestamp, type AppContext, type UserContext } from '../context.ts';
import { insertRows } from '../db/record-set.ts';
import { busyIntervals, calendarLinks } from './tables.ts';

const { id, ownerId, source, status, lastSyncAt, errorMessage } = calendarLinks;

/** Selects a link in its wire shape, without the session or the token. */
export const linkFields = { id, ownerId, source, status, lastSyncAt, errorMessage };

export function matchLinks(userId: string, linkSource: CalendarLink['source']) {
  return and(eq(ownerId, userId), eq(source, linkSource));
}

export function listCalendarLinks({ db, user, sessionId }: UserContext): Promise<CalendarLink[]> {
  return db
    .select(linkFields)
    .from(calendarLinks)
    .where(or(matchLinks(user.id, 'google'), eq(calendarLinks.sessionId, sessionId)))
    .orderBy(source);
}

/** Records a successful sync. `intervals` must be disjoint. */
export async function replaceBusyIntervals(
  tx: AppContext,
  linkId: string,
  intervals: Interval[],
): Promise<void> {
  await tx.db
    .update(calendarLinks)
    .set({ status: 'active', errorMessage: null, lastSyncAt: getTimestamp(tx) })
    .where(eq(id, linkId));
  await tx.db.delete(busyIntervals).where(eq(busyIntervals.linkId, linkId));
  await insertRows(
    tx.db,
    busyIntervals,
    intervals.map((interval) => ({ linkId, ...toIsoInterval(interval) })),
  );
}
