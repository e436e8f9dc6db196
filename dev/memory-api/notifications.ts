import { randomUUID } from 'node:crypto';
import {
  requireResource,
  type Notice,
  type NoticeKind,
  type notificationEndpoints,
  type Topic,
} from '@pora/core/api';
import { getMeetingView } from '@pora/core/meetings';
import { renderNotice, shouldDeliverNotice, type NoticeDraft } from '@pora/core/notices';
import { toIsoInstant } from '@pora/core/time';
import { selectPage } from './pagination.ts';
import { listReceivedInvitations } from './received-invitations.ts';
import {
  listSessions,
  type Caller,
  type Handlers,
  type MemoryUser,
  type SignedInCaller,
  type State,
} from './state.ts';
import { listProposedMeetings } from './timelines.ts';

function toNotice(state: State, stored: MemoryUser['notices'][number]): Notice {
  const meeting = state.meetings.get(stored.meetingId ?? '');
  return {
    ...stored,
    subjectName: state.users.get(stored.subjectId)?.profile.displayName ?? null,
    meetingTitle: meeting?.title ?? null,
    meetingStartAt: meeting?.startAt ?? null,
  };
}

function countUnread(user: MemoryUser): number {
  return user.notices.filter(({ readAt }) => readAt === null).length;
}

function deliverNotice(state: State, recipient: MemoryUser, notice: Notice): void {
  if (!shouldDeliverNotice(notice.kind, null, recipient.profile)) return;
  const message = renderNotice(notice, recipient.profile);
  state.broadcasts.emit({ userIds: [recipient.profile.id], message: { type: 'notice', message } });
  const devices = listSessions(state, recipient).flatMap(({ device }) => device ?? []);
  const badgeCount = countUnread(recipient);
  void Promise.allSettled(
    devices.map((device) => state.pushSender.sendPush({ device, message, badgeCount })),
  );
}

export function publishChange(state: State, userIds: string[], topics: Topic[]): void {
  state.broadcasts.emit({ userIds, message: { type: 'changed', topics } });
}

export function writeNotice({ state, now }: Caller, draft: NoticeDraft): void {
  const recipient = requireResource(state.users.get(draft.recipientId), 'Recipient');
  const isSameNotice = ({ causeId, meetingId, subjectId }: NoticeDraft) =>
    causeId === draft.causeId && meetingId === draft.meetingId && subjectId === draft.subjectId;
  if (draft.kind === 'clash' && recipient.notices.some(isSameNotice)) return;

  const stored = { ...draft, id: randomUUID(), createdAt: toIsoInstant(now), readAt: null };
  recipient.notices.push(stored);
  publishChange(state, [draft.recipientId], ['notices']);
  deliverNotice(state, recipient, toNotice(state, stored));
}

export function writePersonalNotice(
  caller: SignedInCaller,
  kind: NoticeKind,
  recipientId: string,
): void {
  writeNotice(caller, { kind, recipientId, subjectId: caller.userId, meetingId: null });
}

export const notificationHandlers: Handlers<typeof notificationEndpoints> = {
  listNotices({ state, user }, { query }) {
    const notices = user.notices.map((stored) => toNotice(state, stored));
    return selectPage(notices, query, 'desc', ({ createdAt, id }) => [createdAt, id]);
  },

  markNoticesRead({ user, now }, { body: { ids, meetingId } }) {
    user.notices
      .filter(
        (notice) =>
          (ids?.includes(notice.id) ?? true) && (!meetingId || notice.meetingId === meetingId),
      )
      .forEach((notice) => (notice.readAt ??= toIsoInstant(now)));
  },

  getBadges(caller) {
    const { state, user, userId, now } = caller;
    const views = listProposedMeetings(state, userId).map((meeting) =>
      getMeetingView(meeting, userId, now),
    );
    return {
      unreadNoticeCount: countUnread(user),
      awaitingResponseCount: views.filter((view) => view === 'awaitingMe').length,
      pendingInvitationCount: listReceivedInvitations(caller).length,
    };
  },

  registerDevice({ state, session }, { body }) {
    for (const other of state.sessions.values()) {
      if (other.device?.token === body.token) other.device = undefined;
    }
    session.device = body;
  },

  unregisterDevice({ session }) {
    session.device = undefined;
  },
};
