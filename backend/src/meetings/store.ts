import { requireFound, type Meeting, type Participant } from '@pora/core/api';
import { listParticipantIds, type Transition } from '@pora/core/meetings';
import { toIsoInstant } from '@pora/core/time';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { UserContext } from '../context.ts';
import { defineStatement, type Database } from '../db/database.ts';
import { publishChange } from '../live/broadcast.ts';
import { writeNotices } from '../notifications/outbox.ts';
import { isActiveProfile, profiles } from '../profiles/tables.ts';
import { meetingParticipants, meetings, type DraftState } from './tables.ts';

export interface StoredMeeting {
  meeting: Meeting;
  draft: DraftState | null;
}

function normalizeInstants(participants: Participant[]): Participant[] {
  return participants.map((participant) => ({
    ...participant,
    respondedAt: participant.respondedAt && toIsoInstant(Date.parse(participant.respondedAt)),
  }));
}

const participantsQuery = sql`array_to_json(array(
  select json_build_object(
    'userId', p.user_id,
    'displayName', (select display_name from profiles where id = p.user_id and deletion_requested_at is null),
    'response', p.response,
    'respondedAt', p.responded_at
  )
  from meeting_participants p
  where p.meeting_id = meetings.id
  order by p.sort_index
))`.mapWith(normalizeInstants);

const { draft: draftColumn, ...publicColumns } = getTableColumns(meetings);

/** Selects a proposed meeting in its wire shape. */
export const meetingFields = { ...publicColumns, participants: participantsQuery };

const getMeetingStatement = defineStatement((db) =>
  db
    .select({ meeting: meetingFields, draft: draftColumn })
    .from(meetings)
    .where(eq(meetings.id, sql.placeholder('meetingId')))
    .prepare('select_meeting'),
);

async function listDraftParticipants(
  db: Database,
  { personIds }: DraftState,
): Promise<Participant[]> {
  const people = await db
    .select({ userId: profiles.id, displayName: profiles.displayName })
    .from(profiles)
    .where(and(inArray(profiles.id, personIds), isActiveProfile));
  return personIds.map((userId) => ({
    userId,
    displayName: people.find((person) => person.userId === userId)?.displayName ?? null,
    response: 'pending',
    respondedAt: null,
  }));
}

/** Throws `not_found` unless the caller takes part. A draft is visible to its organizer only. */
export async function loadMeeting(
  { db, user }: UserContext,
  meetingId: string,
): Promise<StoredMeeting> {
  const rows = await getMeetingStatement(db).execute({ meetingId });
  const visibleRow = rows.find(({ meeting }) =>
    [meeting.organizerId, ...listParticipantIds(meeting)].includes(user.id),
  );
  const { meeting, draft } = requireFound(visibleRow, 'Meeting');
  const participants = draft ? await listDraftParticipants(db, draft) : meeting.participants;
  return { meeting: { ...meeting, participants }, draft };
}

/** Writes a transition's state and notices. The caller must hold the meeting's locks. */
export async function saveTransition(
  tx: UserContext,
  { meeting, notices }: Transition,
): Promise<void> {
  const { id: meetingId, status, startAt, replacedById, remindedAt } = meeting;
  if (startAt === null) throw new Error(`Transition of meeting ${meetingId} has no startAt`);

  await tx.db
    .update(meetings)
    .set({ status, startAt, replacedById, remindedAt, draft: null })
    .where(eq(meetings.id, meetingId));
  await tx.db.delete(meetingParticipants).where(eq(meetingParticipants.meetingId, meetingId));
  await tx.db.insert(meetingParticipants).values(
    meeting.participants.map((participant, sortIndex) => ({
      ...participant,
      meetingId,
      startAt,
      sortIndex,
    })),
  );
  await writeNotices(tx, notices);
  await publishChange(tx, listParticipantIds(meeting), ['meetings']);
}
