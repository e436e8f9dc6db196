import { LIMITS, type Agenda } from '@pora/core/api';
import {
  createInterval,
  hasOverlap,
  MINUTE_MS,
  toIsoInstant,
  type Interval,
} from '@pora/core/time';
import { and, between, eq, inArray, lt } from 'drizzle-orm';
import type { UserContext } from '../context.ts';
import { matchOwnEvents } from '../events/events.ts';
import { personalEvents } from '../events/tables.ts';
import { matchEndingAfter } from '../meetings/lists.ts';
import { meetingParticipants, meetings } from '../meetings/tables.ts';

function listMeetingsIn({ db, user }: UserContext, window: Interval): Promise<Agenda['meetings']> {
  const { id, title, durationMin, status } = meetings;
  const { startAt, userId, meetingId } = meetingParticipants;
  return db
    .select({ id, title, durationMin, status, startAt })
    .from(meetingParticipants)
    .innerJoin(meetings, eq(id, meetingId))
    .where(
      and(
        eq(userId, user.id),
        inArray(status, ['pending', 'confirmed']),
        matchEndingAfter(window.start),
        lt(startAt, toIsoInstant(window.end)),
      ),
    )
    .orderBy(startAt);
}

async function listEventsIn(context: UserContext, window: Interval): Promise<Agenda['events']> {
  const earliestStart = toIsoInstant(window.start - LIMITS.eventDurationMin * MINUTE_MS);
  const events = await context.db
    .select()
    .from(personalEvents)
    .where(
      and(
        matchOwnEvents(context),
        between(personalEvents.startAt, earliestStart, toIsoInstant(window.end)),
      ),
    )
    .orderBy(personalEvents.startAt);
  return events.filter(({ startAt, durationMin }) =>
    hasOverlap(createInterval(startAt, durationMin), window),
  );
}

export async function getAgenda(context: UserContext, window: Interval): Promise<Agenda> {
  const [meetingItems, events] = await Promise.all([
    listMeetingsIn(context, window),
    listEventsIn(context, window),
  ]);
  return { meetings: meetingItems, events };
}
