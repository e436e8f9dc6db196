import type { Meeting, SearchRequest } from '@pora/core/api';
import { NoContacts } from '@/components/contacts/no-contacts';
import { SearchForm } from '@/components/scheduling/search-form';
import { QueryPlaceholder, QueryState } from '@/components/ui/query-state';
import { useContacts } from '@/hooks/use-contacts';
import { useOptionalMeeting } from '@/hooks/use-meeting';
import { toSearchRequest } from '@/hooks/use-search';
import type { ScreenProps } from '@/types/routes';

function createPrefill(source: Meeting, isReschedule: boolean): Partial<SearchRequest> {
  const request = { ...toSearchRequest(source), draftId: null };
  if (source.status === 'draft') return request;
  if (isReschedule) return { ...request, replacesId: source.id };
  return { ...request, replacesId: null, rangeStart: undefined, rangeEnd: undefined };
}

export function NewMeetingScreen({ route }: ScreenProps<'NewMeeting'>) {
  const { contactId, sourceId, mode } = route.params ?? {};
  const contactsQuery = useContacts();
  const sourceQuery = useOptionalMeeting(sourceId);
  if (sourceId && !sourceQuery.data) return <QueryPlaceholder query={sourceQuery} />;

  const prefill = sourceQuery.data
    ? createPrefill(sourceQuery.data, mode === 'reschedule')
    : { participantIds: contactId ? [contactId] : [] };
  return (
    <QueryState query={contactsQuery}>
      {(contacts) =>
        contacts.length === 0 ? (
          <NoContacts />
        ) : (
          <SearchForm key={sourceId} contacts={contacts} prefill={prefill} />
        )
      }
    </QueryState>
  );
}
