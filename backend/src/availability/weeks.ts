import { ApiError } from '@pora/core/api';
import { createEmptyWeek, hasSameContent, type VersionedWeek } from '@pora/core/availability';
import type { IsoDate } from '@pora/core/time';
import { and, eq, sql } from 'drizzle-orm';
import { getTimestamp, type UserContext } from '../context.ts';
import { defineStatement } from '../db/database.ts';
import { availabilityWeeks as weeks } from './tables.ts';

const isRequestedWeek = and(
  eq(weeks.ownerId, sql.placeholder('ownerId')),
  eq(weeks.weekStart, sql.placeholder('weekStart')),
);

const getSelectStatement = defineStatement((db) =>
  db
    .select({
      weekStart: weeks.weekStart,
      timeZone: weeks.timeZone,
      slots: weeks.slots,
      version: weeks.version,
    })
    .from(weeks)
    .where(isRequestedWeek)
    .prepare('select_week'),
);

const getUpdateStatement = defineStatement((db) =>
  db
    .update(weeks)
    .set({
      slots: sql`${sql.placeholder('slots')}`,
      timeZone: sql`${sql.placeholder('timeZone')}`,
      updatedAt: sql`${sql.placeholder('updatedAt')}`,
      version: sql`${weeks.version} + 1`,
    })
    .where(and(isRequestedWeek, eq(weeks.version, sql.placeholder('version'))))
    .prepare('update_week'),
);

export async function getWeek(
  { db, user }: UserContext,
  weekStart: IsoDate,
): Promise<VersionedWeek> {
  const [week] = await getSelectStatement(db).execute({ ownerId: user.id, weekStart });
  return week ?? createEmptyWeek({ weekStart, timeZone: user.timeZone });
}

/** A compare-and-swap on `week.version`. Returns false if that version is not the stored one. */
async function writeIfCurrent(context: UserContext, week: VersionedWeek): Promise<boolean> {
  const row = { ...week, ownerId: context.user.id, updatedAt: getTimestamp(context) };
  const { rowCount } =
    week.version === 0
      ? await context.db
          .insert(weeks)
          .values({ ...row, version: 1 })
          .onConflictDoNothing()
      : await getUpdateStatement(context.db).execute(row);
  return rowCount === 1;
}

export async function saveWeek(context: UserContext, week: VersionedWeek): Promise<VersionedWeek> {
  if (await writeIfCurrent(context, week)) {
    context.availabilityChanges.addUser(context.user.id);
    return { ...week, version: week.version + 1 };
  }
  const current = await getWeek(context, week.weekStart);
  if (hasSameContent(current, week)) return current;
  const message = `version is ${week.version}, but the stored version is ${current.version}`;
  throw new ApiError('version_conflict', message, { week: current });
}
