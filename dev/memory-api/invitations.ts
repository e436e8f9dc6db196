import { randomUUID } from 'node:crypto';
import { emailTemplates } from '@pora/backend/mail/templates';
import { ApiError, requireResource, type invitationEndpoints } from '@pora/core/api';
import { assertAcceptable, getInvitationStatus, getInvitationTerms } from '@pora/core/invitations';
import { toIsoInstant } from '@pora/core/time';
import { publishChange, writePersonalNotice } from './notifications.ts';
import { selectPage } from './pagination.ts';
import { createAcceptance, getInviter, listReceivedInvitations } from './received-invitations.ts';
import { findUserByEmail, PUBLIC_URL, type Handlers, type SignedInCaller } from './state.ts';

function getAcceptable(caller: SignedInCaller, token: string) {
  const invitation = requireResource(caller.state.invitationsByToken.get(token), 'Invitation');
  assertAcceptable(createAcceptance(caller, invitation));
  return { invitation, inviter: getInviter(caller.state, invitation) };
}

function notifyAddressee(caller: SignedInCaller, email: string, url: string): void {
  const { state, user } = caller;
  const addressee = findUserByEmail(state, email)?.profile;
  const { locale } = addressee ?? user.profile;
  state.emails.push({
    to: email,
    ...emailTemplates[locale].renderInvitation(user.profile.displayName, url),
  });
  if (!addressee || user.connections.get(addressee.id)?.removedAt === null) return;
  writePersonalNotice(caller, 'invitationReceived', addressee.id);
  publishChange(state, [addressee.id], ['contacts']);
}

export const invitationHandlers: Handlers<typeof invitationEndpoints> = {
  createInvitation(caller, { body }) {
    const terms = getInvitationTerms(body, caller.now);
    if (terms.email === caller.user.profile.email)
      throw new ApiError('own_invite', "`email` is the caller's");
    const renewed = [...caller.state.invitationsByToken.values()]
      .filter(
        ({ inviterId, email }) => inviterId === caller.userId && email && email === terms.email,
      )
      .find((previous) => getInvitationStatus(previous, caller.now) === 'active');
    const token = renewed?.token ?? randomUUID().replaceAll('-', '');
    const url = `${PUBLIC_URL}/invite/${token}`;
    const invitation = {
      ...terms,
      id: renewed?.id ?? randomUUID(),
      inviterId: caller.userId,
      token,
      url,
      uses: 0,
    };
    caller.state.invitationsByToken.set(token, {
      ...invitation,
      revokedAt: null,
      isDeclined: false,
    });
    if (terms.email) notifyAddressee(caller, terms.email, url);
    return { ...invitation, status: 'active' };
  },

  listSentInvitations({ state, userId, now }, { query }) {
    const active = [...state.invitationsByToken.values()]
      .map((invitation) => ({ ...invitation, status: getInvitationStatus(invitation, now) }))
      .filter(({ inviterId, status }) => inviterId === userId && status === 'active')
      .filter(({ channel }) => channel === (query.channel ?? channel));
    return selectPage(active, query, 'desc', ({ createdAt, id }) => [createdAt, id]);
  },

  listReceivedInvitations: (caller, { query }) =>
    selectPage(listReceivedInvitations(caller), query, 'desc', ({ createdAt, id }) => [
      createdAt,
      id,
    ]),

  previewInvitation: (caller, { params }) => ({
    inviterName: getAcceptable(caller, params.token).inviter.profile.displayName,
  }),

  acceptInvitation(caller, { params }) {
    const { invitation, inviter } = getAcceptable(caller, params.token);
    const connection = { createdAt: toIsoInstant(caller.now), removedAt: null };
    invitation.uses++;
    inviter.connections.set(caller.userId, connection);
    caller.user.connections.set(invitation.inviterId, connection);
    writePersonalNotice(caller, 'invitationAccepted', invitation.inviterId);
    publishChange(caller.state, [caller.userId, invitation.inviterId], ['contacts']);
    return { ...inviter.profile, connectedAt: connection.createdAt };
  },

  declineInvitation({ state, user }, { params }) {
    const invitation = requireResource(state.invitationsByToken.get(params.token), 'Invitation');
    if (invitation.email === user.profile.email) invitation.isDeclined = true;
  },

  revokeInvitation({ state, userId, now }, { params }) {
    const invitation = [...state.invitationsByToken.values()].find(
      ({ id, inviterId }) => id === params.id && inviterId === userId,
    );
    requireResource(invitation, 'Invitation').revokedAt = toIsoInstant(now);
  },
};
