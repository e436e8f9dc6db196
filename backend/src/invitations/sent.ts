import {
  ApiError,
  createPage,
  requireResource,
  type Invitation,
  type InvitationRequest,
  type Page,
  type ParsedRequest,
} from '@pora/core/api';
import { getInvitationStatus, getInvitationTerms } from '@pora/core/invitations';
import { and, eq, gt, isNull, lt, or, type SQLWrapper } from 'drizzle-orm';
import { findConnection } from '../contacts/connections.ts';
import { getTimestamp, type AppContext, type UserContext } from '../context.ts';
import { createKeyset } from '../db/columns.ts';
import { getOnlyRow, runTransaction } from '../db/database.ts';
import { enqueueJobs } from '../jobs/queue.ts';
import { publishChange } from '../live/broadcast.ts';
import { writePersonalNotices } from '../notifications/outbox.ts';
import { findProfileByEmail, lockProfiles } from '../profiles/profiles.ts';
import { generateToken } from '../secrets.ts';
import { invitations, type InvitationRow } from './tables.ts';

// 24 bytes encode to 32 base64url characters.
const TOKEN_BYTES = 24;

/** The SQL form of `getInvitationStatus(...) === 'active'`. */
export function matchActiveInvitation(now: string | SQLWrapper) {
  return and(
    isNull(invitations.revokedAt),
    or(isNull(invitations.maxUses), lt(invitations.uses, invitations.maxUses)),
    gt(invitations.expiresAt, now),
  );
}

export function toInvitation({ publicUrl, clock }: AppContext, row: InvitationRow): Invitation {
  const { revokedAt: _revokedAt, declinedAt: _declinedAt, emailedAt: _emailedAt, ...fields } = row;
  return {
    ...fields,
    url: `${publicUrl}/invite/${row.token}`,
    status: getInvitationStatus(row, clock.now()),
  };
}

/** Returns the addressee's profile ID, or nothing if they have no account or are a contact. */
async function listAddresseeIds(tx: UserContext, email: string | null): Promise<string[]> {
  const addressee = email && (await findProfileByEmail(tx, email));
  if (!addressee) return [];
  const connection = await findConnection(tx, addressee.id);
  return connection?.removedAt === null ? [] : [addressee.id];
}

/** Inviting an address again renews its active invitation instead of adding a second one. */
async function storeInvitation(
  tx: UserContext,
  terms: ReturnType<typeof getInvitationTerms>,
): Promise<InvitationRow> {
  const inviterId = tx.user.id;
  if (terms.email) {
    const [renewed] = await tx.db
      .update(invitations)
      .set({ ...terms, declinedAt: null, emailedAt: null })
      .where(
        and(
          eq(invitations.inviterId, inviterId),
          eq(invitations.email, terms.email),
          matchActiveInvitation(terms.createdAt),
        ),
      )
      .returning();
    if (renewed) return renewed;
  }
  const values = { ...terms, inviterId, token: generateToken(TOKEN_BYTES) };
  return getOnlyRow(await tx.db.insert(invitations).values(values).returning());
}

/** The response is the same whether or not `request.email` has an account. */
export async function createInvitation(
  context: UserContext,
  request: InvitationRequest,
): Promise<Invitation> {
  const terms = getInvitationTerms(request, context.clock.now());
  if (terms.email === context.user.email)
    throw new ApiError('own_invite', "`email` is the caller's own address");
  await context.rateLimiter.consumePoint(
    terms.email ? 'invitationEmail' : 'invitationLink',
    context.user.id,
  );

  return runTransaction(context, async (tx) => {
    await lockProfiles(tx);
    const row = await storeInvitation(tx, terms);
    if (row.email) await enqueueJobs(tx, 'sendInvitationEmail', [{ id: row.id }]);

    const addresseeIds = await listAddresseeIds(tx, row.email);
    await writePersonalNotices(tx, 'invitationReceived', addresseeIds);
    await publishChange(tx, [tx.user.id, ...addresseeIds], ['contacts']);
    return toInvitation(tx, row);
  });
}

export async function listSentInvitations(
  context: UserContext,
  page: ParsedRequest<'listSentInvitations'>['query'],
): Promise<Page<Invitation>> {
  const keyset = createKeyset([invitations.createdAt, invitations.id], 'desc', page.cursor);
  const rows = await context.db
    .select()
    .from(invitations)
    .where(
      and(
        eq(invitations.inviterId, context.user.id),
        matchActiveInvitation(getTimestamp(context)),
        page.channel && eq(invitations.channel, page.channel),
        keyset.filter,
      ),
    )
    .orderBy(...keyset.order)
    .limit(page.limit + 1);
  const items = rows.map((row) => toInvitation(context, row));
  return createPage(items, page.limit, ({ createdAt, id }) => [createdAt, id]);
}

export function revokeInvitation(context: UserContext, invitationId: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    const [row] = await tx.db
      .update(invitations)
      .set({ revokedAt: getTimestamp(tx) })
      .where(and(eq(invitations.id, invitationId), eq(invitations.inviterId, tx.user.id)))
      .returning();
    const addresseeIds = await listAddresseeIds(tx, requireResource(row, 'Invitation').email);
    await publishChange(tx, [tx.user.id, ...addresseeIds], ['contacts']);
  });
}
