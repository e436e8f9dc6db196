import { useState } from 'react';
import { MIN_COUNT_FOR_SEARCH } from '@/components/contacts/contact-search';
import {
  useReceivedInvitationRows,
  useSentInvitationRows,
} from '@/components/contacts/use-invitation-rows';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { CardList, createRows } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { ScreenBar } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/text-field';
import { useTranslation } from '@/context/appearance-context';
import { useContacts } from '@/hooks/use-contacts';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { translateZoneCity } from '@/locales';
import { includesText } from '@/services/text-search';

export function ContactsScreen() {
  const { t, locale } = useTranslation();
  const navigation = useStackNavigation();
  const [searchText, setSearchText] = useState('');
  const query = useContacts();
  const contacts = query.data ?? [];
  const receivedRows = useReceivedInvitationRows();
  const sentRows = useSentInvitationRows('email').rows;
  const contactRows = createRows({
    key: 'contacts',
    title: t('screens.Contacts'),
    items: contacts.filter(({ displayName }) => includesText(displayName, searchText)),
    renderItem: ({ id, displayName, timeZone }) => (
      <ListRow
        title={displayName}
        subtitle={translateZoneCity(timeZone, locale)}
        leading={<Avatar name={displayName} />}
        onPress={() => navigation.navigate('ContactDetail', { contactId: id })}
      />
    ),
  });
  const renderEmptyState = () => (
    <EmptyState
      icon="people-outline"
      message={t(searchText ? 'contacts.noMatch' : 'contacts.empty')}
    />
  );

  return (
    <>
      <ScreenBar>
        <Button
          variant="accent"
          icon="person-add"
          label={t('screens.Invite')}
          onPress={() => navigation.navigate('Invite')}
        />
        {(contacts.length >= MIN_COUNT_FOR_SEARCH || searchText !== '') && (
          <SearchField
            label={t('contacts.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
      </ScreenBar>
      <CardList
        rows={searchText ? contactRows : [...receivedRows, ...contactRows, ...sentRows]}
        placeholder={<QueryState query={query}>{renderEmptyState}</QueryState>}
      />
    </>
  );
}
