import { useTranslation } from '@/context/appearance-context';
import { useProfileEditor } from '@/hooks/use-profile';
import { PushPermissionBanner } from '../notifications/push-permission-banner';
import { AppText } from '../ui/app-text';
import { RowCard } from '../ui/card';
import { SwitchRow } from '../ui/switch-row';

const TOGGLES = [
  'notifyProposals',
  'notifyOutcomes',
  'notifyInvitations',
  'notifyReminders',
] as const;

export function NotificationsSection() {
  const { t } = useTranslation();
  const { profile, updateProfile } = useProfileEditor();
  return (
    <>
      <RowCard title={t('screens.Notices')}>
        {TOGGLES.map((toggle) => (
          <SwitchRow
            key={toggle}
            title={t(`settings.notifications.${toggle}`)}
            value={profile[toggle]}
            onChange={(isOn) => updateProfile({ [toggle]: isOn })}
          />
        ))}
      </RowCard>
      <PushPermissionBanner />
      <AppText variant="detail" color="textMuted">
        {t('settings.emailFallback', { email: profile.email })}
      </AppText>
    </>
  );
}
