import type { Invitation } from '@pora/core/api';
import { useTranslation } from '@/context/appearance-context';
import { useApiPages } from '@/hooks/use-api';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { Avatar } from '../ui/avatar';
import { createRows } from '../ui/card-list';
import { ListRow } from '../ui/list-row';
import { InvitationRow } from './invitation-row';

export function useSentInvitationRows(channel: Invitation['channel']) {
  const { t } = useTranslation();
  const query = useApiPages('listSentInvitations', { channel });
  const rows = createRows({
    key: channel,
    title: t(channel === 'link' ? 'invitations.activeLinks' : 'contacts.sent'),
    items: query.data ?? [],
    renderItem: (invitation) => <InvitationRow invitation={invitation} />,
    loadMore: query.loadMore,
  });
  return { query, rows };
}

export function useReceivedInvitationRows() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data = [], loadMore } = useApiPages('listReceivedInvitations', {});
  return createRows({
    key: 'received',
    title: t('contacts.received'),
    items: data,
    renderItem: ({ inviterName, token }) => (
      <ListRow
        title={inviterName}
        subtitle={t('contacts.receivedDetail')}
        leading={<Avatar name={inviterName} />}
        onPress={() => navigation.navigate('AcceptInvite', { token })}
      />
    ),
    loadMore,
  });
}
