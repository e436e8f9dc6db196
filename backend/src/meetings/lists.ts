import {
  createPage,
  LIMITS,
  type Meeting,
  type MeetingListQuery,
  type MeetingView,
  type Page,
} from '@pora/core/api';
import { MINUTE_MS, toIsoInstant, type Instant } from '@pora/core/time';
import { and, eq, exists, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { UserContext } from '../context.ts';
import { createKeyset } from '../db/columns.ts';
import type { Database } from '../db/database.ts';
import { meetingFields } from './store.ts';
import { meetingParticipants as participation, meetings } from './tables.ts';

// The conditions below apply to a join of `meetings` with the viewer's `meeting_participants` row.

export function matchEndingAfter(instant: Instant): SQL {
  // Implied by the second condition, but it bounds the index scan.
  const earliestStart = toIsoInstant(instant - LIMITS.meetingDurationMin * MINUTE_MS);
  return sql`(${participation.startAt} > ${earliestStart}
    and ${meetings.startAt} + ${meetings.durationMin} * interval '1 minute' > ${toIsoInstant(instant)})`;
}

export function matchAwaitingResponse(now: string | SQLWrapper): SQL {
  return sql`(${meetings.status} = 'pending' and ${participation.response} = 'pending'
    and ${participation.startAt} > ${now})`;
}

/** The SQL form of `getMeetingView`. The contract suite runs against both. */
function matchView(view: MeetingView, now: Instant): SQL | undefined {
  const isActive = sql`(${matchEndingAfter(now)}
    and ${meetings.status} <> 'cancelled' and ${meetings.replacedById} is null)`;
  const isAwaitingMe = matchAwaitingResponse(toIsoInstant(now));
  switch (view) {
    case 'history':
      return not(isActive);
    case 'awaitingMe':
      return isAwaitingMe;
    case 'awaitingOthers':
      return and(isActive, eq(meetings.status, 'pending'), not(isAwaitingMe));
    case 'declined':
    case 'confirmed':
      return and(isActive, eq(meetings.status, view));
  }
}

function matchParticipant(db: Database, userId: string): SQL {
  const other = alias(participation, 'other');
  return exists(
    db
      .select()
      .from(other)
      .where(and(eq(other.meetingId, meetings.id), eq(other.userId, userId))),
  );
}

export async function listMeetings(
  { db, user, clock }: UserContext,
  { view, contactId, cursor, limit }: MeetingListQuery,
): Promise<Page<Meeting>> {
  const direction = view === 'history' ? 'desc' : 'asc';
  const keyset = createKeyset([participation.startAt, participation.meetingId], direction, cursor);
  const rows = await db
    .select(meetingFields)
    .from(participation)
    .innerJoin(meetings, eq(meetings.id, participation.meetingId))
    .where(
      and(
        eq(participation.userId, user.id),
        matchView(view, clock.now()),
        contactId ? matchParticipant(db, contactId) : undefined,
        keyset.filter,
      ),
    )
    .orderBy(...keyset.order)
    .limit(limit + 1);
  return createPage(rows, limit, ({ startAt, createdAt, id }) => [startAt ?? createdAt, id]);
}
