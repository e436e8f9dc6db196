import type { Profile, ProfileUpdate } from '@pora/core/api';
import { applyProfileUpdate } from '@pora/core/profiles';
import { eq } from 'drizzle-orm';
import { deleteAllDeviceBusy } from '../calendars/device-link.ts';
import { listContactIds } from '../contacts/connections.ts';
import type { UserContext } from '../context.ts';
import { runTransaction } from '../db/database.ts';
import { publishChange } from '../live/broadcast.ts';
import { lockProfiles } from './profiles.ts';
import { profiles } from './tables.ts';

export function updateProfile(context: UserContext, update: ProfileUpdate): Promise<Profile> {
  return runTransaction(context, async (tx) => {
    const profile = applyProfileUpdate(await lockProfiles(tx), update);
    await tx.db.update(profiles).set(profile).where(eq(profiles.id, profile.id));
    if (update.blockFromBusy === false) await deleteAllDeviceBusy(tx);

    await publishChange(tx, [profile.id], ['profile']);
    if (update.displayName ?? update.timeZone) {
      await publishChange(tx, await listContactIds(tx), ['contacts', 'meetings']);
    }
    return profile;
  });
}
