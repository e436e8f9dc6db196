import type { ApiRequest, Meeting } from '@pora/core/api';
import { addDays } from '@pora/core/time';
import { NEXT_WEEK } from '../stand-ins/clocks.ts';
import type { User } from './users.ts';

type SearchOverrides = Partial<ApiRequest<'suggestTimes'>['body']>;

export function searchTimes(
  organizer: User,
  participants: Pick<User, 'id'>[],
  overrides: SearchOverrides = {},
) {
  return organizer.api.suggestTimes({
    body: {
      title: 'Planning',
      durationMin: 60,
      participantIds: participants.map(({ id }) => id),
      rangeStart: NEXT_WEEK,
      rangeEnd: addDays(NEXT_WEEK, 6),
      ...overrides,
    },
  });
}

/** Searches and proposes the best suggestion. */
export async function proposeMeeting(
  organizer: User,
  participants: User[],
  overrides?: SearchOverrides,
): Promise<Meeting> {
  const { meeting, suggestions } = await searchTimes(organizer, participants, overrides);
  if (!suggestions[0]) throw new Error(`The search for draft ${meeting.id} has no suggestions`);
  return organizer.api.proposeMeeting({
    params: { id: meeting.id },
    body: { startAt: suggestions[0].startAt },
  });
}

export function confirmMeeting({ api }: User, { id }: Pick<Meeting, 'id'>): Promise<Meeting> {
  return api.respondToMeeting({ params: { id }, body: { response: 'confirmed' } });
}

export function declineMeeting({ api }: User, { id }: Pick<Meeting, 'id'>): Promise<Meeting> {
  return api.respondToMeeting({ params: { id }, body: { response: 'declined' } });
}

export function readMeeting({ api }: User, { id }: Pick<Meeting, 'id'>): Promise<Meeting> {
  return api.getMeeting({ params: { id } });
}
