import { transitionMeeting } from '@pora/core/meetings';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { UserContext } from '../context.ts';
import { matchEndingAfter } from './lists.ts';
import { meetingFields, saveTransitions } from './store.ts';
import { meetingParticipants, meetings } from './tables.ts';

/** Removes a deleted account from its future meetings and erases the titles that it wrote. */
export async function withdrawFromMeetings(tx: UserContext): Promise<void> {
  const actorId = tx.user.id;
  const now = tx.clock.now();
  // The caller's profile lock excludes other transitions; the row locks exclude other deletions.
  const futureMeetings = await tx.db
    .select({ id: meetings.id })
    .from(meetingParticipants)
    .innerJoin(meetings, eq(meetings.id, meetingParticipants.meetingId))
    .where(and(eq(meetingParticipants.userId, actorId), matchEndingAfter(now)))
    .orderBy(meetings.id)
    .for('no key update', { of: meetings });
  const lockedMeetings = await tx.db
    .select(meetingFields)
    .from(meetings)
    .where(
      inArray(
        meetings.id,
        futureMeetings.map(({ id }) => id),
      ),
    );
  await saveTransitions(
    tx,
    lockedMeetings.map((meeting) =>
      transitionMeeting({ meeting, actorId, now }, { type: 'withdraw' }),
    ),
  );

  const isOrganizer = eq(meetings.organizerId, actorId);
  await tx.db.delete(meetings).where(and(isOrganizer, isNotNull(meetings.draft)));
  await tx.db.update(meetings).set({ title: null }).where(isOrganizer);
}
