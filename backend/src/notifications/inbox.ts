import {
  createPage,
  type Notice,
  type Page,
  type PageQuery,
  type ParsedRequest,
} from '@pora/core/api';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { getTimestamp, type UserContext } from '../context.ts';
import { createKeyset } from '../db/columns.ts';
import type { Database } from '../db/database.ts';
import { publishChange } from '../live/broadcast.ts';
import { meetings } from '../meetings/tables.ts';
import { isActiveProfile, profiles } from '../profiles/tables.ts';
import { notices } from './tables.ts';

export function selectNotices(db: Database) {
  const notice = {
    id: notices.id,
    kind: notices.kind,
    subjectId: notices.subjectId,
    subjectName: profiles.displayName,
    meetingId: notices.meetingId,
    meetingTitle: meetings.title,
    meetingStartAt: meetings.startAt,
    createdAt: notices.createdAt,
    readAt: notices.readAt,
  };
  return db
    .select({ notice, recipientId: notices.recipientId, meetingStatus: meetings.status })
    .from(notices)
    .leftJoin(profiles, and(eq(profiles.id, notices.subjectId), isActiveProfile))
    .leftJoin(meetings, eq(meetings.id, notices.meetingId));
}

export async function listNotices(
  { db, user }: UserContext,
  page: PageQuery,
): Promise<Page<Notice>> {
  const keyset = createKeyset([notices.createdAt, notices.id], 'desc', page.cursor);
  const rows = await selectNotices(db)
    .where(and(eq(notices.recipientId, user.id), keyset.filter))
    .orderBy(...keyset.order)
    .limit(page.limit + 1);
  return createPage(
    rows.map(({ notice }) => notice),
    page.limit,
    ({ createdAt, id }) => [createdAt, id],
  );
}

export async function markNoticesRead(
  context: UserContext,
  { ids, meetingId }: ParsedRequest<'markNoticesRead'>['body'],
): Promise<void> {
  const { rowCount } = await context.db
    .update(notices)
    .set({ readAt: getTimestamp(context) })
    .where(
      and(
        eq(notices.recipientId, context.user.id),
        isNull(notices.readAt),
        ids && inArray(notices.id, ids),
        meetingId ? eq(notices.meetingId, meetingId) : undefined,
      ),
    );
  if (rowCount) await publishChange(context, [context.user.id], ['notices']);
}
