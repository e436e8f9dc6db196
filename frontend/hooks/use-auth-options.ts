import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/context/runtime-context';

export function useHasGoogle(): boolean {
  const { publicApi } = useRuntime();
  const { data } = useQuery({
    queryKey: ['getAuthOptions'],
    queryFn: () => publicApi.getAuthOptions(),
  });
  return data?.hasGoogle ?? false;
}
