import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { sizes, spacing } from '@/styles/tokens';
import { Banner } from '../ui/banner';

/** Floats over an empty grid and lets touches through, so the first stroke shifts no layout. */
export function PaintHint() {
  const { t } = useTranslation();
  return (
    <View style={styles.hint}>
      <Banner icon="brush-outline" message={t('availability.paintHint')} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    left: sizes.hourGutter + spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    pointerEvents: 'none',
  },
});
