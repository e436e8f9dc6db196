import { index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.ts';
import { createProfileReference } from '../profiles/tables.ts';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createProfileReference(),
    tokenHash: text().notNull().unique('sessions_token_hash_key'),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const emailCodes = pgTable('email_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: smallint().notNull(),
  expiresAt: instant().notNull(),
});

export const googleIdentities = pgTable(
  'google_identities',
  { subject: text().primaryKey(), userId: createProfileReference() },
  (table) => [index('google_identities_user_index').on(table.userId)],
);
