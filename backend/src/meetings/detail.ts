import type { Meeting } from '@pora/core/api';
import {
  attachClashes,
  getMeetingInterval,
  isScheduled,
  listParticipantIds,
} from '@pora/core/meetings';
import type { PersonCalendar } from '@pora/core/scheduling';
import type { UserContext } from '../context.ts';
import { loadCalendars } from '../timelines/load-calendars.ts';
import { loadMeeting } from './store.ts';

/** Empty for a meeting that can no longer clash with anything. */
export async function loadParticipantCalendars(
  context: UserContext,
  meeting: Meeting,
): Promise<PersonCalendar[]> {
  const interval = getMeetingInterval(meeting);
  if (!interval || !isScheduled(meeting, context.clock.now())) return [];
  return loadCalendars(context, listParticipantIds(meeting), interval);
}

export async function loadClashes(context: UserContext, meeting: Meeting): Promise<Meeting> {
  const calendars = await loadParticipantCalendars(context, meeting);
  return attachClashes(meeting, calendars, context.user.id, context.clock.now());
}

export async function getMeeting(context: UserContext, meetingId: string): Promise<Meeting> {
  const { meeting } = await loadMeeting(context, meetingId);
  return loadClashes(context, meeting);
}
