import { useTranslation } from '@/context/appearance-context';
import { useRuntime } from '@/context/runtime-context';
import { useSheets } from '@/context/sheet-context';
import { useApiMutation } from '@/hooks/use-api';
import { useCalendarLinks } from '@/hooks/use-calendar-links';
import { usePermission } from '@/hooks/use-permission';
import { SwitchRow } from '../ui/switch-row';

export function DeviceCalendarRow() {
  const { t } = useTranslation();
  const { askToConfirm } = useSheets();
  const { deviceLink } = useCalendarLinks();
  const { requestPermission } = usePermission('calendar', useRuntime().deviceCalendar);
  const linking = useApiMutation({
    mutationFn: (api) => api.linkDeviceCalendar(),
    topics: ['calendars'],
    onSuccess: requestPermission,
  });
  const unlinking = useApiMutation({
    mutationFn: (api) => api.unlinkDeviceCalendar(),
    topics: ['calendars'],
  });

  function handleChange(isEnabled: boolean): void {
    if (!isEnabled) return unlinking.mutate();
    askToConfirm({
      title: t('settings.device'),
      body: t('settings.deviceDisclosure'),
      confirmLabel: t('settings.enable'),
      onConfirm: linking.mutate,
    });
  }

  return (
    <SwitchRow
      title={t('settings.device')}
      value={deviceLink !== undefined}
      onChange={handleChange}
    />
  );
}
