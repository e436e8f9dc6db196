import { Platform, Switch } from 'react-native';
import { useTheme } from '@/context/appearance-context';
import { ListRow } from './list-row';

// The browser's default switch is only 20 points high.
const SWITCH_STYLE = Platform.select({ web: { height: 28 } });

interface SwitchRowProps {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  // react-native-web reads `activeThumbColor` for the on state.
  const thumbColors = { thumbColor: colors.onBrand, activeThumbColor: colors.onBrand };
  const trackColor = { false: colors.controlBorder, true: colors.preferred };
  const toggle = (
    <Switch
      accessibilityLabel={title}
      value={value}
      onValueChange={onChange}
      trackColor={trackColor}
      style={SWITCH_STYLE}
      {...thumbColors}
    />
  );
  return <ListRow title={title} trailing={toggle} />;
}
