import { useTranslation } from '@/context/appearance-context';
import { CardList } from '../ui/card-list';
import { EmptyState } from '../ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/floating-button';
import { QueryPlaceholder } from '../ui/query-state';
import { useMeetingRows } from './use-meeting-rows';

export function ActiveMeetings() {
  const { t } = useTranslation();
  const sections = [
    useMeetingRows('awaitingMe'),
    useMeetingRows('awaitingOthers'),
    useMeetingRows('declined'),
    useMeetingRows('confirmed'),
  ];
  const unloaded = sections.find(({ query }) => query.data === undefined);
  return (
    <CardList
      rows={sections.flatMap(({ rows }) => rows)}
      bottomPadding={FLOATING_BUTTON_CLEARANCE}
      placeholder={
        unloaded ? (
          <QueryPlaceholder query={unloaded.query} />
        ) : (
          <EmptyState icon="chatbubbles-outline" message={t('meetings.activeEmpty')} />
        )
      }
    />
  );
}
