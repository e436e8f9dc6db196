import { useRuntime } from '@/context/runtime-context';
import { updatePreferences, type Preferences } from '@/services/preferences';
import { useStore } from './use-store';

export function usePreferences() {
  const store = useRuntime().preferences;
  const { theme, locale } = useStore(store);
  const changeAppearance = (changes: Partial<Pick<Preferences, 'theme' | 'locale'>>) =>
    updatePreferences(store, { ...changes, isUnsynced: true });
  return { theme, locale, changeAppearance };
}

export function useDismissiblePrompt(promptId: string) {
  const store = useRuntime().preferences;
  const { dismissedPrompts } = useStore(store);
  return {
    isDismissed: dismissedPrompts.includes(promptId),
    dismissPrompt: () =>
      updatePreferences(store, { dismissedPrompts: [...dismissedPrompts, promptId] }),
  };
}
