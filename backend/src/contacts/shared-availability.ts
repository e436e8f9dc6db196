import { getWeekInterval, projectSchedule, type MarkedWeek } from '@pora/core/availability';
import { AVAILABILITY_REQUEST_INTERVAL_MS } from '@pora/core/notices';
import { toEffectiveSchedule } from '@pora/core/scheduling';
import type { IsoDate } from '@pora/core/time';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { getTimestamp, type UserContext } from '../context.ts';
import { getOnlyRow, runTransaction } from '../db/database.ts';
import { writePersonalNotices } from '../notifications/outbox.ts';
import { notices } from '../notifications/tables.ts';
import { lockProfiles } from '../profiles/profiles.ts';
import { loadCalendars } from '../timelines/load-calendars.ts';
import { assertContacts } from './connections.ts';

export async function getContactWeek(
  context: UserContext,
  contactId: string,
  weekStart: IsoDate,
): Promise<MarkedWeek> {
  await assertContacts(context, [contactId]);
  const viewerWeek = { weekStart, timeZone: context.user.timeZone };
  const calendar = getOnlyRow(
    await loadCalendars(context, [contactId], getWeekInterval(viewerWeek)),
  );
  return projectSchedule(toEffectiveSchedule(calendar), viewerWeek);
}

/** Returns the IDs that were notified; contacts asked within the last day are skipped. */
export function requestAvailability(context: UserContext, contactIds: string[]): Promise<string[]> {
  return runTransaction(context, async (tx) => {
    await lockProfiles(tx, contactIds);
    await assertContacts(tx, contactIds);
    const recentRequests = await tx.db
      .select({ recipientId: notices.recipientId })
      .from(notices)
      .where(
        and(
          inArray(notices.recipientId, contactIds),
          gt(notices.createdAt, getTimestamp(tx, -AVAILABILITY_REQUEST_INTERVAL_MS)),
          eq(notices.kind, 'availabilityRequest'),
          eq(notices.subjectId, tx.user.id),
        ),
      );
    const dueIds = contactIds.filter(
      (id) => !recentRequests.some(({ recipientId }) => recipientId === id),
    );
    await writePersonalNotices(tx, 'availabilityRequest', dueIds);
    return dueIds;
  });
}
