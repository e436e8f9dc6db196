import { NoticeRow } from '@/components/notifications/notice-row';
import { Button } from '@/components/ui/button';
import { CardList, createRows } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { useTranslation } from '@/context/appearance-context';
import { useApiMutation, useApiPages } from '@/hooks/use-api';
import { useBadges } from '@/hooks/use-notices';

export function NoticesScreen() {
  const { t } = useTranslation();
  const { unreadNoticeCount } = useBadges();
  const query = useApiPages('listNotices', {});
  const { mutate: markAllRead, isPending } = useApiMutation({
    mutationFn: (api) => api.markNoticesRead({ body: {} }),
    topics: ['notices'],
  });
  const rows = createRows({
    key: 'notices',
    items: query.data ?? [],
    renderItem: (notice) => <NoticeRow notice={notice} />,
    loadMore: query.loadMore,
  });
  return (
    <CardList
      rows={rows}
      header={
        unreadNoticeCount > 0 && (
          <Button
            variant="plain"
            icon="checkmark-done"
            label={t('notices.markAllRead')}
            isBusy={isPending}
            onPress={markAllRead}
          />
        )
      }
      placeholder={
        <QueryState query={query}>
          {() => <EmptyState icon="notifications-outline" message={t('notices.empty')} />}
        </QueryState>
      }
    />
  );
}
