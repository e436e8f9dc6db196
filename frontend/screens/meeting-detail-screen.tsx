import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { MeetingDetail } from '@/components/meetings/meeting-detail';
import { QueryState } from '@/components/ui/query-state';
import { useApiQuery } from '@/hooks/use-api';
import { useMarkNoticesRead } from '@/hooks/use-notices';
import type { ScreenProps } from '@/types/routes';

export function MeetingDetailScreen({ route }: ScreenProps<'MeetingDetail'>) {
  const { meetingId } = route.params;
  // Warnings depend on other people's availability, which the socket does not report.
  const query = useApiQuery('getMeeting', { params: { id: meetingId } }, { staleTime: 0 });
  const markNoticesRead = useMarkNoticesRead();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) markNoticesRead({ meetingId });
  }, [isFocused, meetingId, markNoticesRead]);

  return <QueryState query={query}>{(meeting) => <MeetingDetail meeting={meeting} />}</QueryState>;
}
