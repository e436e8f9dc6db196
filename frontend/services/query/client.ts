import { ApiError, type EndpointName, type Topic } from '@pora/core/api';
import { MINUTE_MS } from '@pora/core/time';
import { QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 2;

/** Server queries are keyed by [endpoint name, request]. */
const ENDPOINTS_BY_TOPIC: Record<Topic, EndpointName[]> = {
  profile: ['getProfile', 'getWeek', 'getContactWeek'],
  availability: ['getWeek', 'getMeeting'],
  events: ['getAgenda', 'listEvents', 'getEvent', 'getMeeting'],
  calendars: ['listCalendarLinks', 'listGoogleEvents', 'getMeeting'],
  contacts: [
    'listContacts',
    'listSentInvitations',
    'listReceivedInvitations',
    'getContactWeek',
    'getBadges',
  ],
  meetings: ['listMeetings', 'getMeeting', 'getAgenda', 'getContactWeek', 'getBadges'],
  notices: ['listNotices', 'getBadges'],
};

export function invalidateTopics(queryClient: QueryClient, topics: Topic[]): Promise<void> {
  const names = new Set<unknown>(topics.flatMap((topic) => ENDPOINTS_BY_TOPIC[topic]));
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => names.has(queryKey[0]) });
}

/** True if the server gave a definite answer that a retry cannot change. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500 && error.status !== 429;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE_MS,
        // Offline starts need old entries; the persister's size budget does the eviction.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !isRefusal(error),
      },
      // An offline action must fail at once instead of running unannounced after a reconnect.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
