import { sql } from 'drizzle-orm';
import { check, index, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.ts';
import { invitations } from '../invitations/tables.ts';
import { createProfileReference } from '../profiles/tables.ts';

export const connections = pgTable(
  'connections',
  {
    id: uuid().primaryKey().defaultRandom(),
    userA: createProfileReference(),
    userB: createProfileReference(),
    invitationId: uuid().references(() => invitations.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
    /** The row is kept after a removal so that older invitations cannot reconnect the pair. */
    removedAt: instant(),
  },
  (table) => [
    unique('connections_pair_key').on(table.userA, table.userB),
    index('connections_user_b_index').on(table.userB, table.userA),
    index('connections_invitation_index').on(table.invitationId),
    check('connections_pair_order_check', sql`${table.userA} < ${table.userB}`),
  ],
);
