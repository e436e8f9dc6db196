import { DEVICE_PLATFORMS, NOTICE_KINDS } from '@pora/core/api';
import { isNull, sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../auth/tables.ts';
import { checkOneOf, instant } from '../db/columns.ts';
import { meetings } from '../meetings/tables.ts';
import { createProfileReference, createUserReference } from '../profiles/tables.ts';

/** Holds references only. Names and titles are joined on read, so an erasure leaves no copy. */
export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    recipientId: createProfileReference(),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    subjectId: createUserReference(),
    meetingId: uuid().references(() => meetings.id, { onDelete: 'cascade' }),
    causeId: uuid(),
    createdAt: instant().notNull(),
    readAt: instant(),
    attemptCount: integer().notNull().default(0),
    lastAttemptAt: instant().notNull(),
    pushedSessionIds: uuid().array().notNull().default([]),
    deliveredAt: instant(),
  },
  (table) => [
    index('notices_recipient_index').on(table.recipientId, table.createdAt, table.id),
    index('notices_meeting_index').on(table.meetingId, table.subjectId),
    index('notices_unread_index').on(table.recipientId).where(isNull(table.readAt)),
    index('notices_undelivered_index').on(table.lastAttemptAt).where(isNull(table.deliveredAt)),
    uniqueIndex('notices_clash_key')
      .on(table.meetingId, table.subjectId, table.causeId)
      .where(sql`${table.kind} = 'clash'`),
    checkOneOf('notices_kind_check', table.kind, NOTICE_KINDS),
  ],
);

export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .unique('device_tokens_session_key')
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: createProfileReference(),
    platform: text({ enum: DEVICE_PLATFORMS }).notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index('device_tokens_user_index').on(table.userId),
    checkOneOf('device_tokens_platform_check', table.platform, DEVICE_PLATFORMS),
  ],
);
