import { ApiError, type Clash, type Meeting } from '../api/index.ts';
import { isAvailableThroughout } from '../availability/index.ts';
import type { NoticeDraft } from '../notices/index.ts';
import {
  excludeMeeting,
  toEffectiveSchedule,
  type Commitment,
  type PersonCalendar,
} from '../scheduling/index.ts';
import { hasOverlap, type Instant } from '../time/index.ts';
import { getMeetingInterval, getResponse, isScheduled } from './status.ts';

/** Other meetings that overlap `meeting` and that the person has confirmed. */
function listCompetingCommitments(meeting: Meeting, calendar: PersonCalendar): Commitment[] {
  const interval = getMeetingInterval(meeting);
  const { commitments } = excludeMeeting(excludeMeeting(calendar, meeting.id), meeting.replacesId);
  return commitments.filter(
    (commitment) => interval && commitment.hasPersonConfirmed && hasOverlap(commitment, interval),
  );
}

function listClashes(meeting: Meeting, calendar: PersonCalendar): Clash[] {
  const interval = getMeetingInterval(meeting);
  if (!interval) return [];

  const clashes = new Set<Clash>();
  if (!isAvailableThroughout({ weeks: calendar.weeks, busy: [] }, interval)) {
    clashes.add('unavailable');
  }
  if (calendar.busy.some((busy) => hasOverlap(busy, interval))) clashes.add('busy');
  for (const { isMeetingConfirmed } of listCompetingCommitments(meeting, calendar)) {
    clashes.add(isMeetingConfirmed ? 'confirmedMeeting' : 'pendingMeeting');
  }
  return [...clashes];
}

/** The viewer gets the kinds of their own clashes; the organizer learns only who else has one. */
export function attachClashes(
  meeting: Meeting,
  calendars: readonly PersonCalendar[],
  viewerId: string,
  now: Instant,
): Meeting {
  const clashing = (isScheduled(meeting, now) ? calendars : [])
    .map((calendar) => ({ userId: calendar.id, clashes: listClashes(meeting, calendar) }))
    .filter(({ clashes }) => clashes.length > 0);
  const ownClashes = clashing.find(({ userId }) => userId === viewerId)?.clashes ?? [];
  if (viewerId !== meeting.organizerId) return { ...meeting, ownClashes };
  return { ...meeting, ownClashes, warnings: clashing.map(({ userId }) => ({ userId })) };
}

function createPersonClashNotices(meeting: Meeting, calendar: PersonCalendar): NoticeDraft[] {
  const createNotice = (recipientId: string, meetingId: string, causeId: string): NoticeDraft => ({
    kind: 'clash',
    subjectId: calendar.id,
    recipientId,
    meetingId,
    causeId,
  });
  const competitors = listCompetingCommitments(meeting, calendar);
  if (competitors.length === 0) return [createNotice(meeting.organizerId, meeting.id, meeting.id)];

  const notices = competitors.map(({ meetingId }) =>
    createNotice(meeting.organizerId, meeting.id, meetingId),
  );
  // `meeting` is a clash for the other meetings only once the person has confirmed it.
  if (getResponse(meeting, calendar.id) !== 'confirmed') return notices;
  return [
    ...notices,
    ...competitors.map(({ organizerId, meetingId }) =>
      createNotice(organizerId, meetingId, meeting.id),
    ),
  ];
}

/** Rechecks everyone after `actorId` confirmed, and warns each organizer concerned. */
export function createClashNotices(
  meeting: Meeting,
  calendars: readonly PersonCalendar[],
  actorId: string,
): NoticeDraft[] {
  return calendars
    .filter((calendar) => listClashes(meeting, calendar).length > 0)
    .flatMap((calendar) => createPersonClashNotices(meeting, calendar))
    .filter(({ recipientId }) => recipientId !== actorId);
}

/** Throws `slot_unavailable` unless the proposed time was suggested, is ahead and still fits. */
export function assertProposalFits(
  proposal: Meeting,
  suggestions: readonly { startAt: string }[],
  calendars: readonly PersonCalendar[],
  now: Instant,
): void {
  const interval = getMeetingInterval(proposal);
  if (!interval || !suggestions.some(({ startAt }) => startAt === proposal.startAt)) {
    throw new ApiError('slot_unavailable', "startAt is not one of the draft's suggestions");
  }
  const fitsEveryone = calendars
    .map((calendar) => toEffectiveSchedule(excludeMeeting(calendar, proposal.replacesId)))
    .every((schedule) => isAvailableThroughout(schedule, interval));
  if (interval.start <= now || !fitsEveryone) {
    throw new ApiError('slot_unavailable', 'startAt is past or no longer fits every participant');
  }
}
