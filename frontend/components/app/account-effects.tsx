import { useDeviceBusyUpload, useGoogleSync } from '@/hooks/use-calendar-sync';
import { useAppIconBadge, useIncomingNotices } from '@/hooks/use-notices';
import { useProfileSync } from '@/hooks/use-profile-sync';
import { usePushRegistration } from '@/hooks/use-push-registration';
import { useReminderSync } from '@/hooks/use-reminder-sync';
import { useQueueToasts } from '@/hooks/use-save-status';

/** The background work of a signed-in app, which runs whichever screen is open. */
export function AccountEffects() {
  useProfileSync();
  useQueueToasts();
  usePushRegistration();
  useIncomingNotices();
  useAppIconBadge();
  useReminderSync();
  useGoogleSync();
  useDeviceBusyUpload();
  return null;
}
