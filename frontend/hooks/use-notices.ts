import type { ApiRequest, Badges, PushMessage } from '@pora/core/api';
import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '@/context/account-context';
import { invalidateTopics } from '@/services/query/client';
import { showToast } from '@/services/toast';
import { useApiMutation, useApiQuery } from './use-api';

const NO_BADGES: Badges = {
  unreadNoticeCount: 0,
  awaitingResponseCount: 0,
  pendingInvitationCount: 0,
};

export function useBadges(): Badges {
  return useApiQuery('getBadges', {}).data ?? NO_BADGES;
}

export function useAppIconBadge(): void {
  const { push } = useAccount();
  const { data, dataUpdatedAt } = useApiQuery('getBadges', {});
  // Reapplied after every fetch, because a push may have set another number in the meantime.
  useEffect(() => {
    if (data) void push?.setBadgeCount(data.unreadNoticeCount);
  }, [push, data, dataUpdatedAt]);
}

/** For reads that follow from navigation. A failure just leaves the notices unread. */
export function useMarkNoticesRead() {
  return useApiMutation({
    mutationFn: (api, body: ApiRequest<'markNoticesRead'>['body']) => api.markNoticesRead({ body }),
    topics: ['notices'],
    onError: () => undefined,
  }).mutate;
}

export function useOpenNotice() {
  const linkTo = useLinkTo();
  const markRead = useMarkNoticesRead();
  return ({ noticeId, path }: PushMessage) => {
    markRead({ ids: [noticeId] });
    linkTo(path);
  };
}

/** Shows each arriving notice once, whether the socket or a push brings it, and opens tapped ones. */
export function useIncomingNotices(): void {
  const { push, socketNotices, queryClient } = useAccount();
  const openNotice = useEffectEvent(useOpenNotice());

  useEffect(() => {
    const seenIds = new Set<string>();

    function handleNotice(message: PushMessage, wasTapped = false): void {
      const isRepeat = seenIds.has(message.noticeId);
      seenIds.add(message.noticeId);
      if (wasTapped) openNotice(message);
      else if (!isRepeat)
        showToast(message.title, { body: message.body, onPress: () => openNotice(message) });
    }

    const subscriptions = [
      socketNotices.subscribe(handleNotice),
      push?.onNotification(({ message, wasTapped }) => {
        // A push can arrive while the socket is down.
        void invalidateTopics(queryClient, ['notices', 'meetings', 'contacts']);
        handleNotice(message, wasTapped);
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
  }, [push, socketNotices, queryClient]);
}
