import { and, eq, isNotNull, isNull, or } from 'drizzle-orm';
import { deleteAllSessions } from '../auth/sessions.ts';
import { googleIdentities } from '../auth/tables.ts';
import { deleteGoogleLink } from '../calendars/google-link.ts';
import { deleteAllConnections } from '../contacts/connections.ts';
import { getTimestamp, type AppContext, type UserContext } from '../context.ts';
import { runTransaction } from '../db/database.ts';
import { invitations } from '../invitations/tables.ts';
import { enqueueJobs } from '../jobs/queue.ts';
import { withdrawFromMeetings } from '../meetings/withdrawal.ts';
import { notices } from '../notifications/tables.ts';
import { lockProfiles } from './profiles.ts';
import { profiles } from './tables.ts';

/** Ends all access and hides the person at once. The `eraseProfile` job deletes the rest. */
export function closeAccount(context: UserContext): Promise<void> {
  return runTransaction(context, async (tx) => {
    const { id, email } = await lockProfiles(tx);
    await tx.db
      .update(profiles)
      .set({ deletionRequestedAt: getTimestamp(tx) })
      .where(eq(profiles.id, id));
    await withdrawFromMeetings(tx);
    await deleteAllConnections(tx);
    await tx.db
      .delete(invitations)
      .where(or(eq(invitations.inviterId, id), eq(invitations.email, email)));
    await tx.db.delete(notices).where(and(eq(notices.subjectId, id), isNull(notices.meetingId)));
    await tx.db.delete(googleIdentities).where(eq(googleIdentities.userId, id));
    await deleteGoogleLink(tx);
    await deleteAllSessions(tx);
    await enqueueJobs(tx, 'eraseProfile', [{ id }]);
  });
}

const isClosedProfile = isNotNull(profiles.deletionRequestedAt);

/** Foreign keys cascade the delete to everything that the person owned. */
export async function eraseProfile({ db }: AppContext, profileId: string): Promise<void> {
  await db.delete(profiles).where(and(eq(profiles.id, profileId), isClosedProfile));
}

export async function requeueErasures(context: AppContext): Promise<void> {
  const closed = await context.db.select({ id: profiles.id }).from(profiles).where(isClosedProfile);
  await enqueueJobs(context, 'eraseProfile', closed);
}
