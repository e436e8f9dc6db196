import { ApiError, type Meeting } from '@pora/core/api';
import { listParticipantIds } from '@pora/core/meetings';
import { eq } from 'drizzle-orm';
import type { UserContext } from '../context.ts';
import { lockProfiles } from '../profiles/profiles.ts';
import { loadMeeting, type StoredMeeting } from './store.ts';
import { meetings } from './tables.ts';

interface LockedMeeting extends StoredMeeting {
  /** The meeting that a draft would replace. */
  replaced: Meeting | null;
}

async function loadWithReplaced(tx: UserContext, meetingId: string): Promise<LockedMeeting> {
  const { meeting, draft } = await loadMeeting(tx, meetingId);
  const replaced = draft && meeting.replacesId ? await loadMeeting(tx, meeting.replacesId) : null;
  return { meeting, draft, replaced: replaced?.meeting ?? null };
}

function listAffectedIds({ meeting, replaced }: LockedMeeting): string[] {
  return [...listParticipantIds(meeting), ...(replaced ? listParticipantIds(replaced) : [])];
}

/**
 * Locks a meeting and its people, then returns its current state. Locking the people serializes
 * transitions of different meetings that share one, so each clash check sees the other's result.
 */
export async function lockMeeting(tx: UserContext, meetingId: string): Promise<LockedMeeting> {
  const lockedIds = listAffectedIds(await loadWithReplaced(tx, meetingId));
  await lockProfiles(tx, lockedIds);
  await tx.db
    .select({ id: meetings.id })
    .from(meetings)
    .where(eq(meetings.id, meetingId))
    .for('no key update');

  const current = await loadWithReplaced(tx, meetingId);
  if (!listAffectedIds(current).every((id) => lockedIds.includes(id))) {
    throw new ApiError('slot_unavailable', "A concurrent search changed the draft's participants");
  }
  return current;
}
