import { randomUUID } from 'node:crypto';
import {
  requireResource,
  type Meeting,
  type meetingEndpoints,
  type schedulingEndpoints,
} from '@pora/core/api';
import {
  assertEditableDraft,
  assertProposalFits,
  assertReschedulable,
  attachClashes,
  createClashNotices,
  getMeetingView,
  isScheduled,
  listParticipantIds,
  transitionMeeting,
  type MeetingAction,
  type Transition,
} from '@pora/core/meetings';
import { assertValidSearch, runSearch } from '@pora/core/scheduling';
import { publishChange, writeNotice } from './notifications.ts';
import { selectPage } from './pagination.ts';
import type { Handlers, SignedInCaller } from './state.ts';
import { assertContacts, getCalendar, listProposedMeetings } from './timelines.ts';

function loadInput({ state, userId, now }: SignedInCaller, meetingId: string) {
  const meeting = requireResource(state.meetings.get(meetingId), 'Meeting');
  const viewerIds =
    meeting.status === 'draft'
      ? [meeting.organizerId]
      : meeting.participants.map((participant) => participant.userId);
  requireResource(
    viewerIds.find((id) => id === userId),
    'Meeting',
  );
  return { meeting, actorId: userId, now };
}

function listCalendars({ state, now }: SignedInCaller, meeting: Meeting) {
  return isScheduled(meeting, now)
    ? listParticipantIds(meeting).map((id) => getCalendar(state, id))
    : [];
}

function presentMeeting(caller: SignedInCaller, meeting: Meeting): Meeting {
  return attachClashes(meeting, listCalendars(caller, meeting), caller.userId, caller.now);
}

function saveTransition(
  caller: SignedInCaller,
  { meeting, notices }: Transition,
  checksClashes: boolean,
): Meeting {
  caller.state.meetings.set(meeting.id, meeting);
  const clashNotices = checksClashes
    ? createClashNotices(meeting, listCalendars(caller, meeting), caller.userId)
    : [];
  for (const notice of [...notices, ...clashNotices]) writeNotice(caller, notice);
  publishChange(caller.state, listParticipantIds(meeting), ['meetings']);
  return presentMeeting(caller, meeting);
}

export function applyAction(
  caller: SignedInCaller,
  meetingId: string,
  action: MeetingAction,
): Meeting {
  return saveTransition(
    caller,
    transitionMeeting(loadInput(caller, meetingId), action),
    action.type === 'respond',
  );
}

export const meetingHandlers: Handlers<typeof schedulingEndpoints & typeof meetingEndpoints> = {
  getMeeting: (caller, { params }) => presentMeeting(caller, loadInput(caller, params.id).meeting),
  respondToMeeting: (caller, { params, body }) =>
    applyAction(caller, params.id, { type: 'respond', ...body }),
  cancelMeeting: (caller, { params }) => applyAction(caller, params.id, { type: 'cancel' }),
  remindParticipants: (caller, { params }) => applyAction(caller, params.id, { type: 'remind' }),

  async suggestTimes(caller, { body: request }) {
    const { state, user, now } = caller;
    assertValidSearch(request, user.profile, now);
    if (request.draftId) assertEditableDraft(loadInput(caller, request.draftId));
    if (request.replacesId) assertReschedulable(loadInput(caller, request.replacesId));
    assertContacts(user, request.participantIds);

    const draftId = request.draftId ?? randomUUID();
    const loadCalendars = (ids: string[]) =>
      Promise.resolve(ids.map((id) => getCalendar(state, id)));
    const result = await runSearch({
      draftId,
      organizer: user.profile,
      request,
      now,
      loadCalendars,
    });
    state.meetings.set(draftId, result.meeting);
    state.suggestionsByDraft.set(draftId, result.suggestions);
    return result;
  },

  proposeMeeting(caller, { params, body: { startAt } }) {
    const { state, user, userId, now } = caller;
    const input = loadInput(caller, params.id);
    const replaced = state.meetings.get(input.meeting.replacesId ?? '') ?? null;
    const transition = transitionMeeting(input, { type: 'propose', startAt, replaced });
    const { meeting } = transition;
    if (meeting === input.meeting) return presentMeeting(caller, meeting);

    assertContacts(
      user,
      listParticipantIds(meeting).filter((id) => id !== userId),
    );
    assertProposalFits(
      meeting,
      state.suggestionsByDraft.get(meeting.id) ?? [],
      listCalendars(caller, meeting),
      now,
    );
    if (replaced) applyAction(caller, replaced.id, { type: 'replace', replacement: meeting });
    return saveTransition(caller, transition, true);
  },

  listMeetings({ state, userId, now }, { query }) {
    const meetings = listProposedMeetings(state, userId)
      .filter((meeting) => getMeetingView(meeting, userId, now) === query.view)
      .filter((meeting) => listParticipantIds(meeting).includes(query.contactId ?? userId));
    return selectPage(
      meetings,
      query,
      query.view === 'history' ? 'desc' : 'asc',
      ({ startAt, id }) => [startAt, id],
    );
  },
};
