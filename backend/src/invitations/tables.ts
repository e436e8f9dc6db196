import { isNotNull, sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.ts';
import { createProfileReference } from '../profiles/tables.ts';

export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    inviterId: createProfileReference(),
    channel: text({ enum: ['email', 'link'] }).notNull(),
    email: text(),
    token: text().notNull().unique('invitations_token_key'),
    maxUses: integer(),
    uses: integer().notNull().default(0),
    expiresAt: instant().notNull(),
    revokedAt: instant(),
    declinedAt: instant(),
    emailedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('invitations_inviter_index').on(table.inviterId, table.createdAt, table.id),
    index('invitations_email_index').on(table.email).where(isNotNull(table.email)),
    index('invitations_unsent_index')
      .on(table.createdAt)
      .where(sql`${table.email} is not null and ${table.emailedAt} is null`),
    check('invitations_uses_check', sql`${table.uses} >= 0 and ${table.uses} <= ${table.maxUses}`),
    check(
      'invitations_channel_check',
      sql`${table.channel} = case when ${table.email} is null then 'link' else 'email' end`,
    ),
  ],
);

export type InvitationRow = typeof invitations.$inferSelect;
