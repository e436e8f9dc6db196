import type { Profile, ProfileUpdate } from '@pora/core/api';
import { useAccount } from '@/context/account-context';
import { useApiMutation } from './use-api';
import { useStore } from './use-store';

export function useProfile(): Profile {
  return useStore(useAccount().profile);
}

/** `profile` includes the update in flight, so a control moves at once and reverts on failure. */
export function useProfileEditor(onSaved?: () => void) {
  const account = useAccount();
  const savedProfile = useProfile();
  const { mutate, isPending, variables, error } = useApiMutation({
    mutationFn: (api, body: ProfileUpdate) => api.updateProfile({ body }),
    topics: ['profile'],
    onSuccess(profile) {
      account.profile.setValue(profile);
      onSaved?.();
    },
  });
  return {
    profile: isPending ? { ...savedProfile, ...variables } : savedProfile,
    updateProfile: mutate,
    isSaving: isPending,
    error,
  };
}
