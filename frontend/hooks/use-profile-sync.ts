import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/account-context';
import { useRuntime } from '@/context/runtime-context';
import { updatePreferences } from '@/services/preferences';
import { useStore } from './use-store';

/** Keeps the profile current. A local theme or language change is sent; otherwise the server's wins. */
export function useProfileSync(): void {
  const { api, profile } = useAccount();
  const { preferences } = useRuntime();
  const { theme, locale, isUnsynced } = useStore(preferences);
  const unsyncedChange = isUnsynced ? { theme, locale } : null;

  useQuery({
    queryKey: ['getProfile', unsyncedChange],
    gcTime: 0,
    staleTime: 0,
    async queryFn({ signal }) {
      const latest = await (unsyncedChange
        ? api.updateProfile({ body: unsyncedChange })
        : api.getProfile());
      // A newer change or refetch aborts this one, whose result must then not be applied.
      if (signal.aborted) return null;
      profile.setValue(latest);
      updatePreferences(preferences, {
        theme: latest.theme,
        locale: latest.locale,
        isUnsynced: false,
      });
      return null;
    },
  });
}
