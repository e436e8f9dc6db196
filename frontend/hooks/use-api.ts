import type {
  Api,
  ApiArguments,
  ApiRequest,
  ApiResponse,
  EndpointName,
  Page,
  Topic,
} from '@pora/core/api';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/account-context';
import { useTranslation } from '@/context/appearance-context';
import { formatError } from '@/locales/formatters';
import { invalidateTopics } from '@/services/query/client';
import { showToast } from '@/services/toast';

interface QueryOptions {
  enabled?: boolean;
  staleTime?: number;
}

type PageItem<Name extends EndpointName> =
  ApiResponse<Name> extends Page<infer Item> ? Item : never;
type PageFilter<Name extends EndpointName> =
  ApiRequest<Name> extends { query: infer Query } ? Query : never;

function callEndpoint<Name extends EndpointName>(api: Api, name: Name, request: unknown) {
  return api[name](...([request] as ApiArguments<Name>));
}

export function useApiQuery<Name extends EndpointName>(
  name: Name,
  request: ApiRequest<Name>,
  options?: QueryOptions,
) {
  const { api } = useAccount();
  return useQuery({
    queryKey: [name, request],
    queryFn: () => callEndpoint(api, name, request),
    ...options,
  });
}

/** A paged list. `loadMore` is undefined once the last page has loaded. */
export function useApiPages<Name extends EndpointName>(
  name: Name,
  filter: PageFilter<Name> & object,
) {
  const { api } = useAccount();
  const { data, error, isPaused, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: [name, filter],
      queryFn: ({ pageParam }) =>
        callEndpoint(api, name, {
          query: { ...filter, cursor: pageParam || undefined },
        }) as Promise<Page<PageItem<Name>>>,
      initialPageParam: '',
      getNextPageParam: (page) => page.nextCursor,
    });
  return {
    data: data?.pages.flatMap((page) => page.items),
    error,
    isPaused,
    isFetchingNextPage,
    refetch,
    loadMore: hasNextPage ? () => void fetchNextPage() : undefined,
  };
}

interface MutationOptions<Variables, Result> {
  mutationFn: (api: Api, variables: Variables) => Promise<Result>;
  /** Refetched after success and failure alike: a failure often means that the cache was stale. */
  topics?: Topic[];
  onSuccess?: (result: Result) => unknown;
  /** Replaces the default error toast. */
  onError?: (error: Error) => void;
}

export function useApiMutation<Result, Variables = void>(
  options: MutationOptions<Variables, Result>,
) {
  const { api, queryClient } = useAccount();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (variables: Variables) => options.mutationFn(api, variables),
    onSuccess: (result) => options.onSuccess?.(result),
    onError: options.onError ?? ((error) => showToast(formatError(t, error), { type: 'error' })),
    onSettled: () => void invalidateTopics(queryClient, options.topics ?? []),
  });
}
