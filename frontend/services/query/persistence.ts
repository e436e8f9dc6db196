import { endpoints, parseJson, type EndpointName } from '@pora/core/api';
import { SECOND_MS } from '@pora/core/time';
import type { QueryClient } from '@tanstack/react-query';
import * as z from 'zod';
import { readStored, writeStored, type ItemStorage } from '../storage/storage';
import type { Unsubscribe } from '../store';

const WRITE_THROTTLE_MS = SECOND_MS;
// AsyncStorage on Android cannot read a value larger than about 2 MB.
const MAX_STORED_CHARACTERS = 800_000;

const PERSISTED_ENDPOINTS = [
  'getAgenda',
  'getBadges',
  'getContactWeek',
  'getEvent',
  'getMeeting',
  'listCalendarLinks',
  'listContacts',
  'listGoogleEvents',
  'listMeetings',
  'listNotices',
  'listReceivedInvitations',
  'listSentInvitations',
  'previewInvitation',
  'suggestTimes',
] as const satisfies EndpointName[];

const keySchema = z.tuple([z.enum(PERSISTED_ENDPOINTS)], z.unknown());
const entrySchema = z.object({ queryKey: keySchema, data: z.unknown(), updatedAt: z.number() });

function createDataSchema(response: z.ZodType) {
  return response.or(z.object({ pages: z.array(response), pageParams: z.array(z.string()) }));
}

/** Serializes the most recently fetched entries that fit the budget. */
function serializeEntries(queryClient: QueryClient): string[] {
  let remainingCharacters = MAX_STORED_CHARACTERS;
  return queryClient
    .getQueryCache()
    .getAll()
    .filter(
      ({ queryKey, state }) => state.data !== undefined && keySchema.safeParse(queryKey).success,
    )
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(({ queryKey, state }) =>
      JSON.stringify({ queryKey, data: state.data, updatedAt: state.dataUpdatedAt }),
    )
    .filter((text) => {
      const fits = text.length <= remainingCharacters;
      if (fits) remainingCharacters -= text.length;
      return fits;
    });
}

/** Restores each entry that still matches its endpoint's response schema, and marks it stale. */
export async function restoreQueries(
  queryClient: QueryClient,
  storage: ItemStorage,
  key: string,
): Promise<void> {
  for (const text of (await readStored(storage, key, z.array(z.string()))) ?? []) {
    const entry = parseJson(entrySchema, text);
    if (!entry) continue;
    const { data } = createDataSchema(endpoints[entry.queryKey[0]].response).safeParse(entry.data);
    queryClient.setQueryData(entry.queryKey, data, { updatedAt: entry.updatedAt });
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

export function persistQueries(
  queryClient: QueryClient,
  storage: ItemStorage,
  key: string,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (!hasNewData && event.type !== 'removed') return;
    timer ??= setTimeout(() => {
      timer = undefined;
      void writeStored(storage, key, serializeEntries(queryClient));
    }, WRITE_THROTTLE_MS);
  });
  // Cancelling the timer keeps a throttled write from restoring data after a sign-out.
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
