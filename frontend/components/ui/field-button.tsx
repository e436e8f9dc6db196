import { layout } from '@/styles/primitives';
import { AppText } from './app-text';
import { useFieldStyles } from './field';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface FieldButtonProps {
  label: string;
  valueText: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like an input and opens a native picker. */
export function FieldButton({ label, valueText, icon, onPress }: FieldButtonProps) {
  const styles = useFieldStyles();
  return (
    <Touchable
      aria-label={`${label}: ${valueText}`}
      onPress={onPress}
      style={[styles.frame, styles.padded, layout.row]}
    >
      <AppText style={layout.fill}>{valueText}</AppText>
      <Icon name={icon} color="textMuted" size={18} />
    </Touchable>
  );
}
