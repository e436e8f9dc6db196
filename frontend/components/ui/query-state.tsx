import { hasErrorCode } from '@pora/core/api';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme, useTranslation } from '@/context/appearance-context';
import { useOpenTab } from '@/hooks/use-stack-navigation';
import { formatError } from '@/locales/formatters';
import { isRefusal } from '@/services/query/client';
import { spacing } from '@/styles/tokens';
import { EmptyState } from './empty-state';

interface Query<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => unknown;
}

interface QueryPlaceholderProps {
  query: Query<unknown>;
}

/** The loading, offline or error state of a query that has no data to show. */
export function QueryPlaceholder({ query: { error, isPaused, refetch } }: QueryPlaceholderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openTab = useOpenTab();
  if (error) {
    // A query's input comes from a link, so invalid input means a truncated or mistyped one.
    const message = hasErrorCode(error, 'invalid_input')
      ? t('errors.not_found')
      : formatError(t, error);
    const action = isRefusal(error)
      ? { label: t('common.goHome'), onPress: () => openTab({ screen: 'Dashboard' }) }
      : { label: t('common.retry'), onPress: refetch };
    return <EmptyState icon="alert-circle-outline" message={message} action={action} />;
  }
  if (isPaused)
    return <EmptyState icon="cloud-offline-outline" message={t('common.notLoadedOffline')} />;
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      size="large"
      style={styles.spinner}
    />
  );
}

interface QueryStateProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Cached data outlives a network error, but not the server's refusal to show it. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  if (query.data === undefined || isRefusal(query.error)) return <QueryPlaceholder query={query} />;
  return children(query.data);
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
