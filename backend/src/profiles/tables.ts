import { themeSchema, type Profile } from '@pora/core/api';
import { LOCALES } from '@pora/core/time';
import { isNotNull, isNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { checkOneOf, instant } from '../db/columns.ts';

/** A bare ID that outlives its profile, so that other people's history survives an erasure. */
export const users = pgTable('users', { id: uuid().primaryKey() });

export const profiles = pgTable(
  'profiles',
  {
    id: uuid()
      .primaryKey()
      .references(() => users.id),
    authUserId: text().notNull(),
    email: text().notNull(),
    displayName: text().notNull(),
    hasCustomName: boolean().notNull(),
    timeZone: text().notNull(),
    locale: text({ enum: LOCALES }).notNull(),
    theme: text().$type<Profile['theme']>().notNull(),
    workStart: smallint().notNull(),
    workEnd: smallint().notNull(),
    blockFromBusy: boolean().notNull(),
    notifyProposals: boolean().notNull(),
    notifyOutcomes: boolean().notNull(),
    notifyInvitations: boolean().notNull(),
    notifyReminders: boolean().notNull(),
    createdAt: instant().notNull(),
    deletionRequestedAt: instant(),
  },
  (table) => [
    uniqueIndex('profiles_email_key').on(table.email).where(isNull(table.deletionRequestedAt)),
    index('profiles_closed_index').on(table.id).where(isNotNull(table.deletionRequestedAt)),
    check('profiles_email_check', sql`${table.email} = lower(${table.email})`),
    check(
      'profiles_work_window_check',
      sql`0 <= ${table.workStart} and ${table.workStart} < ${table.workEnd} and ${table.workEnd} <= 1440`,
    ),
    checkOneOf('profiles_locale_check', table.locale, LOCALES),
    checkOneOf('profiles_theme_check', table.theme, themeSchema.options),
  ],
);

export const isActiveProfile = isNull(profiles.deletionRequestedAt);

/** A foreign key whose row is erased with the profile. */
export function createProfileReference() {
  return uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });
}

/** A foreign key whose row remains, anonymous, after the profile is erased. */
export function createUserReference() {
  return uuid()
    .notNull()
    .references(() => users.id);
}
