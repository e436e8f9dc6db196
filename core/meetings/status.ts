import type { Meeting, MeetingView, Participant } from '../api/index.ts';
import { createInterval, DAY_MS, type Instant, type Interval } from '../time/index.ts';

/** Null for a draft. */
export function getMeetingInterval({ startAt, durationMin }: Meeting): Interval | null {
  return startAt === null ? null : createInterval(startAt, durationMin);
}

export function hasStarted(meeting: Meeting, now: Instant): boolean {
  return (getMeetingInterval(meeting)?.start ?? Infinity) <= now;
}

export function hasEnded(meeting: Meeting, now: Instant): boolean {
  return (getMeetingInterval(meeting)?.end ?? Infinity) <= now;
}

/** True while the meeting is pending or confirmed and has not ended. */
export function isScheduled(meeting: Meeting, now: Instant): boolean {
  return (
    (meeting.status === 'pending' || meeting.status === 'confirmed') && !hasEnded(meeting, now)
  );
}

export function isOpenForResponses(meeting: Meeting, now: Instant): boolean {
  return meeting.status === 'pending' && !hasStarted(meeting, now);
}

/** True while the meeting is scheduled, or declined and still able to be rescheduled. */
export function isActive(meeting: Meeting, now: Instant): boolean {
  const isUnresolvedDecline =
    meeting.status === 'declined' && meeting.replacedById === null && !hasEnded(meeting, now);
  return isScheduled(meeting, now) || isUnresolvedDecline;
}

export function wasRecentlyReminded({ remindedAt }: Meeting, now: Instant): boolean {
  return remindedAt !== null && now - Date.parse(remindedAt) < DAY_MS;
}

export function getResponse(meeting: Meeting, userId: string): Participant['response'] | undefined {
  return meeting.participants.find((participant) => participant.userId === userId)?.response;
}

/** Includes the organizer and omits deleted users. */
export function listParticipantIds(meeting: Meeting): string[] {
  return meeting.participants
    .filter(({ displayName }) => displayName !== null)
    .map(({ userId }) => userId);
}

/** The list in which `userId` sees a proposed meeting. */
export function getMeetingView(meeting: Meeting, userId: string, now: Instant): MeetingView {
  if (!isActive(meeting, now)) return 'history';
  if (meeting.status === 'confirmed' || meeting.status === 'declined') return meeting.status;
  const needsResponse =
    isOpenForResponses(meeting, now) && getResponse(meeting, userId) === 'pending';
  return needsResponse ? 'awaitingMe' : 'awaitingOthers';
}

export function getPermissions(meeting: Meeting, userId: string, now: Instant) {
  const isOrganizer = meeting.organizerId === userId;
  const isOpen = isOpenForResponses(meeting, now);
  const isFinished = meeting.status !== 'draft' && !isActive(meeting, now);
  return {
    canConfirm: !isOrganizer && isOpen && getResponse(meeting, userId) !== 'confirmed',
    canDecline: !isOrganizer && isOpen,
    canRemind: isOrganizer && isOpen && !wasRecentlyReminded(meeting, now),
    canCancel: isOrganizer && isScheduled(meeting, now),
    canReschedule: isOrganizer && isActive(meeting, now),
    canScheduleAgain: isFinished && meeting.replacedById === null,
  };
}
