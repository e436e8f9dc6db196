import type { Api, Meeting } from '@pora/core/api';
import { useTranslation } from '@/context/appearance-context';
import { useSheets } from '@/context/sheet-context';
import { showToast } from '@/services/toast';
import { useApiMutation } from './use-api';
import { useCacheMeeting } from './use-meeting';

type Action = 'confirm' | 'decline' | 'cancel' | 'remind';

function sendAction(api: Api, meetingId: string, action: Action): Promise<Meeting> {
  const params = { id: meetingId };
  if (action === 'cancel') return api.cancelMeeting({ params });
  if (action === 'remind') return api.remindParticipants({ params });
  return api.respondToMeeting({
    params,
    body: { response: action === 'confirm' ? 'confirmed' : 'declined' },
  });
}

export function useMeetingActions(meeting: Meeting) {
  const { t } = useTranslation();
  const { askToConfirm } = useSheets();
  const { mutate, isPending, variables } = useApiMutation({
    mutationFn: (api, action: Action) => sendAction(api, meeting.id, action),
    topics: ['meetings'],
    onSuccess: useCacheMeeting(),
  });

  function confirmMeeting(): void {
    const [clash] = meeting.ownClashes ?? [];
    if (!clash) return mutate('confirm');
    askToConfirm({
      title: t(`meetings.clashes.${clash}`),
      confirmLabel: t('meetings.confirmDespiteClash'),
      onConfirm: () => mutate('confirm'),
    });
  }

  function askToEndMeeting(action: 'decline' | 'cancel'): void {
    askToConfirm({
      title: t(`meetings.${action}Title`),
      body: t(`meetings.${action}Body`),
      confirmLabel: t(`meetings.${action}`),
      isDestructive: true,
      onConfirm: () => mutate(action),
    });
  }

  return {
    pendingAction: isPending ? variables : null,
    confirmMeeting,
    declineMeeting: () => askToEndMeeting('decline'),
    cancelMeeting: () => askToEndMeeting('cancel'),
    sendReminder: () => mutate('remind', { onSuccess: () => showToast(t('meetings.reminded')) }),
  };
}
