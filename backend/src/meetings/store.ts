import { requireResource, type Meeting, type Participant } from '@pora/core/api';
import { listParticipantIds, type Transition } from '@pora/core/meetings';
import { toIsoInstant } from '@pora/core/time';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { UserContext } from '../context.ts';
import { defineStatement, type Database } from '../db/database.ts';
import { insertRows, toRecordSet } from '../db/record-set.ts';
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
  const { meeting, draft } = requireResource(visibleRow, 'Meeting');
  const participants = draft ? await listDraftParticipants(db, draft) : meeting.participants;
  return { meeting: { ...meeting, participants }, draft };
}

function listParticipantRows({ id: meetingId, startAt, participants }: Meeting) {
  if (startAt === null) throw new Error(`Transition of meeting ${meetingId} has no startAt`);
  return participants.map((participant, sortIndex) => ({
    ...participant,
    meetingId,
    startAt,
    sortIndex,
  }));
}

/** Writes the transitions' states and notices. The caller must hold the meetings' locks. */
export async function saveTransitions(tx: UserContext, transitions: Transition[]): Promise<void> {
  const updated = transitions.map(({ meeting }) => meeting);
  await tx.db.execute(sql`
    with changed as (
      update meetings
      set status = next.status, start_at = next.start_at, replaced_by_id = next.replaced_by_id,
        reminded_at = next.reminded_at, draft = null
      from ${toRecordSet(meetings, updated)} as next
      where meetings.id = next.id
      returning meetings.id
    )
    delete from meeting_participants where meeting_id = any(array(select id from changed))`);
  await insertRows(tx.db, meetingParticipants, updated.flatMap(listParticipantRows));
  await writeNotices(
    tx,
    transitions.flatMap(({ notices }) => notices),
  );
  await publishChange(tx, updated.flatMap(listParticipantIds), ['meetings']);
}
