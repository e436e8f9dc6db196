import { createStyleHook } from '@/hooks/use-styles';
import { layout } from '@/styles/primitives';
import { radii, spacing } from '@/styles/tokens';
import { Icon } from './icon';
import { Touchable } from './touchable';

const DIAMETER = 56;

/** The bottom padding with which scrolling content clears the button. */
export const FLOATING_BUTTON_CLEARANCE = DIAMETER + 2 * spacing.md;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingButton({ label, onPress }: FloatingButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, layout.center]}>
      <Icon name="add" color="onAccent" size={30} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.xl,
    bottom: spacing.md,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 10px -4px ${colors.scrim}`,
  },
}));
