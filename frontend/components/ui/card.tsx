import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '@/hooks/use-styles';
import { radii, spacing } from '@/styles/tokens';
import { AppText } from './app-text';

interface CardProps {
  title?: string;
  children: ReactNode;
}

export function SectionTitle({ children }: { children: string }) {
  const styles = useCardStyles();
  return (
    <AppText role="heading" variant="overline" color="textMuted" style={styles.title}>
      {children}
    </AppText>
  );
}

const MAX_DISPLAY_TITLE_LENGTH = 36;

/** The title on a brand-coloured lead card. Long text steps down a size. */
export function LeadTitle({ children }: { children: string }) {
  const variant = children.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display';
  return (
    <AppText variant={variant} color="onBrand">
      {children}
    </AppText>
  );
}

export function Card({ title, children }: CardProps) {
  const styles = useCardStyles();
  return (
    <View>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={[styles.surface, styles.padded]}>{children}</View>
    </View>
  );
}

interface CardSegmentProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row's share of a card, so that a virtualized list can draw a card row by row. */
export function CardSegment({ index, count, children }: CardSegmentProps) {
  const styles = useCardStyles();
  return (
    <View
      style={[
        styles.segment,
        index === 0 && styles.firstSegment,
        index === count - 1 && styles.lastSegment,
      ]}
    >
      {children}
    </View>
  );
}

/** A card whose children are rows with dividers. */
export function RowCard({ title, children }: CardProps) {
  const rows = Children.toArray(children);
  return (
    <View>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      {Children.map(rows, (row, index) => (
        <CardSegment index={index} count={rows.length}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

export const useCardStyles = createStyleHook((colors) => ({
  title: { paddingTop: spacing.sm, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  lead: {
    backgroundColor: colors.brand,
    borderRadius: radii.sheet,
    padding: spacing.xl,
    gap: spacing.sm,
  },
  segment: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
