import { listItemsOnDate } from '@pora/core/calendar';
import { listDates } from '@pora/core/time';
import { useTranslation } from '@/context/appearance-context';
import { UPCOMING_DAY_COUNT, useUpcomingItems } from '@/hooks/use-calendar-items';
import { useProfile } from '@/hooks/use-profile';
import { useTimeFormatters, useToday } from '@/hooks/use-time';
import { CardList, createRows } from '../ui/card-list';
import { EmptyState } from '../ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/floating-button';
import { QueryState } from '../ui/query-state';
import { ItemRow } from './item-row';

export function UpcomingList() {
  const { t } = useTranslation();
  const { formatDay } = useTimeFormatters();
  const { timeZone } = useProfile();
  const query = useUpcomingItems();
  const rows = listDates(useToday(), UPCOMING_DAY_COUNT).flatMap((date) =>
    createRows({
      key: date,
      title: formatDay(date, 'long'),
      items: listItemsOnDate(query.data ?? [], date, timeZone),
      renderItem: (item) => <ItemRow item={item} />,
    }),
  );
  return (
    <CardList
      rows={rows}
      bottomPadding={FLOATING_BUTTON_CLEARANCE}
      placeholder={
        <QueryState query={query}>
          {() => <EmptyState icon="calendar-clear-outline" message={t('calendar.empty')} />}
        </QueryState>
      }
    />
  );
}
