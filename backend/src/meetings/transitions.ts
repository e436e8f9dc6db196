import type { Meeting } from '@pora/core/api';
import {
  assertProposalFits,
  attachClashes,
  createClashNotices,
  listParticipantIds,
  transitionMeeting,
  type MeetingAction,
} from '@pora/core/meetings';
import { assertContacts } from '../contacts/connections.ts';
import type { UserContext } from '../context.ts';
import { runTransaction } from '../db/database.ts';
import { loadClashes, loadParticipantCalendars } from './detail.ts';
import { lockMeeting } from './locks.ts';
import { saveTransitions } from './store.ts';

export function proposeMeeting(
  context: UserContext,
  meetingId: string,
  startAt: string,
): Promise<Meeting> {
  return runTransaction(context, async (tx) => {
    const { meeting: current, draft, replaced } = await lockMeeting(tx, meetingId);
    const actorId = tx.user.id;
    const now = tx.clock.now();
    const { meeting, notices } = transitionMeeting(
      { meeting: current, actorId, now },
      { type: 'propose', startAt, replaced },
    );
    if (!draft) return loadClashes(tx, meeting);

    await assertContacts(
      tx,
      listParticipantIds(meeting).filter((id) => id !== actorId),
    );
    const calendars = await loadParticipantCalendars(tx, meeting);
    assertProposalFits(meeting, draft.suggestions, calendars, now);
    if (replaced) {
      const action = { type: 'replace', replacement: meeting } as const;
      await saveTransitions(tx, [transitionMeeting({ meeting: replaced, actorId, now }, action)]);
    }
    const clashNotices = createClashNotices(meeting, calendars, actorId);
    await saveTransitions(tx, [{ meeting, notices: [...notices, ...clashNotices] }]);
    return attachClashes(meeting, calendars, actorId, now);
  });
}

export function applyMeetingAction(
  context: UserContext,
  meetingId: string,
  action: Extract<MeetingAction, { type: 'respond' | 'cancel' | 'remind' }>,
): Promise<Meeting> {
  return runTransaction(context, async (tx) => {
    const { meeting: current } = await lockMeeting(tx, meetingId);
    const actorId = tx.user.id;
    const now = tx.clock.now();
    const { meeting, notices } = transitionMeeting({ meeting: current, actorId, now }, action);
    if (meeting === current) return loadClashes(tx, meeting);

    const calendars = await loadParticipantCalendars(tx, meeting);
    const clashNotices =
      action.type === 'respond' ? createClashNotices(meeting, calendars, actorId) : [];
    await saveTransitions(tx, [{ meeting, notices: [...notices, ...clashNotices] }]);
    return attachClashes(meeting, calendars, actorId, now);
  });
}
