import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { PermissionService } from '@/services/permission';

/** `permission` is undefined while it loads and where the platform lacks `service`. */
export function usePermission(name: 'push' | 'calendar', service: PermissionService | null) {
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  // A stale time of 0 rereads it whenever the user returns, possibly from the system settings.
  const { data: permission } = useQuery({
    queryKey,
    queryFn: service?.getPermission ?? skipToken,
    networkMode: 'always',
    staleTime: 0,
  });
  const { mutate } = useMutation({
    mutationFn: async () => service?.requestPermission(),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
  return { permission, requestPermission: () => mutate() };
}
