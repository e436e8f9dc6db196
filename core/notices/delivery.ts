import type { Meeting, NoticeKind, Profile } from '../api/index.ts';
import { DAY_MS } from '../time/index.ts';

export interface NoticeDraft {
  kind: NoticeKind;
  recipientId: string;
  /** The person whom the notice is about. */
  subjectId: string;
  meetingId: string | null;
  /** For a clash: the competing meeting, or `meetingId` for any other cause. Never sent to a client. */
  causeId?: string;
}

type NoticeToggle = Extract<keyof Profile, `notify${string}`>;

export const AVAILABILITY_REQUEST_INTERVAL_MS = DAY_MS;
export const ANDROID_CHANNEL_ID = 'notices';

const TOGGLES_BY_KIND: Record<NoticeKind, NoticeToggle> = {
  proposed: 'notifyProposals',
  moved: 'notifyProposals',
  confirmed: 'notifyOutcomes',
  declined: 'notifyOutcomes',
  cancelled: 'notifyOutcomes',
  participantLeft: 'notifyOutcomes',
  clash: 'notifyOutcomes',
  responseReminder: 'notifyReminders',
  availabilityRequest: 'notifyReminders',
  invitationReceived: 'notifyInvitations',
  invitationAccepted: 'notifyInvitations',
};

/** A notice of these kinds is obsolete once its meeting has any other status. */
const CURRENT_STATUSES_BY_KIND: Partial<Record<NoticeKind, Meeting['status'][]>> = {
  proposed: ['pending'],
  // Also announces that the earlier time is cancelled, which a decline does not make obsolete.
  moved: ['pending', 'declined'],
  responseReminder: ['pending'],
  confirmed: ['confirmed'],
  clash: ['pending', 'confirmed'],
};

export function shouldDeliverNotice(
  kind: NoticeKind,
  meetingStatus: Meeting['status'] | null,
  recipient: Pick<Profile, NoticeToggle>,
): boolean {
  const currentStatuses = CURRENT_STATUSES_BY_KIND[kind];
  const isObsolete = meetingStatus && currentStatuses && !currentStatuses.includes(meetingStatus);
  // A move is also an outcome, because it cancels the earlier time.
  const isEnabled =
    recipient[TOGGLES_BY_KIND[kind]] || (kind === 'moved' && recipient.notifyOutcomes);
  return isEnabled && !isObsolete;
}

/** Invitations have their own email, so their notices need no fallback. */
export function hasEmailFallback(kind: NoticeKind): boolean {
  return TOGGLES_BY_KIND[kind] !== 'notifyInvitations';
}
