import { requireResource } from '@pora/core/api';
import { findAcceptanceError } from '@pora/core/invitations';
import type { MemoryInvitation, MemoryUser, SignedInCaller, State } from './state.ts';

export function getInviter(state: State, invitation: MemoryInvitation): MemoryUser {
  return requireResource(state.users.get(invitation.inviterId), 'Inviter');
}

export function createAcceptance(
  { user, userId, now }: SignedInCaller,
  invitation: MemoryInvitation,
) {
  return {
    invitation,
    inviteeId: userId,
    connection: user.connections.get(invitation.inviterId),
    now,
  };
}

export function listReceivedInvitations(caller: SignedInCaller) {
  return [...caller.state.invitationsByToken.values()]
    .filter(({ email, isDeclined }) => email === caller.user.profile.email && !isDeclined)
    .filter((invitation) => findAcceptanceError(createAcceptance(caller, invitation)) === null)
    .map((invitation) => ({
      ...invitation,
      inviterName: getInviter(caller.state, invitation).profile.displayName,
    }));
}
