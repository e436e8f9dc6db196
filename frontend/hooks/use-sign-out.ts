import { useAccount } from '@/context/account-context';
import { useTranslation } from '@/context/appearance-context';
import { useRuntime } from '@/context/runtime-context';
import { useSheets } from '@/context/sheet-context';
import { showToast } from '@/services/toast';
import { useApiMutation } from './use-api';

export function useSignOut() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { askToConfirm } = useSheets();
  const account = useAccount();
  const signOut = () => void session.signOut(account);

  const { mutate: requestDeletion } = useApiMutation({
    mutationFn: (api) => api.requestDeletion(),
    async onSuccess() {
      await session.signOut(account);
      showToast(t('settings.deletionRequested'));
    },
  });

  function confirmSignOut(): void {
    if (account.queue.log.edits.getValue().length === 0) return signOut();
    askToConfirm({
      title: t('settings.unsentTitle'),
      body: t('settings.unsentBody'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
      onConfirm: signOut,
    });
  }

  function confirmDeletion(): void {
    askToConfirm({
      title: t('settings.deletionTitle'),
      body: t('settings.deletionBody'),
      confirmLabel: t('settings.deletionConfirm'),
      isDestructive: true,
      onConfirm: requestDeletion,
    });
  }

  return { confirmSignOut, confirmDeletion };
}
