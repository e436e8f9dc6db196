import type { Person } from '../api/index.ts';
import type { Schedule } from '../availability/index.ts';
import type { Interval } from '../time/index.ts';
import type { PersonSchedule } from './rank.ts';

/** One person's part in a pending or confirmed meeting. */
export interface Commitment extends Interval {
  meetingId: string;
  organizerId: string;
  isMeetingConfirmed: boolean;
  hasPersonConfirmed: boolean;
}

/** `busy` holds personal and external events; meetings are listed in `commitments`. */
export interface PersonCalendar extends Person, Schedule {
  commitments: readonly Commitment[];
}

export function excludeMeeting(calendar: PersonCalendar, meetingId: string | null): PersonCalendar {
  const commitments = calendar.commitments.filter((entry) => entry.meetingId !== meetingId);
  return { ...calendar, commitments };
}

/** Confirmed meetings block time; pending meetings do not. */
export function toEffectiveSchedule({
  id,
  weeks,
  busy,
  commitments,
}: PersonCalendar): PersonSchedule {
  const confirmedIntervals = commitments
    .filter(({ isMeetingConfirmed }) => isMeetingConfirmed)
    .map(({ start, end }) => ({ start, end }));
  return { id, weeks, busy: busy.concat(confirmedIntervals) };
}
