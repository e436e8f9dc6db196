import { MEETING_STATUSES, PARTICIPANT_RESPONSES, type Suggestion } from '@pora/core/api';
import { isNotNull, sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { checkOneOf, instant } from '../db/columns.ts';
import { createUserReference } from '../profiles/tables.ts';

/** Stored on the meeting row so that a search is one write. Cleared by the proposal. */
export interface DraftState {
  personIds: string[];
  suggestions: Pick<Suggestion, 'startAt' | 'score' | 'preferredCount' | 'possibleCount'>[];
}

export const meetings = pgTable(
  'meetings',
  {
    id: uuid().primaryKey(),
    organizerId: createUserReference(),
    title: text(),
    durationMin: smallint().notNull(),
    rangeStart: date().notNull(),
    rangeEnd: date().notNull(),
    dayStartMin: smallint(),
    dayEndMin: smallint(),
    startAt: instant(),
    status: text({ enum: MEETING_STATUSES }).notNull(),
    draft: json().$type<DraftState>(),
    replacesId: uuid().references((): AnyPgColumn => meetings.id),
    replacedById: uuid().references((): AnyPgColumn => meetings.id),
    remindedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('meetings_organizer_index').on(table.organizerId),
    index('meetings_draft_index').on(table.createdAt).where(isNotNull(table.draft)),
    index('meetings_replaces_index').on(table.replacesId).where(isNotNull(table.replacesId)),
    index('meetings_replaced_by_index').on(table.replacedById).where(isNotNull(table.replacedById)),
    checkOneOf('meetings_status_check', table.status, MEETING_STATUSES),
    check('meetings_title_check', sql`char_length(${table.title}) between 1 and 120`),
    check('meetings_range_check', sql`${table.rangeStart} <= ${table.rangeEnd}`),
    check('meetings_start_check', sql`(${table.status} = 'draft') = (${table.startAt} is null)`),
    check('meetings_draft_check', sql`(${table.status} = 'draft') = (${table.draft} is not null)`),
    check(
      'meetings_duration_check',
      sql`${table.durationMin} between 15 and 240 and ${table.durationMin} % 15 = 0`,
    ),
  ],
);

export const meetingParticipants = pgTable(
  'meeting_participants',
  {
    meetingId: uuid()
      .notNull()
      .references(() => meetings.id, { onDelete: 'cascade' }),
    userId: createUserReference(),
    /** A copy of the meeting's immutable start, so that one index serves a person's timeline. */
    startAt: instant().notNull(),
    sortIndex: smallint().notNull(),
    response: text({ enum: PARTICIPANT_RESPONSES }).notNull(),
    respondedAt: instant(),
  },
  (table) => [
    primaryKey({ name: 'meeting_participants_key', columns: [table.meetingId, table.userId] }),
    index('meeting_participants_user_start_index').on(table.userId, table.startAt, table.meetingId),
    checkOneOf('meeting_participants_response_check', table.response, PARTICIPANT_RESPONSES),
  ],
);
