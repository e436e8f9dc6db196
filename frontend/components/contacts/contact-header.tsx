import type { Contact } from '@pora/core/api';
import { formatTime, isSupportedTimeZone } from '@pora/core/time';
import { View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useSheets } from '@/context/sheet-context';
import { useApiMutation } from '@/hooks/use-api';
import { useOpenTab, useStackNavigation } from '@/hooks/use-stack-navigation';
import { useNow } from '@/hooks/use-time';
import { translateZoneCity } from '@/locales';
import { layout } from '@/styles/primitives';
import { Avatar } from '../ui/avatar';
import { Button } from '../ui/button';
import { RowCard } from '../ui/card';
import { ListRow } from '../ui/list-row';

interface ContactHeaderProps {
  contact: Contact;
}

export function ContactHeader({ contact: { id, displayName, timeZone } }: ContactHeaderProps) {
  const { t, locale } = useTranslation();
  const { askToConfirm } = useSheets();
  const navigation = useStackNavigation();
  const openTab = useOpenTab();
  const now = useNow();
  const city = translateZoneCity(timeZone, locale);
  const removal = useApiMutation({
    mutationFn: (api) => api.removeContact({ params: { id } }),
    topics: ['contacts'],
    onSuccess: () => openTab({ screen: 'Contacts' }),
  });
  const confirmRemoval = () =>
    askToConfirm({
      title: t('contacts.removeTitle'),
      body: t('contacts.removeBody', { name: displayName }),
      confirmLabel: t('contacts.remove'),
      isDestructive: true,
      onConfirm: removal.mutate,
    });

  return (
    <>
      <RowCard>
        <ListRow
          title={displayName}
          subtitle={isSupportedTimeZone(timeZone) ? `${city} · ${formatTime(now, timeZone)}` : city}
          leading={<Avatar name={displayName} />}
        />
      </RowCard>
      <View style={layout.wrap}>
        <Button
          isSmall
          icon="add"
          label={t('contacts.schedule')}
          onPress={() => navigation.navigate('NewMeeting', { contactId: id })}
          style={layout.grow}
        />
        <Button
          isSmall
          variant="danger"
          label={t('contacts.remove')}
          isBusy={removal.isPending}
          onPress={confirmRemoval}
        />
      </View>
    </>
  );
}
