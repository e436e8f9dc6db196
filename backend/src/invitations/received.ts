import { createPage, type Page, type PageQuery, type ReceivedInvitation } from '@pora/core/api';
import { and, eq, gte, isNull, notExists, or, type SQLWrapper } from 'drizzle-orm';
import { matchPair } from '../contacts/connections.ts';
import { connections } from '../contacts/tables.ts';
import { getTimestamp, type UserContext } from '../context.ts';
import { createKeyset } from '../db/columns.ts';
import type { Database } from '../db/database.ts';
import { profiles } from '../profiles/tables.ts';
import { matchActiveInvitation } from './sent.ts';
import { invitations } from './tables.ts';

type Operands = Record<'userId' | 'email' | 'now', string | SQLWrapper>;

/** Matches the undeclined invitations to `email` that `userId` can still accept. */
export function matchReceivedInvitation(db: Database, { userId, email, now }: Operands) {
  const blockingConnections = db
    .select()
    .from(connections)
    .where(
      and(
        matchPair(userId, invitations.inviterId),
        or(isNull(connections.removedAt), gte(connections.removedAt, invitations.createdAt)),
      ),
    );
  return and(
    eq(invitations.email, email),
    isNull(invitations.declinedAt),
    matchActiveInvitation(now),
    notExists(blockingConnections),
  );
}

export async function listReceivedInvitations(
  context: UserContext,
  page: PageQuery,
): Promise<Page<ReceivedInvitation>> {
  const { db, user } = context;
  const operands = { userId: user.id, email: user.email, now: getTimestamp(context) };
  const keyset = createKeyset([invitations.createdAt, invitations.id], 'desc', page.cursor);
  const { id, token, createdAt } = invitations;
  const rows = await db
    .select({ id, token, createdAt, inviterName: profiles.displayName })
    .from(invitations)
    .innerJoin(profiles, eq(profiles.id, invitations.inviterId))
    .where(and(matchReceivedInvitation(db, operands), keyset.filter))
    .orderBy(...keyset.order)
    .limit(page.limit + 1);
  return createPage(rows, page.limit, (row) => [row.createdAt, row.id]);
}
