import { LIMITS } from '@pora/core/api';
import { useEffect } from 'react';
import { useTranslation } from '@/context/appearance-context';
import { useApiPages } from './use-api';

/** All contacts by name. Every page is loaded so that search works offline. */
export function useContacts() {
  const { locale } = useTranslation();
  const pages = useApiPages('listContacts', { limit: LIMITS.pageSize });
  const { data, error, isPaused, isFetchingNextPage, loadMore } = pages;
  useEffect(() => {
    if (!isFetchingNextPage && !isPaused && !error) loadMore?.();
  }, [isFetchingNextPage, isPaused, error, loadMore]);

  const collator = new Intl.Collator(locale);
  return {
    ...pages,
    data: data && [...data].sort((a, b) => collator.compare(a.displayName, b.displayName)),
  };
}
