import { ApiError, LIMITS } from '@pora/core/api';
import type { MarkedWeek } from '@pora/core/availability';
import type { Commitment, PersonCalendar } from '@pora/core/scheduling';
import { DAY_MS, MINUTE_MS, toIsoInstant, toUtcDate, type Interval } from '@pora/core/time';
import { and, sql } from 'drizzle-orm';
import { defineStatement, type DatabaseContext } from '../db/database.ts';
import { isActiveProfile, profiles } from '../profiles/tables.ts';

const windowEnd = sql.placeholder('windowEnd');

const weeksQuery = sql<MarkedWeek[]>`array_to_json(array(
  select json_build_object('weekStart', week_start, 'timeZone', w.time_zone, 'slots', slots)
  from availability_weeks w
  where owner_id = profiles.id
    and week_start between ${sql.placeholder('firstWeekStart')} and ${sql.placeholder('lastWeekStart')}
))`;

// Each entry is [start in epoch milliseconds, duration in milliseconds].
const busyQuery = sql<[number, number][]>`array_to_json(array(
  select array[(date_part('epoch', start_at) * 1000)::bigint, duration_min * 60000]
  from personal_events
  where owner_id = profiles.id and not deleted and kind <> 'reminder'
    and start_at > ${sql.placeholder('earliestEventStart')} and start_at < ${windowEnd}
  union all
  select array[date_part('epoch', start_at) * 1000, date_part('epoch', end_at - start_at) * 1000]::bigint[]
  from calendar_links l join busy_intervals on link_id = l.id
  where profiles.block_from_busy and owner_id = profiles.id
    and end_at > ${sql.placeholder('windowStart')} and start_at < ${windowEnd}
))`;

const commitmentsQuery = sql<Commitment[]>`array_to_json(array(
  select json_build_object(
    'meetingId', m.id,
    'organizerId', m.organizer_id,
    'start', date_part('epoch', m.start_at) * 1000,
    'end', date_part('epoch', m.start_at) * 1000 + m.duration_min * 60000,
    'isMeetingConfirmed', m.status = 'confirmed',
    'hasPersonConfirmed', p.response = 'confirmed'
  )
  from meeting_participants p join meetings m on m.id = p.meeting_id
  where p.user_id = profiles.id and m.status in ('pending', 'confirmed')
    and p.start_at > ${sql.placeholder('earliestMeetingStart')} and p.start_at < ${windowEnd}
))`;

const getCalendarsStatement = defineStatement((db) =>
  db
    .select({
      id: profiles.id,
      displayName: profiles.displayName,
      timeZone: profiles.timeZone,
      weeks: weeksQuery,
      busy: busyQuery,
      commitments: commitmentsQuery,
    })
    .from(profiles)
    .where(and(sql`${profiles.id} = any(${sql.placeholder('personIds')})`, isActiveProfile))
    .prepare('load_calendars'),
);

/**
 * The one source of weeks and busy time for searches, clashes and contacts' grids. It runs a single
 * query and returns calendars in the order of `personIds`; entries may extend beyond `window`.
 */
export async function loadCalendars(
  { db }: DatabaseContext,
  personIds: string[],
  window: Interval,
): Promise<PersonCalendar[]> {
  const rows = await getCalendarsStatement(db).execute({
    personIds,
    windowStart: toIsoInstant(window.start),
    windowEnd: toIsoInstant(window.end),
    // A week lasts 7 days, and its zone is less than 1 day from UTC.
    firstWeekStart: toUtcDate(window.start - 7 * DAY_MS),
    lastWeekStart: toUtcDate(window.end + DAY_MS),
    earliestEventStart: toIsoInstant(window.start - LIMITS.eventDurationMin * MINUTE_MS),
    earliestMeetingStart: toIsoInstant(window.start - LIMITS.meetingDurationMin * MINUTE_MS),
  });
  return personIds.map((personId) => {
    const row = rows.find(({ id }) => id === personId);
    if (!row) throw new ApiError('not_a_contact', `Profile ${personId} is deleted`);
    return {
      ...row,
      busy: row.busy.map(([start, durationMs]) => ({ start, end: start + durationMs })),
    };
  });
}
