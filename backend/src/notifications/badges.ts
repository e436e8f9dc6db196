import type { Badges, Profile } from '@pora/core/api';
import { and, count, eq, isNull, sql } from 'drizzle-orm';
import { getTimestamp, type AppContext } from '../context.ts';
import { defineStatement, getOnlyRow } from '../db/database.ts';
import { matchReceivedInvitation } from '../invitations/received.ts';
import { invitations } from '../invitations/tables.ts';
import { matchAwaitingResponse } from '../meetings/lists.ts';
import { meetingParticipants, meetings } from '../meetings/tables.ts';
import { notices } from './tables.ts';

const getBadgesStatement = defineStatement((db) => {
  const userId = sql.placeholder('userId');
  const email = sql.placeholder('email');
  const now = sql.placeholder('now');
  const awaitingResponses = db
    .select({ count: count() })
    .from(meetingParticipants)
    .innerJoin(meetings, eq(meetings.id, meetingParticipants.meetingId))
    .where(and(eq(meetingParticipants.userId, userId), matchAwaitingResponse(now)));
  const pendingInvitations = db
    .select({ count: count() })
    .from(invitations)
    .where(matchReceivedInvitation(db, { userId, email, now }));
  return db
    .select({
      unreadNoticeCount: count(),
      awaitingResponseCount: sql`${awaitingResponses}`.mapWith(Number),
      pendingInvitationCount: sql`${pendingInvitations}`.mapWith(Number),
    })
    .from(notices)
    .where(and(eq(notices.recipientId, userId), isNull(notices.readAt)))
    .prepare('count_badges');
});

export async function countBadges(context: AppContext, { id, email }: Profile): Promise<Badges> {
  const operands = { userId: id, email, now: getTimestamp(context) };
  return getOnlyRow(await getBadgesStatement(context.db).execute(operands));
}
