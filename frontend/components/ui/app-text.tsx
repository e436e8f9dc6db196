import type { Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '@/context/appearance-context';
import type { ColorName } from '@/styles/themes';
import { COMPACT_FONT_SCALE, typography } from '@/styles/tokens';

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Limits system text scaling. For text inside bars and grids. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCompact,
  style,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : undefined}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
