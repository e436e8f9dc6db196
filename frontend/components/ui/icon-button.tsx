import type { ReactNode } from 'react';
import { createStyleHook } from '@/hooks/use-styles';
import { layout } from '@/styles/primitives';
import type { ColorName } from '@/styles/themes';
import { radii, sizes } from '@/styles/tokens';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isRaised?: boolean;
  isDisabled?: boolean;
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isRaised,
  isDisabled,
  children,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, layout.center, isRaised && styles.raised]}
    >
      <Icon name={icon} color={color} size={22} />
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.pill },
  raised: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
}));
