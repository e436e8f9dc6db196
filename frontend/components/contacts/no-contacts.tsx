import { useTranslation } from '@/context/appearance-context';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { EmptyState } from '../ui/empty-state';

export function NoContacts() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="people-outline"
      message={t('contacts.empty')}
      action={{ label: t('screens.Invite'), onPress: () => navigation.navigate('Invite') }}
    />
  );
}
