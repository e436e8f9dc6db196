import type { MeetingView } from '@pora/core/api';
import { useTranslation } from '@/context/appearance-context';
import { useApiPages } from '@/hooks/use-api';
import { createRows } from '../ui/card-list';
import { MeetingRow } from './meeting-row';

const PAGE_SIZE = 20;

/** One paged meeting list as a `CardList` section. */
export function useMeetingRows(view: MeetingView, contactId?: string) {
  const { t } = useTranslation();
  const query = useApiPages('listMeetings', { view, contactId, limit: PAGE_SIZE });
  const rows = createRows({
    key: view,
    title: t(view === 'history' ? 'meetings.history' : `meetings.views.${view}`),
    items: query.data ?? [],
    renderItem: (meeting) => <MeetingRow meeting={meeting} />,
    loadMore: query.loadMore,
  });
  return { query, rows };
}
