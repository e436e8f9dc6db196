import type { Meeting, SearchRequest, SearchResult } from '@pora/core/api';
import { listParticipantIds } from '@pora/core/meetings';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/account-context';
import { useApiMutation } from './use-api';
import { useCacheMeeting } from './use-meeting';
import { useStackNavigation } from './use-stack-navigation';

const EMPTY_RESULT_POLL_MS = 15_000;

function getSearchKey(draftId: string) {
  return ['suggestTimes', draftId];
}

export function toSearchRequest(draft: Meeting): SearchRequest {
  const { durationMin, rangeStart, rangeEnd, dayStartMin, dayEndMin, replacesId } = draft;
  const participantIds = listParticipantIds(draft).filter((id) => id !== draft.organizerId);
  return {
    title: draft.title ?? '',
    draftId: draft.id,
    participantIds,
    durationMin,
    rangeStart,
    rangeEnd,
    dayStartMin,
    dayEndMin,
    replacesId,
  };
}

export function useRunSearch(onResult?: (result: SearchResult) => void) {
  const { queryClient, queue } = useAccount();
  return useApiMutation({
    async mutationFn(api, body: SearchRequest) {
      // The search must see strokes that are still waiting in the autosave queue.
      await queue.flushEdits();
      return api.suggestTimes({ body });
    },
    onSuccess(result) {
      queryClient.setQueryData(getSearchKey(result.meeting.id), result);
      onResult?.(result);
    },
  });
}

/** The cached result of `useRunSearch`, or a rerun of the draft's search after a reload. */
export function useSearchResult(draftId: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: getSearchKey(draftId),
    // The socket does not report other people's strokes, so an empty result is polled.
    refetchInterval: ({ state }) => (state.data?.explanation ? EMPTY_RESULT_POLL_MS : false),
    queryFn: async () =>
      api.suggestTimes({
        body: toSearchRequest(await api.getMeeting({ params: { id: draftId } })),
      }),
  });
}

export function useProposal(draftId: string) {
  const { queryClient } = useAccount();
  const navigation = useStackNavigation();
  const cacheMeeting = useCacheMeeting();
  const { mutate, isPending } = useApiMutation({
    mutationFn: (api, startAt: string) =>
      api.proposeMeeting({ params: { id: draftId }, body: { startAt } }),
    topics: ['meetings'],
    onSuccess(meeting) {
      cacheMeeting(meeting);
      navigation.popToTop();
      navigation.navigate('MeetingDetail', { meetingId: meeting.id });
    },
  });
  const refreshSuggestions = () =>
    void queryClient.invalidateQueries({ queryKey: getSearchKey(draftId) });
  return {
    isProposing: isPending,
    proposeTime: (startAt: string) => mutate(startAt, { onError: refreshSuggestions }),
  };
}
