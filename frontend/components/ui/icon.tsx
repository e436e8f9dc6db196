import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@/context/appearance-context';
import type { ColorName } from '@/styles/themes';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Always decorative: the surrounding control carries the label. */
export function Icon({ name, color = 'primary', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
