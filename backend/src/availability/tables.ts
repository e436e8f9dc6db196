import { sql } from 'drizzle-orm';
import { check, date, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.ts';
import { createProfileReference } from '../profiles/tables.ts';

export const availabilityWeeks = pgTable(
  'availability_weeks',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: createProfileReference(),
    weekStart: date().notNull(),
    timeZone: text().notNull(),
    slots: text().notNull(),
    version: integer().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    unique('availability_weeks_owner_week_key').on(table.ownerId, table.weekStart),
    check('availability_weeks_monday_check', sql`extract(isodow from ${table.weekStart}) = 1`),
    check('availability_weeks_version_check', sql`${table.version} > 0`),
    check(
      'availability_weeks_slots_check',
      sql`octet_length(${table.slots}) = 672 and ${table.slots} !~ '[^POU]'`,
    ),
  ],
);
