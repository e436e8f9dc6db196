import type { Meeting } from '@pora/core/api';
import { useAccount } from '@/context/account-context';
import { useApiQuery } from './use-api';

export function useOptionalMeeting(meetingId: string | null | undefined) {
  return useApiQuery(
    'getMeeting',
    { params: { id: meetingId ?? '' } },
    { enabled: Boolean(meetingId) },
  );
}

export function useCacheMeeting() {
  const { queryClient } = useAccount();
  return (meeting: Meeting) =>
    queryClient.setQueryData(['getMeeting', { params: { id: meeting.id } }], meeting);
}
