import { hasMarks } from '@pora/core/availability';
import { addWeeks, getWeekStart } from '@pora/core/time';
import { useTranslation } from '@/context/appearance-context';
import { useSheets } from '@/context/sheet-context';
import { showToast } from '@/services/toast';
import { useApiMutation } from './use-api';
import { useOpenAvailability } from './use-open-availability';
import { useOpenTab } from './use-stack-navigation';
import { useToday } from './use-time';
import { useWeek } from './use-week';

export function useRevokeInvitation(invitationId: string) {
  const { t } = useTranslation();
  const { askToConfirm } = useSheets();
  const { mutate } = useApiMutation({
    mutationFn: (api) => api.revokeInvitation({ params: { id: invitationId } }),
    topics: ['contacts'],
  });
  return () =>
    askToConfirm({
      title: t('invitations.revokeTitle'),
      body: t('invitations.revokeBody'),
      confirmLabel: t('invitations.revoke'),
      isDestructive: true,
      onConfirm: mutate,
    });
}

export function useInvitationResponse(token: string) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const openAvailability = useOpenAvailability();
  const weekStart = getWeekStart(useToday());
  const thisWeek = useWeek(weekStart).week;
  const nextWeek = useWeek(addWeeks(weekStart, 1)).week;
  const hasAvailability = hasMarks(thisWeek.slots) || hasMarks(nextWeek.slots);

  const acceptance = useApiMutation({
    mutationFn: (api) => api.acceptInvitation({ params: { token } }),
    topics: ['contacts'],
    onSuccess({ displayName }) {
      const body = hasAvailability ? undefined : t('invitations.paintNext');
      showToast(t('invitations.accepted', { name: displayName }), { body });
      if (hasAvailability) openTab({ screen: 'Contacts' });
      else openAvailability();
    },
  });
  const refusal = useApiMutation({
    mutationFn: (api) => api.declineInvitation({ params: { token } }),
    topics: ['contacts'],
    onSuccess: () => openTab({ screen: 'Dashboard' }),
  });
  return { acceptance, refusal };
}
