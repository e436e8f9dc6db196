import { View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useSheets } from '@/context/sheet-context';
import { useApiMutation } from '@/hooks/use-api';
import { useCalendarLinks, useConnectGoogle } from '@/hooks/use-calendar-links';
import { useTimeFormatters } from '@/hooks/use-time';
import { layout } from '@/styles/primitives';
import { Button } from '../ui/button';
import { ListRow } from '../ui/list-row';

export function GoogleCalendarRow() {
  const { t } = useTranslation();
  const { askToConfirm } = useSheets();
  const { formatDateTime } = useTimeFormatters();
  const { googleLink } = useCalendarLinks();
  const connection = useConnectGoogle();
  const disconnection = useApiMutation({
    mutationFn: (api) => api.unlinkGoogleCalendar(),
    topics: ['calendars'],
  });

  const syncText = googleLink?.lastSyncAt
    ? t('settings.syncedAt', { time: formatDateTime(Date.parse(googleLink.lastSyncAt)) })
    : t('settings.notSynced');
  const confirmDisconnection = () =>
    askToConfirm({
      title: t('settings.disconnectTitle'),
      body: t('settings.disconnectBody'),
      confirmLabel: t('settings.disconnect'),
      isDestructive: true,
      onConfirm: disconnection.mutate,
    });

  return (
    <ListRow title={t('settings.google')} subtitle={googleLink && syncText}>
      <View style={[layout.wrap, layout.rowActions]}>
        {googleLink ? (
          <Button
            variant="secondary"
            isSmall
            label={t('settings.disconnect')}
            isBusy={disconnection.isPending}
            onPress={confirmDisconnection}
          />
        ) : (
          <Button
            variant="secondary"
            isSmall
            icon="logo-google"
            label={t('settings.connect')}
            isBusy={connection.isPending}
            onPress={connection.mutate}
          />
        )}
      </View>
    </ListRow>
  );
}
