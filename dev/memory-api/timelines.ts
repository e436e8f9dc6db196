import { ApiError, requireResource, type Meeting } from '@pora/core/api';
import { getResponse } from '@pora/core/meetings';
import type { PersonCalendar } from '@pora/core/scheduling';
import { createInterval, parseInterval } from '@pora/core/time';
import { listSessions, type MemoryUser, type State } from './state.ts';

type ProposedMeeting = Meeting & { startAt: string };

export function assertContacts(user: MemoryUser, personIds: string[]): void {
  const unknownId = personIds.find((id) => user.connections.get(id)?.removedAt !== null);
  if (unknownId) throw new ApiError('not_a_contact', `${unknownId} is not a contact`);
}

export function listProposedMeetings(state: State, userId: string): ProposedMeeting[] {
  return [...state.meetings.values()]
    .filter((meeting): meeting is ProposedMeeting => meeting.startAt !== null)
    .filter((meeting) => getResponse(meeting, userId));
}

export function listScheduledMeetings(state: State, userId: string): ProposedMeeting[] {
  return listProposedMeetings(state, userId).filter(
    ({ status }) => status === 'pending' || status === 'confirmed',
  );
}

export function getCalendar(state: State, userId: string): PersonCalendar {
  const user = requireResource(state.users.get(userId), 'Profile');
  const { displayName, timeZone, blockFromBusy } = user.profile;
  const personalBusy = [...user.events.values()]
    .filter(({ kind }) => kind !== 'reminder')
    .map(({ startAt, durationMin }) => createInterval(startAt, durationMin));
  const externalBusy = [
    ...listSessions(state, user).flatMap(({ deviceBusy }) => deviceBusy),
    ...(user.google?.events ?? []).filter(({ busy }) => busy).map(parseInterval),
  ];
  return {
    id: userId,
    displayName,
    timeZone,
    weeks: [...user.weeks.values()],
    busy: blockFromBusy ? [...personalBusy, ...externalBusy] : personalBusy,
    commitments: listScheduledMeetings(state, userId).map((meeting) => ({
      ...createInterval(meeting.startAt, meeting.durationMin),
      meetingId: meeting.id,
      organizerId: meeting.organizerId,
      isMeetingConfirmed: meeting.status === 'confirmed',
      hasPersonConfirmed: getResponse(meeting, userId) === 'confirmed',
    })),
  };
}
