import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from '@/context/appearance-context';
import { useSheets } from '@/context/sheet-context';
import { useStackNavigation } from './use-stack-navigation';

/** Asks before the screen is left with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const { askToConfirm } = useSheets();
  const navigation = useStackNavigation();
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    askToConfirm({
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
