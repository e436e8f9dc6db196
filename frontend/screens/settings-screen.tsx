import { AccountSection } from '@/components/settings/account-section';
import { AppearanceSection } from '@/components/settings/appearance-section';
import { CalendarsSection } from '@/components/settings/calendars-section';
import { NotificationsSection } from '@/components/settings/notifications-section';
import { ProfileSection } from '@/components/settings/profile-section';
import { WorkWindowSection } from '@/components/settings/work-window-section';
import { Screen } from '@/components/ui/screen';

export function SettingsScreen() {
  return (
    <Screen isRefreshable>
      <ProfileSection />
      <AppearanceSection />
      <WorkWindowSection />
      <CalendarsSection />
      <NotificationsSection />
      <AccountSection />
    </Screen>
  );
}
