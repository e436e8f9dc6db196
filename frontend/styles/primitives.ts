import { StyleSheet } from 'react-native';
import { sizes, spacing } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  centerText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.md },
  rowActions: { marginTop: spacing.xs },
  tightStack: { gap: spacing.xs },
  column: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
});
