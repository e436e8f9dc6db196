import {
  assertNoFieldErrors,
  displayNameSchema,
  LIMITS,
  type DeviceDefaults,
  type Profile,
  type ProfileUpdate,
} from '../api/index.ts';
import { toIsoInstant, type Instant } from '../time/index.ts';

export interface Registration extends DeviceDefaults {
  email: string;
  /** The name that the identity provider reported, if any. */
  name?: string;
}

/** "anna.nowak+work@example.com" gives "Anna Nowak". The domain is never part of the name. */
function deriveDisplayName(email: string): string {
  const words = email.replace(/[+@].*/, '').match(/[a-z0-9]+/g) ?? ['Pora'];
  const name = words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
  return name.slice(0, LIMITS.displayNameLength).trim();
}

export function createProfile(id: string, registration: Registration, now: Instant): Profile {
  const { email, timeZone, locale } = registration;
  const providerName = displayNameSchema.safeParse(registration.name);
  return {
    id,
    authUserId: id,
    email,
    displayName: providerName.data ?? deriveDisplayName(email),
    hasCustomName: providerName.success,
    timeZone,
    locale,
    theme: 'system',
    workStart: 7 * 60,
    workEnd: 21 * 60,
    blockFromBusy: true,
    notifyProposals: true,
    notifyOutcomes: true,
    notifyInvitations: true,
    notifyReminders: true,
    createdAt: toIsoInstant(now),
    deletionRequestedAt: null,
  };
}

export function applyProfileUpdate(profile: Profile, update: ProfileUpdate): Profile {
  const hasCustomName = profile.hasCustomName || update.displayName !== undefined;
  const updated = { ...profile, ...update, hasCustomName };
  if (updated.workEnd <= updated.workStart) {
    assertNoFieldErrors({ workEnd: 'must be greater than workStart' });
  }
  return updated;
}
