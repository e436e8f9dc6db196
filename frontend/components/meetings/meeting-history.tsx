import type { ReactNode } from 'react';
import { useTranslation } from '@/context/appearance-context';
import { CardList } from '../ui/card-list';
import { EmptyState } from '../ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/floating-button';
import { QueryState } from '../ui/query-state';
import { useMeetingRows } from './use-meeting-rows';

interface MeetingHistoryProps {
  contactId?: string;
  header: ReactNode;
}

export function MeetingHistory({ contactId, header }: MeetingHistoryProps) {
  const { t } = useTranslation();
  const { query, rows } = useMeetingRows('history', contactId);
  const renderEmptyState = () => (
    <EmptyState icon="time-outline" message={t('meetings.historyEmpty')} />
  );
  return (
    <CardList
      rows={rows}
      header={header}
      bottomPadding={FLOATING_BUTTON_CLEARANCE}
      placeholder={<QueryState query={query}>{renderEmptyState}</QueryState>}
    />
  );
}
