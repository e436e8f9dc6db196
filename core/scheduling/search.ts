import type { Meeting, SearchRequest, SearchResult } from '../api/index.ts';
import {
  createInterval,
  hasOverlap,
  toIsoInstant,
  type Instant,
  type Interval,
} from '../time/index.ts';
import { excludeMeeting, toEffectiveSchedule, type PersonCalendar } from './commitments.ts';
import { explainEmptyResult } from './explain.ts';
import { getMaxScore, rankTimes } from './rank.ts';
import { getSearchWindow, widenSearch, type SearchContext } from './search-window.ts';

interface SearchOptions {
  draftId: string;
  organizer: { id: string; timeZone: string };
  request: SearchRequest;
  now: Instant;
  /** Must resolve to one calendar per ID, in the order of `personIds`. */
  loadCalendars: (personIds: string[], window: Interval) => Promise<PersonCalendar[]>;
}

function createDraft(options: SearchOptions, calendars: PersonCalendar[]): Meeting {
  const { draftId: _draftId, participantIds: _participantIds, ...fields } = options.request;
  return {
    ...fields,
    id: options.draftId,
    organizerId: options.organizer.id,
    status: 'draft',
    startAt: null,
    replacedById: null,
    remindedAt: null,
    createdAt: toIsoInstant(options.now),
    participants: calendars.map(({ id, displayName }) => ({
      userId: id,
      displayName,
      response: 'pending',
      respondedAt: null,
    })),
  };
}

export async function runSearch(options: SearchOptions): Promise<SearchResult> {
  const { draftId, organizer, request, now } = options;
  const context: SearchContext = { search: request, timeZone: organizer.timeZone, now };

  async function loadSearchCalendars(searchContext: SearchContext): Promise<PersonCalendar[]> {
    const personIds = [organizer.id, ...request.participantIds];
    const loaded = await options.loadCalendars(personIds, getSearchWindow(searchContext));
    return loaded.map((calendar) => excludeMeeting(calendar, request.replacesId));
  }

  async function loadExplanation() {
    const widerCalendars = await loadSearchCalendars(widenSearch(context));
    return explainEmptyResult(context, widerCalendars.map(toEffectiveSchedule));
  }

  const calendars = await loadSearchCalendars(context);
  const organizerCommitments = calendars[0]?.commitments ?? [];
  const suggestions = rankTimes(context, calendars.map(toEffectiveSchedule)).map((time) => {
    const interval = createInterval(time.startAt, request.durationMin);
    const hasPendingClash = organizerCommitments.some((entry) => hasOverlap(entry, interval));
    return { ...time, meetingId: draftId, hasPendingClash };
  });
  return {
    meeting: createDraft(options, calendars),
    suggestions,
    maxScore: getMaxScore(request.durationMin, calendars.length),
    people: calendars.map(({ id, displayName, timeZone }) => ({ id, displayName, timeZone })),
    explanation: suggestions.length === 0 ? await loadExplanation() : null,
  };
}
