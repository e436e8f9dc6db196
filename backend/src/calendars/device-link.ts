import { ApiError, type CalendarLink } from '@pora/core/api';
import { mergeIntervals, parseInterval, type IsoInterval } from '@pora/core/time';
import { eq, inArray } from 'drizzle-orm';
import { lockSession } from '../auth/sessions.ts';
import type { UserContext } from '../context.ts';
import { getOnlyRow, runTransaction } from '../db/database.ts';
import { linkFields, matchLinks, replaceBusyIntervals } from './links.ts';
import { busyIntervals, calendarLinks } from './tables.ts';

export function linkDeviceCalendar(context: UserContext): Promise<CalendarLink> {
  return runTransaction(context, async (tx) => {
    await lockSession(tx);
    const rows = await tx.db
      .insert(calendarLinks)
      .values({ ownerId: tx.user.id, source: 'device', sessionId: tx.sessionId })
      .onConflictDoUpdate({ target: calendarLinks.sessionId, set: { status: 'active' } })
      .returning(linkFields);
    return getOnlyRow(rows);
  });
}

export async function unlinkDeviceCalendar({ db, sessionId }: UserContext): Promise<void> {
  await db.delete(calendarLinks).where(eq(calendarLinks.sessionId, sessionId));
}

export async function replaceDeviceBusy(
  context: UserContext,
  intervals: IsoInterval[],
): Promise<void> {
  await context.rateLimiter.consumePoint('calendarSync', context.user.id);
  await runTransaction(context, async (tx) => {
    const { blockFromBusy } = await lockSession(tx);
    const [link] = await tx.db
      .select()
      .from(calendarLinks)
      .where(eq(calendarLinks.sessionId, tx.sessionId))
      .for('no key update');
    if (!link || !blockFromBusy) {
      throw new ApiError(
        'invalid_state',
        'Busy intervals require a device link and blockFromBusy=true',
      );
    }
    await replaceBusyIntervals(tx, link.id, mergeIntervals(intervals.map(parseInterval)));
  });
}

export async function deleteAllDeviceBusy({ db, user }: UserContext): Promise<void> {
  const linkIds = db
    .select({ id: calendarLinks.id })
    .from(calendarLinks)
    .where(matchLinks(user.id, 'device'));
  await db.delete(busyIntervals).where(inArray(busyIntervals.linkId, linkIds));
}
