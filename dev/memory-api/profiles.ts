import type { Meeting, profileEndpoints } from '@pora/core/api';
import { applyProfileUpdate } from '@pora/core/profiles';
import { applyAction } from './meetings.ts';
import { publishChange } from './notifications.ts';
import { listSessions, type Handlers } from './state.ts';
import { listProposedMeetings } from './timelines.ts';

function anonymizeMeeting(meeting: Meeting, userId: string): Meeting {
  return {
    ...meeting,
    title: meeting.organizerId === userId ? null : meeting.title,
    participants: meeting.participants.map((participant) =>
      participant.userId === userId ? { ...participant, displayName: null } : participant,
    ),
  };
}

export const profileHandlers: Handlers<typeof profileEndpoints> = {
  getProfile: ({ user }) => user.profile,

  updateProfile({ state, user, userId }, { body }) {
    user.profile = applyProfileUpdate(user.profile, body);
    if (!user.profile.blockFromBusy)
      listSessions(state, user).forEach((session) => (session.deviceBusy = []));
    publishChange(state, [userId], ['profile']);
    return user.profile;
  },

  requestDeletion(caller) {
    const { state, user, userId } = caller;
    for (const meeting of listProposedMeetings(state, userId)) {
      state.meetings.set(meeting.id, anonymizeMeeting(meeting, userId));
      applyAction(caller, meeting.id, { type: 'withdraw' });
    }
    for (const { token, inviterId, email } of state.invitationsByToken.values()) {
      if (inviterId === userId || email === user.profile.email)
        state.invitationsByToken.delete(token);
    }
    for (const { token } of listSessions(state, user)) state.sessions.delete(token);
    for (const other of state.users.values()) other.connections.delete(userId);
    state.users.delete(userId);
  },
};
