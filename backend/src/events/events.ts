import {
  createPage,
  requireResource,
  type EventFields,
  type Page,
  type ParsedRequest,
  type PersonalEvent,
} from '@pora/core/api';
import { and, eq, gte, isNotNull, not } from 'drizzle-orm';
import { getTimestamp, type UserContext } from '../context.ts';
import { createKeyset } from '../db/columns.ts';
import { publishChange } from '../live/broadcast.ts';
import { personalEvents } from './tables.ts';

export function matchOwnEvents({ user }: UserContext) {
  return and(eq(personalEvents.ownerId, user.id), not(personalEvents.deleted));
}

function matchOwnEvent(context: UserContext, eventId: string) {
  return and(eq(personalEvents.id, eventId), matchOwnEvents(context));
}

async function publishWrite(context: UserContext, rows: PersonalEvent[]): Promise<PersonalEvent> {
  const event = requireResource(rows[0], 'Event');
  await publishChange(context, [event.ownerId], ['events']);
  return event;
}

export async function listEvents(
  context: UserContext,
  { from, filter, cursor, limit }: ParsedRequest<'listEvents'>['query'],
): Promise<Page<PersonalEvent>> {
  const keyset = createKeyset([personalEvents.startAt, personalEvents.id], 'asc', cursor);
  const rows = await context.db
    .select()
    .from(personalEvents)
    .where(
      and(
        matchOwnEvents(context),
        from ? gte(personalEvents.startAt, from) : undefined,
        filter === 'withReminder' ? isNotNull(personalEvents.reminderMin) : undefined,
        keyset.filter,
      ),
    )
    .orderBy(...keyset.order)
    .limit(limit + 1);
  return createPage(rows, limit, ({ startAt, id }) => [startAt, id]);
}

export async function getEvent(context: UserContext, eventId: string): Promise<PersonalEvent> {
  const [event] = await context.db
    .select()
    .from(personalEvents)
    .where(matchOwnEvent(context, eventId));
  return requireResource(event, 'Event');
}

/** A retry with the same `id` updates the event that the first attempt created. */
export async function createEvent(
  context: UserContext,
  { id, ...fields }: EventFields & { id?: string },
): Promise<PersonalEvent> {
  const values = { ...fields, updatedAt: getTimestamp(context) };
  const rows = await context.db
    .insert(personalEvents)
    .values({ ...values, id, ownerId: context.user.id })
    .onConflictDoUpdate({
      target: personalEvents.id,
      set: values,
      setWhere: matchOwnEvents(context),
    })
    .returning();
  return publishWrite(context, rows);
}

export async function updateEvent(
  context: UserContext,
  eventId: string,
  fields: Partial<PersonalEvent>,
): Promise<PersonalEvent> {
  const rows = await context.db
    .update(personalEvents)
    .set({ ...fields, updatedAt: getTimestamp(context) })
    .where(matchOwnEvent(context, eventId))
    .returning();
  return publishWrite(context, rows);
}

export async function deleteEvent(context: UserContext, eventId: string): Promise<void> {
  await updateEvent(context, eventId, { deleted: true, title: '' });
}
