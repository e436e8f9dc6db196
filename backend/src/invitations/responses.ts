import { requireResource, type Contact } from '@pora/core/api';
import { assertAcceptable } from '@pora/core/invitations';
import { eq } from 'drizzle-orm';
import { createConnection, findConnection } from '../contacts/connections.ts';
import { getTimestamp, type UserContext } from '../context.ts';
import { runTransaction } from '../db/database.ts';
import { publishChange } from '../live/broadcast.ts';
import { writePersonalNotices } from '../notifications/outbox.ts';
import { lockProfiles } from '../profiles/profiles.ts';
import { profiles } from '../profiles/tables.ts';
import { invitations, type InvitationRow } from './tables.ts';

async function lookUpToken({ db, user, rateLimiter }: UserContext, token: string) {
  await rateLimiter.consumePoint('invitationLookup', user.id);
  const { id, displayName, timeZone } = profiles;
  const [row] = await db
    .select({ invitation: invitations, inviter: { id, displayName, timeZone } })
    .from(invitations)
    .innerJoin(profiles, eq(profiles.id, invitations.inviterId))
    .where(eq(invitations.token, token));
  return requireResource(row, 'Invitation');
}

async function assertCallerCanAccept(
  context: UserContext,
  invitation: InvitationRow,
): Promise<void> {
  const connection = await findConnection(context, invitation.inviterId);
  assertAcceptable({
    invitation,
    connection,
    inviteeId: context.user.id,
    now: context.clock.now(),
  });
}

export async function previewInvitation(context: UserContext, token: string) {
  const { invitation, inviter } = await lookUpToken(context, token);
  await assertCallerCanAccept(context, invitation);
  return { inviterName: inviter.displayName };
}

export async function acceptInvitation(context: UserContext, token: string): Promise<Contact> {
  const { inviter } = await lookUpToken(context, token);
  return runTransaction(context, async (tx) => {
    await lockProfiles(tx, [inviter.id]);
    const [row] = await tx.db
      .select()
      .from(invitations)
      .where(eq(invitations.token, token))
      .for('no key update');
    const invitation = requireResource(row, 'Invitation');
    await assertCallerCanAccept(tx, invitation);

    await tx.db
      .update(invitations)
      .set({ uses: invitation.uses + 1 })
      .where(eq(invitations.id, invitation.id));
    const connectedAt = await createConnection(tx, inviter.id, invitation.id);
    await writePersonalNotices(tx, 'invitationAccepted', [inviter.id]);
    return { ...inviter, connectedAt };
  });
}

/** Hides an email invitation from its addressee's list. The inviter is not told. */
export async function declineInvitation(context: UserContext, token: string): Promise<void> {
  const { invitation } = await lookUpToken(context, token);
  if (invitation.email !== context.user.email) return;
  await context.db
    .update(invitations)
    .set({ declinedAt: getTimestamp(context) })
    .where(eq(invitations.id, invitation.id));
  await publishChange(context, [context.user.id], ['contacts']);
}
