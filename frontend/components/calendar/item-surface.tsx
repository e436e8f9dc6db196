import type { CalendarItem } from '@pora/core/calendar';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '@/context/appearance-context';
import { radii } from '@/styles/tokens';

interface ItemSurfaceProps extends ViewProps {
  item: CalendarItem;
}

/** The source's tint and side bar. A pending meeting is outlined instead of filled. */
export function ItemSurface({ item: { source, isPending }, style, ...props }: ItemSurfaceProps) {
  const { colors } = useTheme();
  const surface = {
    borderColor: colors[source],
    backgroundColor: isPending ? colors.card : colors[`${source}Tint`],
  };
  return <View style={[isPending && styles.outline, styles.surface, surface, style]} {...props} />;
}

const styles = StyleSheet.create({
  outline: { borderWidth: 1 },
  surface: { borderLeftWidth: 3, borderRadius: radii.sm, overflow: 'hidden' },
});
