import { openSettings } from 'expo-linking';
import { useAccount } from '@/context/account-context';
import { useTranslation } from '@/context/appearance-context';
import { usePermission } from '@/hooks/use-permission';
import { useDismissiblePrompt } from '@/hooks/use-preferences';
import { Banner } from '../ui/banner';

interface PushPermissionBannerProps {
  /** An offer can be dismissed for good and is never repeated after a denial. */
  isOffer?: boolean;
}

/** Explains notifications before the system asks, and leads to the system settings after a denial. */
export function PushPermissionBanner({ isOffer }: PushPermissionBannerProps) {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePermission('push', useAccount().push);
  const { isDismissed, dismissPrompt } = useDismissiblePrompt('push');

  if (permission === 'denied' && !isOffer) {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        message={t('notices.denied')}
        actions={[{ label: t('common.openSettings'), onPress: () => void openSettings() }]}
      />
    );
  }
  if (permission !== 'undetermined' || (isOffer && isDismissed)) return null;
  const enableAction = { label: t('notices.enable'), onPress: requestPermission };
  const dismissAction = {
    label: t('common.notNow'),
    variant: 'plain',
    onPress: dismissPrompt,
  } as const;
  return (
    <Banner
      icon="notifications"
      message={t('notices.prompt')}
      actions={isOffer ? [enableAction, dismissAction] : [enableAction]}
    />
  );
}
