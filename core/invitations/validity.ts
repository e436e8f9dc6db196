import { ApiError, type Invitation, type InvitationRequest } from '../api/index.ts';
import { DAY_MS, toIsoInstant, type Instant } from '../time/index.ts';

const EMAIL_INVITATION_DAYS = 14;

export interface InvitationState extends Pick<
  Invitation,
  'inviterId' | 'maxUses' | 'uses' | 'expiresAt' | 'createdAt'
> {
  revokedAt: string | null;
}

interface Acceptance {
  invitation: InvitationState;
  inviteeId: string;
  /** The pair's connection, current or removed. */
  connection: { removedAt: string | null } | undefined;
  now: Instant;
}

export function getInvitationTerms(request: InvitationRequest, now: Instant) {
  const { expiresInDays, ...terms } =
    request.channel === 'email'
      ? { ...request, maxUses: 1, expiresInDays: EMAIL_INVITATION_DAYS }
      : { ...request, email: null };
  return {
    ...terms,
    createdAt: toIsoInstant(now),
    expiresAt: toIsoInstant(now + expiresInDays * DAY_MS),
  };
}

export function getInvitationStatus(
  invitation: InvitationState,
  now: Instant,
): Invitation['status'] {
  if (invitation.revokedAt !== null) return 'revoked';
  if (invitation.uses >= (invitation.maxUses ?? Infinity)) return 'exhausted';
  return now < Date.parse(invitation.expiresAt) ? 'active' : 'expired';
}

/** Returns the error code that prevents the acceptance, or null if there is none. */
export function findAcceptanceError({ invitation, inviteeId, connection, now }: Acceptance) {
  if (invitation.inviterId === inviteeId) return 'own_invite';
  if (connection?.removedAt === null) return 'already_connected';
  // A removed contact must not reconnect through an invitation that they already hold.
  if (connection && invitation.createdAt <= connection.removedAt) return 'revoked';
  const status = getInvitationStatus(invitation, now);
  return status === 'active' ? null : status;
}

export function assertAcceptable(acceptance: Acceptance): void {
  const code = findAcceptanceError(acceptance);
  if (code) throw new ApiError(code, `The invitation cannot be accepted: ${code}`);
}
