import { randomUUID } from 'node:crypto';
import { ApiError, type SearchRequest, type SearchResult } from '@pora/core/api';
import { assertEditableDraft, assertReschedulable, listParticipantIds } from '@pora/core/meetings';
import { assertValidSearch, runSearch } from '@pora/core/scheduling';
import { DAY_MS } from '@pora/core/time';
import { and, eq, isNotNull, lt, sql } from 'drizzle-orm';
import { assertContacts } from '../contacts/connections.ts';
import { getTimestamp, type AppContext, type UserContext } from '../context.ts';
import { toRecordSet } from '../db/record-set.ts';
import { isActiveProfile, profiles } from '../profiles/tables.ts';
import { loadCalendars } from '../timelines/load-calendars.ts';
import { loadMeeting } from './store.ts';
import { meetings } from './tables.ts';

const DRAFT_LIFETIME_MS = 2 * DAY_MS;

function toDraftRow({ meeting, suggestions }: SearchResult) {
  const { participants: _participants, ...columns } = meeting;
  const draft = {
    personIds: listParticipantIds(meeting),
    suggestions: suggestions.map(({ startAt, score, preferredCount, possibleCount }) => ({
      startAt,
      score,
      preferredCount,
      possibleCount,
    })),
  };
  return { ...columns, draft };
}

/** The row lock keeps a search that races an account deletion from leaving its title behind. */
async function insertDraft({ db, user }: UserContext, result: SearchResult): Promise<void> {
  await db.execute(sql`
    insert into ${meetings} select * from ${toRecordSet(meetings, [toDraftRow(result)])}
    where exists (select from ${profiles} where id = ${user.id} and ${isActiveProfile} for share)`);
}

async function updateDraft({ db }: AppContext, result: SearchResult): Promise<void> {
  const { rowCount } = await db
    .update(meetings)
    .set(toDraftRow(result))
    .where(and(eq(meetings.id, result.meeting.id), isNotNull(meetings.draft)));
  if (rowCount === 0) throw new ApiError('invalid_state', 'draftId was proposed during the search');
}

export async function suggestTimes(
  context: UserContext,
  request: SearchRequest,
): Promise<SearchResult> {
  const { user } = context;
  const now = context.clock.now();
  assertValidSearch(request, user, now);
  await context.rateLimiter.consumePoint('search', user.id);
  if (request.draftId) {
    const { meeting } = await loadMeeting(context, request.draftId);
    assertEditableDraft({ meeting, actorId: user.id, now });
  }
  if (request.replacesId) {
    const { meeting } = await loadMeeting(context, request.replacesId);
    assertReschedulable({ meeting, actorId: user.id, now });
  }
  await assertContacts(context, request.participantIds);

  const result = await runSearch({
    draftId: request.draftId ?? randomUUID(),
    organizer: user,
    request,
    now,
    loadCalendars: (personIds, window) => loadCalendars(context, personIds, window),
  });
  if (request.draftId) await updateDraft(context, result);
  else await insertDraft(context, result);
  return result;
}

export async function deleteOldDrafts(context: AppContext): Promise<void> {
  const isOld = lt(meetings.createdAt, getTimestamp(context, -DRAFT_LIFETIME_MS));
  await context.db.delete(meetings).where(and(isNotNull(meetings.draft), isOld));
}
