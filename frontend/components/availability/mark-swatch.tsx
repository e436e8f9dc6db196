import type { Mark } from '@pora/core/availability';
import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '@/hooks/use-styles';
import { radii } from '@/styles/tokens';
import { Icon } from '../ui/icon';

export const MARK_ICON_SIZE = 12;

// Icons and outlines tell the marks apart without colour.
const ICONS = {
  P: { name: 'star', color: 'onPreferred' },
  O: { name: 'help', color: 'onPossible' },
  U: { name: 'close', color: 'textMuted' },
} as const;

interface MarkShapeProps extends ViewProps {
  mark: Mark;
  hasIcon?: boolean;
}

export function MarkShape({ mark, hasIcon, style, ...props }: MarkShapeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.shape, styles[mark], style]} {...props}>
      {hasIcon && <Icon {...ICONS[mark]} size={MARK_ICON_SIZE} />}
    </View>
  );
}

export function MarkSwatch({ mark }: Pick<MarkShapeProps, 'mark'>) {
  return <MarkShape mark={mark} hasIcon style={useStyles().swatch} />;
}

const useStyles = createStyleHook((colors) => ({
  shape: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm - 2 },
  swatch: { width: 18, height: 18 },
  P: { backgroundColor: colors.preferred },
  O: {
    backgroundColor: colors.possible,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.onPossible,
  },
  U: { backgroundColor: colors.unavailable },
}));
