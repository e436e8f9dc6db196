import type { Contact } from '@pora/core/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/context/appearance-context';
import { includesText } from '@/services/text-search';
import { AppText } from '../ui/app-text';
import { RowCard } from '../ui/card';
import { SearchField } from '../ui/text-field';

const MAX_RESULT_COUNT = 5;
export const MIN_COUNT_FOR_SEARCH = 4;

interface ContactSearchProps {
  contacts: Contact[];
  /** Matching contacts with these IDs are listed even beyond the result limit. */
  pinnedIds?: string[];
  renderContact: (contact: Contact) => ReactNode;
}

/** A short, searchable contact list for use inside a form or a sheet. */
export function ContactSearch({ contacts, pinnedIds, renderContact }: ContactSearchProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = contacts.filter(({ displayName }) => includesText(displayName, query));
  const shown = matches.filter(
    ({ id }, index) => index < MAX_RESULT_COUNT || pinnedIds?.includes(id),
  );
  const hiddenCount = matches.length - shown.length;
  return (
    <>
      {contacts.length >= MIN_COUNT_FOR_SEARCH && (
        <SearchField label={t('contacts.search')} value={query} onChangeText={setQuery} />
      )}
      <RowCard>{shown.map(renderContact)}</RowCard>
      {(hiddenCount > 0 || shown.length === 0) && (
        <AppText variant="detail" color="textMuted">
          {hiddenCount > 0
            ? t('scheduling.moreContacts', { count: hiddenCount })
            : t('contacts.noMatch')}
        </AppText>
      )}
    </>
  );
}
