import type { Contact } from '@pora/core/api';
import { useState } from 'react';
import { useTranslation } from '@/context/appearance-context';
import { useSheets } from '@/context/sheet-context';
import { useContacts } from '@/hooks/use-contacts';
import { ContactSearch } from '../contacts/contact-search';
import { Avatar } from '../ui/avatar';
import { Button } from '../ui/button';
import { FieldButton } from '../ui/field-button';
import { ListRow } from '../ui/list-row';
import { MeetingHistory } from './meeting-history';

interface ContactFilterProps {
  onSelect: (contact?: Contact) => void;
}

function ContactFilter({ onSelect }: ContactFilterProps) {
  const { t } = useTranslation();
  const { data: contacts = [] } = useContacts();
  return (
    <>
      <Button variant="secondary" label={t('meetings.everyone')} onPress={onSelect} />
      <ContactSearch
        contacts={contacts}
        renderContact={(contact) => (
          <ListRow
            key={contact.id}
            title={contact.displayName}
            leading={<Avatar name={contact.displayName} />}
            onPress={() => onSelect(contact)}
          />
        )}
      />
    </>
  );
}

export function FilteredHistory() {
  const { t } = useTranslation();
  const { showSheet, closeSheet } = useSheets();
  const [contact, setContact] = useState<Contact>();

  function selectContact(selected?: Contact): void {
    closeSheet();
    setContact(selected);
  }

  const openFilter = () =>
    showSheet(t('meetings.filter'), <ContactFilter onSelect={selectContact} />);
  const filterButton = (
    <FieldButton
      label={t('meetings.filter')}
      valueText={contact?.displayName ?? t('meetings.everyone')}
      icon="funnel-outline"
      onPress={openFilter}
    />
  );
  return <MeetingHistory contactId={contact?.id} header={filterButton} />;
}
