import { ApiError, type Meeting, type NoticeKind } from '../api/index.ts';
import type { NoticeDraft } from '../notices/index.ts';
import { toIsoInstant, type Instant } from '../time/index.ts';
import {
  getResponse,
  hasStarted,
  isOpenForResponses,
  isActive,
  isScheduled,
  listParticipantIds,
  wasRecentlyReminded,
} from './status.ts';

type Response = 'confirmed' | 'declined';

export type MeetingAction =
  | { type: 'propose'; startAt: string; replaced: Meeting | null }
  | { type: 'respond'; response: Response }
  | { type: 'cancel' }
  | { type: 'remind' }
  /** Applies to the old meeting when its replacement is proposed. */
  | { type: 'replace'; replacement: Meeting }
  /** The actor's account is being deleted. */
  | { type: 'withdraw' };

export interface Transition {
  /** The same object as the input if the action changed nothing. */
  meeting: Meeting;
  notices: NoticeDraft[];
}

interface TransitionInput {
  meeting: Meeting;
  actorId: string;
  now: Instant;
}

function assertOrganizer(meeting: Meeting, actorId: string): void {
  if (meeting.organizerId !== actorId) {
    throw new ApiError('forbidden', 'Only the organizer may perform this action');
  }
}

function assertState(isAllowed: boolean, meeting: Meeting, actionType: string): void {
  if (isAllowed) return;
  const state = `status=${meeting.status}, startAt=${String(meeting.startAt)}`;
  throw new ApiError('invalid_state', `Action "${actionType}" is not allowed now (${state})`);
}

export function assertEditableDraft({ meeting, actorId }: TransitionInput): void {
  assertOrganizer(meeting, actorId);
  assertState(meeting.status === 'draft', meeting, 'edit');
}

export function assertReschedulable({ meeting, actorId, now }: TransitionInput): void {
  assertOrganizer(meeting, actorId);
  assertState(isActive(meeting, now), meeting, 'reschedule');
}

function createNotices(
  { meeting, actorId }: TransitionInput,
  kind: NoticeKind,
  recipientIds = listParticipantIds(meeting),
): NoticeDraft[] {
  return recipientIds
    .filter((recipientId) => recipientId !== actorId)
    .map((recipientId) => ({ kind, recipientId, subjectId: actorId, meetingId: meeting.id }));
}

function recordResponse({ meeting, actorId, now }: TransitionInput, response: Response): Meeting {
  const participants = meeting.participants.map((participant) =>
    participant.userId === actorId
      ? { ...participant, response, respondedAt: toIsoInstant(now) }
      : participant,
  );
  return { ...meeting, participants };
}

function setOutcome(input: TransitionInput, status: Response | 'cancelled'): Transition {
  return { meeting: { ...input.meeting, status }, notices: createNotices(input, status) };
}

function hasEveryoneConfirmed(meeting: Meeting): boolean {
  return meeting.participants.every(({ response }) => response === 'confirmed');
}

function applyProposal(
  input: TransitionInput,
  startAt: string,
  replaced: Meeting | null,
): Transition {
  const { meeting, actorId, now } = input;
  assertOrganizer(meeting, actorId);
  if (isScheduled(meeting, now) && meeting.startAt === startAt) return { meeting, notices: [] };
  assertState(meeting.status === 'draft', meeting, 'propose');

  const previousIds = replaced ? listParticipantIds(replaced) : [];
  return {
    meeting: { ...recordResponse(input, 'confirmed'), status: 'pending', startAt },
    notices: listParticipantIds(meeting).flatMap((id) =>
      createNotices(input, previousIds.includes(id) ? 'moved' : 'proposed', [id]),
    ),
  };
}

function applyResponse(input: TransitionInput, response: Response): Transition {
  const { meeting, actorId, now } = input;
  if (response === 'declined' && actorId === meeting.organizerId) {
    throw new ApiError('forbidden', 'The organizer must cancel instead of declining');
  }
  const isStillInEffect = meeting.status === 'pending' || meeting.status === response;
  if (isStillInEffect && getResponse(meeting, actorId) === response)
    return { meeting, notices: [] };
  assertState(isOpenForResponses(meeting, now), meeting, 'respond');

  const updated = recordResponse(input, response);
  const isFinal = response === 'declined' || hasEveryoneConfirmed(updated);
  return isFinal
    ? setOutcome({ ...input, meeting: updated }, response)
    : { meeting: updated, notices: [] };
}

function applyCancellation(input: TransitionInput): Transition {
  const { meeting, actorId, now } = input;
  assertOrganizer(meeting, actorId);
  if (meeting.status === 'cancelled') return { meeting, notices: [] };
  assertState(isScheduled(meeting, now), meeting, 'cancel');
  return setOutcome(input, 'cancelled');
}

function applyReminder(input: TransitionInput): Transition {
  const { meeting, actorId, now } = input;
  assertOrganizer(meeting, actorId);
  assertState(isOpenForResponses(meeting, now), meeting, 'remind');
  if (wasRecentlyReminded(meeting, now)) {
    throw new ApiError('already_reminded', 'remindedAt is less than 24 hours ago');
  }
  const pendingIds = listParticipantIds(meeting).filter(
    (id) => getResponse(meeting, id) === 'pending',
  );
  return {
    meeting: { ...meeting, remindedAt: toIsoInstant(now) },
    notices: createNotices(input, 'responseReminder', pendingIds),
  };
}

function applyReplacement(input: TransitionInput, replacement: Meeting): Transition {
  assertReschedulable(input);
  const meeting = { ...input.meeting, replacedById: replacement.id };
  if (meeting.status === 'declined') return { meeting, notices: [] };

  // Everyone who stays gets a "moved" notice from the replacement instead.
  const keptIds = listParticipantIds(replacement);
  const droppedIds = listParticipantIds(meeting).filter((id) => !keptIds.includes(id));
  return {
    meeting: { ...meeting, status: 'cancelled' },
    notices: createNotices(input, 'cancelled', droppedIds),
  };
}

function applyWithdrawal(input: TransitionInput): Transition {
  const { meeting, actorId, now } = input;
  if (!isActive(meeting, now)) return { meeting, notices: [] };
  if (actorId === meeting.organizerId) return setOutcome(input, 'cancelled');
  if (hasStarted(meeting, now)) return { meeting, notices: [] };

  const participants = meeting.participants.filter(({ userId }) => userId !== actorId);
  const updated = { ...meeting, participants };
  if (participants.length === 1) return setOutcome({ ...input, meeting: updated }, 'cancelled');
  if (meeting.status === 'pending' && hasEveryoneConfirmed(updated)) {
    return setOutcome({ ...input, meeting: updated }, 'confirmed');
  }
  return { meeting: updated, notices: createNotices(input, 'participantLeft') };
}

/** The meeting state machine. Throws `ApiError` if the actor or the state forbids `action`. */
export function transitionMeeting(input: TransitionInput, action: MeetingAction): Transition {
  switch (action.type) {
    case 'propose':
      return applyProposal(input, action.startAt, action.replaced);
    case 'respond':
      return applyResponse(input, action.response);
    case 'cancel':
      return applyCancellation(input);
    case 'remind':
      return applyReminder(input);
    case 'replace':
      return applyReplacement(input, action.replacement);
    case 'withdraw':
      return applyWithdrawal(input);
  }
}
