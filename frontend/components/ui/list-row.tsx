import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/styles/primitives';
import { sizes, spacing } from '@/styles/tokens';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  isDestructive,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={[layout.fill, styles.text]}>
        <AppText variant="heading" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" color="textMuted" size={18} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  text: { gap: spacing.xxs },
});
