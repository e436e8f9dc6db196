import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useRuntime } from '@/context/runtime-context';
import { useRefreshProps } from '@/hooks/use-refresh';
import { useStore } from '@/hooks/use-store';
import { layout } from '@/styles/primitives';
import { spacing } from '@/styles/tokens';
import { Banner } from './banner';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useStore(useRuntime().isOnline);
  return isOnline ? null : (
    <Banner tone="neutral" icon="cloud-offline-outline" message={t('common.offline')} />
  );
}

interface ScreenBarProps {
  children: ReactNode;
}

/** A strip that stays in place above or below a screen's scrolling content. */
export function ScreenBar({ children }: ScreenBarProps) {
  return <View style={[layout.column, styles.bar]}>{children}</View>;
}

interface ScreenProps {
  children: ReactNode;
  footer?: ReactNode;
  isRefreshable?: boolean;
}

export function Screen({ children, footer, isRefreshable }: ScreenProps) {
  const refreshProps = useRefreshProps();
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={isRefreshable ? <RefreshControl {...refreshProps} /> : undefined}
        contentContainerStyle={[layout.column, styles.content]}
      >
        {isRefreshable && <OfflineBanner />}
        {children}
      </ScrollView>
      {footer ? <ScreenBar>{footer}</ScreenBar> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.md },
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    gap: spacing.sm,
  },
});
