import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTheme } from '@/context/appearance-context';

/** Props for `RefreshControl`. The Google sync and the device calendar read are active queries too. */
export function useRefreshProps() {
  const queryClient = useQueryClient();
  const { colors } = useTheme();
  const { mutate, isPending } = useMutation({
    mutationFn: () => queryClient.refetchQueries({ type: 'active' }),
  });
  return { refreshing: isPending, onRefresh: () => mutate(), tintColor: colors.primary };
}
