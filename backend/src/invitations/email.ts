import { DAY_MS, MINUTE_MS } from '@pora/core/time';
import { and, between, eq, isNotNull, isNull } from 'drizzle-orm';
import { getTimestamp, type AppContext } from '../context.ts';
import { enqueueJobs } from '../jobs/queue.ts';
import { sendUnlessRejected } from '../mail/mailer.ts';
import { emailTemplates } from '../mail/templates.ts';
import { findProfileByEmail } from '../profiles/profiles.ts';
import { profiles } from '../profiles/tables.ts';
import { matchActiveInvitation, toInvitation } from './sent.ts';
import { invitations } from './tables.ts';

function matchUnsentInvitation(context: AppContext) {
  return and(
    isNotNull(invitations.email),
    isNull(invitations.emailedAt),
    matchActiveInvitation(getTimestamp(context)),
  );
}

export async function sendInvitationEmail(
  context: AppContext,
  invitationId: string,
): Promise<void> {
  const [row] = await context.db
    .select({ invitation: invitations, inviter: profiles })
    .from(invitations)
    .innerJoin(profiles, eq(profiles.id, invitations.inviterId))
    .where(and(eq(invitations.id, invitationId), matchUnsentInvitation(context)));
  const address = row?.invitation.email;
  if (!address) return;

  const { locale } = (await findProfileByEmail(context, address)) ?? row.inviter;
  const { url } = toInvitation(context, row.invitation);
  const content = emailTemplates[locale].renderInvitation(row.inviter.displayName, url);
  await sendUnlessRejected(context.mailer, { to: address, ...content });
  await context.db
    .update(invitations)
    .set({ emailedAt: getTimestamp(context) })
    .where(eq(invitations.id, invitationId));
}

export async function requeueUnsentInvitations(context: AppContext): Promise<void> {
  const isOverdue = between(
    invitations.createdAt,
    getTimestamp(context, -DAY_MS),
    getTimestamp(context, -MINUTE_MS),
  );
  const unsent = await context.db
    .select({ id: invitations.id })
    .from(invitations)
    .where(and(matchUnsentInvitation(context), isOverdue));
  await enqueueJobs(context, 'sendInvitationEmail', unsent);
}
