import { CALENDAR_LINK_STATUSES, CALENDAR_SOURCES } from '@pora/core/api';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { sessions } from '../auth/tables.ts';
import { checkOneOf, instant } from '../db/columns.ts';
import { createProfileReference } from '../profiles/tables.ts';

export const calendarLinks = pgTable(
  'calendar_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: createProfileReference(),
    source: text({ enum: CALENDAR_SOURCES }).notNull(),
    status: text({ enum: CALENDAR_LINK_STATUSES }).notNull().default('active'),
    sessionId: uuid()
      .unique('calendar_links_session_key')
      .references(() => sessions.id, { onDelete: 'cascade' }),
    encryptedRefreshToken: text(),
    lastSyncAt: instant(),
    errorMessage: text(),
  },
  (table) => [
    index('calendar_links_owner_index').on(table.ownerId),
    uniqueIndex('calendar_links_google_key')
      .on(table.ownerId)
      .where(sql`${table.source} = 'google'`),
    checkOneOf('calendar_links_status_check', table.status, CALENDAR_LINK_STATUSES),
    check(
      'calendar_links_source_check',
      sql`(${table.source} = 'device' and ${table.sessionId} is not null) or (${table.source} = 'google' and ${table.encryptedRefreshToken} is not null)`,
    ),
  ],
);

function createLinkReference() {
  return uuid()
    .notNull()
    .references(() => calendarLinks.id, { onDelete: 'cascade' });
}

/** Merged, untitled busy time from either source. Scheduling reads only this table. */
export const busyIntervals = pgTable(
  'busy_intervals',
  { linkId: createLinkReference(), startAt: instant().notNull(), endAt: instant().notNull() },
  (table) => [
    primaryKey({ name: 'busy_intervals_key', columns: [table.linkId, table.endAt] }),
    check('busy_intervals_order_check', sql`${table.startAt} < ${table.endAt}`),
  ],
);

export const googleEvents = pgTable(
  'google_events',
  {
    linkId: createLinkReference(),
    id: text().notNull(),
    title: text().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    allDay: boolean().notNull(),
    startDate: date(),
    endDate: date(),
    busy: boolean().notNull(),
  },
  (table) => [primaryKey({ name: 'google_events_key', columns: [table.linkId, table.id] })],
);
