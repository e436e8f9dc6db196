import {
  ApiError,
  createPage,
  requireResource,
  type Contact,
  type Page,
  type PageQuery,
} from '@pora/core/api';
import { and, eq, isNull, or, sql, type SQLWrapper } from 'drizzle-orm';
import { getTimestamp, type UserContext } from '../context.ts';
import { createKeyset } from '../db/columns.ts';
import { defineStatement, runTransaction, type Database } from '../db/database.ts';
import { publishChange } from '../live/broadcast.ts';
import { lockProfiles } from '../profiles/profiles.ts';
import { profiles } from '../profiles/tables.ts';
import { connections } from './tables.ts';

/** Matches the row for two users, whichever column each is in. */
export function matchPair(firstId: string | SQLWrapper, secondId: string | SQLWrapper) {
  return and(
    eq(connections.userA, sql`least(${firstId}::uuid, ${secondId}::uuid)`),
    eq(connections.userB, sql`greatest(${firstId}::uuid, ${secondId}::uuid)`),
  );
}

/** A subquery with one row per current contact of `userId`. */
function selectContacts(db: Database, userId: string | SQLWrapper) {
  const selectSide = (ownColumn: 'userA' | 'userB', otherColumn: 'userA' | 'userB') =>
    db
      .select({ id: connections[otherColumn], connectedAt: connections.createdAt })
      .from(connections)
      .where(and(eq(connections[ownColumn], userId), isNull(connections.removedAt)));
  return selectSide('userA', 'userB').unionAll(selectSide('userB', 'userA')).as('contacts');
}

const getContactFilterStatement = defineStatement((db) => {
  const contacts = selectContacts(db, sql.placeholder('userId'));
  return db
    .select({ id: contacts.id })
    .from(contacts)
    .where(sql`${contacts.id} = any(${sql.placeholder('personIds')})`)
    .prepare('filter_contacts');
});

export async function assertContacts(
  { db, user }: UserContext,
  personIds: string[],
): Promise<void> {
  const contacts = await getContactFilterStatement(db).execute({ userId: user.id, personIds });
  const unknownId = personIds.find((personId) => !contacts.some(({ id }) => id === personId));
  if (unknownId)
    throw new ApiError('not_a_contact', `${unknownId} is not one of the caller's contacts`);
}

export async function listContactIds({ db, user }: UserContext): Promise<string[]> {
  const contacts = await db.select().from(selectContacts(db, user.id));
  return contacts.map(({ id }) => id);
}

export async function listContacts(
  { db, user }: UserContext,
  page: PageQuery,
): Promise<Page<Contact>> {
  const contacts = selectContacts(db, user.id);
  const keyset = createKeyset([contacts.connectedAt, contacts.id], 'asc', page.cursor);
  const { id, displayName, timeZone } = profiles;
  const rows = await db
    .select({ id, displayName, timeZone, connectedAt: contacts.connectedAt })
    .from(contacts)
    .innerJoin(profiles, eq(profiles.id, contacts.id))
    .where(keyset.filter)
    .orderBy(...keyset.order)
    .limit(page.limit + 1);
  return createPage(rows, page.limit, (contact) => [contact.connectedAt, contact.id]);
}

export async function findConnection({ db, user }: UserContext, otherId: string) {
  const [connection] = await db.select().from(connections).where(matchPair(user.id, otherId));
  return connection;
}

/** Returns the connection's creation time. */
export async function createConnection(
  tx: UserContext,
  otherId: string,
  invitationId: string,
): Promise<string> {
  const [userA, userB] = tx.user.id < otherId ? [tx.user.id, otherId] : [otherId, tx.user.id];
  const row = { userA, userB, invitationId, createdAt: getTimestamp(tx), removedAt: null };
  await tx.db
    .insert(connections)
    .values(row)
    .onConflictDoUpdate({ target: [connections.userA, connections.userB], set: row });
  await publishChange(tx, [userA, userB], ['contacts']);
  return row.createdAt;
}

export function removeContact(context: UserContext, contactId: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    await lockProfiles(tx, [contactId]);
    const [removed] = await tx.db
      .update(connections)
      .set({ removedAt: getTimestamp(tx) })
      .where(and(matchPair(tx.user.id, contactId), isNull(connections.removedAt)))
      .returning();
    requireResource(removed, 'Contact');
    await publishChange(tx, [tx.user.id, contactId], ['contacts']);
  });
}

export async function deleteAllConnections(tx: UserContext): Promise<void> {
  await publishChange(tx, await listContactIds(tx), ['contacts', 'meetings', 'notices']);
  await tx.db
    .delete(connections)
    .where(or(eq(connections.userA, tx.user.id), eq(connections.userB, tx.user.id)));
}
