import { View } from 'react-native';
import { createStyleHook } from '@/hooks/use-styles';
import { layout } from '@/styles/primitives';
import { radii, spacing } from '@/styles/tokens';
import { AppText } from './app-text';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
}

/** Sits at the upper right of a centred icon. The parent's label must include the count. */
export function CountBadge({ count }: CountBadgeProps) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, layout.center]}>
      <AppText variant="caption" color="onAccent" allowFontScaling={false} numberOfLines={1}>
        {Math.min(count, MAX_SHOWN_COUNT)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    left: '50%',
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
