import { useTranslation } from '@/context/appearance-context';
import { useSignOut } from '@/hooks/use-sign-out';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { RowCard } from '../ui/card';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { confirmSignOut, confirmDeletion } = useSignOut();
  return (
    <RowCard title={t('settings.account')}>
      <ListRow
        title={t('screens.Privacy')}
        leading={<Icon name="shield-checkmark-outline" />}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        title={t('screens.Terms')}
        leading={<Icon name="document-text-outline" />}
        onPress={() => navigation.navigate('Terms')}
      />
      <ListRow
        title={t('settings.requestDeletion')}
        leading={<Icon name="trash-outline" color="danger" />}
        isDestructive
        onPress={confirmDeletion}
      />
      <ListRow
        title={t('settings.signOut')}
        leading={<Icon name="log-out-outline" />}
        onPress={confirmSignOut}
      />
    </RowCard>
  );
}
