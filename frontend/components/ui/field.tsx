import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyleHook } from '@/hooks/use-styles';
import { layout } from '@/styles/primitives';
import { radii, sizes, spacing, typography } from '@/styles/tokens';
import { AppText } from './app-text';

export interface FieldProps {
  label: string;
  error?: string;
}

export function Field({ label, error, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View style={layout.tightStack}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="detail" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

interface FieldPairProps {
  children: [ReactNode, ReactNode];
}

/** Two fields side by side, or stacked where the screen is too narrow. */
export function FieldPair({ children: [first, second] }: FieldPairProps) {
  const styles = useFieldStyles();
  return (
    <View style={styles.pair}>
      <View style={styles.pairItem}>{first}</View>
      <View style={styles.pairItem}>{second}</View>
    </View>
  );
}

export const useFieldStyles = createStyleHook((colors) => ({
  frame: {
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  padded: { paddingHorizontal: spacing.md },
  text: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  browserSelect: {
    height: sizes.control - 2,
    marginHorizontal: spacing.sm,
    borderWidth: 0,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  pairItem: { flexGrow: 1, flexBasis: 140 },
}));
