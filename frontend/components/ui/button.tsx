import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/context/appearance-context';
import { layout } from '@/styles/primitives';
import { radii, sizes, spacing } from '@/styles/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary', border: 'primary' },
  accent: { foreground: 'onAccent', background: 'accent', border: 'accent' },
  secondary: { foreground: 'primary', background: 'card', border: 'controlBorder' },
  danger: { foreground: 'danger', background: 'dangerTint', border: 'dangerTint' },
  plain: { foreground: 'primary', background: null, border: null },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall,
  isBusy = false,
  isDisabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANTS[variant];
  const surface = background && {
    backgroundColor: colors[background],
    borderColor: colors[border],
    borderWidth: 1,
  };
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[styles.button, isSmall && styles.small, surface, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} size={18} />
      )}
      <AppText
        variant={isSmall ? 'label' : 'heading'}
        color={foreground}
        isCompact={isSmall}
        style={[layout.shrink, layout.centerText]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
});
