import { useTranslation } from '@/context/appearance-context';
import { useApiPages } from '@/hooks/use-api';
import { useOpenTab } from '@/hooks/use-stack-navigation';
import { MeetingRow } from '../meetings/meeting-row';
import { Button } from '../ui/button';
import { RowCard } from '../ui/card';

const SHOWN_MEETING_COUNT = 5;

interface MeetingSectionProps {
  view: 'awaitingMe' | 'declined';
}

export function MeetingSection({ view }: MeetingSectionProps) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { data: meetings = [], loadMore } = useApiPages('listMeetings', {
    view,
    limit: SHOWN_MEETING_COUNT,
  });
  if (meetings.length === 0) return null;
  return (
    <RowCard title={t(`meetings.views.${view}`)}>
      {meetings.map((meeting) => (
        <MeetingRow key={meeting.id} meeting={meeting} />
      ))}
      {loadMore && (
        <Button
          variant="plain"
          label={t('common.showMore')}
          onPress={() => openTab({ screen: 'Meetings' })}
        />
      )}
    </RowCard>
  );
}
