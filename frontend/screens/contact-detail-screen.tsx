import { ContactHeader } from '@/components/contacts/contact-header';
import { ContactWeek } from '@/components/contacts/contact-week';
import { MeetingHistory } from '@/components/meetings/meeting-history';
import { useContacts } from '@/hooks/use-contacts';
import type { ScreenProps } from '@/types/routes';

export function ContactDetailScreen({ route }: ScreenProps<'ContactDetail'>) {
  const { contactId } = route.params;
  const contact = useContacts().data?.find(({ id }) => id === contactId);
  const header = (
    <>
      {contact && <ContactHeader contact={contact} />}
      <ContactWeek contactId={contactId} />
    </>
  );
  return <MeetingHistory contactId={contactId} header={header} />;
}
