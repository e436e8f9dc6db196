import { EVENT_KINDS } from '@pora/core/api';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { checkOneOf, instant } from '../db/columns.ts';
import { createProfileReference } from '../profiles/tables.ts';

export const personalEvents = pgTable(
  'personal_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: createProfileReference(),
    title: text().notNull(),
    kind: text({ enum: EVENT_KINDS }).notNull(),
    startAt: instant().notNull(),
    durationMin: smallint().notNull(),
    reminderMin: smallint(),
    updatedAt: instant().notNull(),
    /** A tombstone, so that a late retry of the create call cannot restore the event. */
    deleted: boolean().notNull().default(false),
  },
  (table) => [
    index('personal_events_owner_start_index').on(table.ownerId, table.startAt, table.id),
    checkOneOf('personal_events_kind_check', table.kind, EVENT_KINDS),
    check(
      'personal_events_title_check',
      sql`${table.deleted} or char_length(${table.title}) between 1 and 120`,
    ),
    check(
      'personal_events_duration_check',
      sql`${table.durationMin} between 15 and 720 and ${table.durationMin} % 15 = 0`,
    ),
  ],
);
