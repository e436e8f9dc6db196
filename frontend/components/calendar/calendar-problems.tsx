import { openSettings } from 'expo-linking';
import { useTranslation } from '@/context/appearance-context';
import { useRuntime } from '@/context/runtime-context';
import { useCalendarLinks, useConnectGoogle } from '@/hooks/use-calendar-links';
import { useDeviceEvents } from '@/hooks/use-calendar-sync';
import { usePermission } from '@/hooks/use-permission';
import { Banner } from '../ui/banner';

/** One banner for each linked calendar that can no longer be read. */
export function CalendarProblems() {
  const { t } = useTranslation();
  const { googleLink, deviceLink } = useCalendarLinks();
  const { permission } = usePermission('calendar', useRuntime().deviceCalendar);
  const { mutate: connectGoogle, isPending } = useConnectGoogle();
  const deviceRead = useDeviceEvents();
  return (
    <>
      {deviceRead.isError && (
        <Banner
          tone="warning"
          message={t('settings.deviceError')}
          actions={[{ label: t('common.retry'), onPress: () => void deviceRead.refetch() }]}
        />
      )}
      {googleLink?.status === 'error' && (
        <Banner
          tone="warning"
          message={t('settings.googleError')}
          actions={[{ label: t('settings.reconnect'), isBusy: isPending, onPress: connectGoogle }]}
        />
      )}
      {deviceLink && permission && permission !== 'granted' && (
        <Banner
          tone="warning"
          icon="calendar"
          message={t('settings.permissionNeeded')}
          actions={[{ label: t('common.openSettings'), onPress: () => void openSettings() }]}
        />
      )}
    </>
  );
}
