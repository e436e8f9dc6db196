import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '@/hooks/use-styles';
import { layout } from '@/styles/primitives';
import { radii, sizes, spacing } from '@/styles/tokens';
import { AppText } from './app-text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  renderIcon?: (value: Value) => ReactNode;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  value: selectedValue,
  getLabel,
  renderIcon,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.segment, layout.center, isSelected && styles.selected]}
          >
            {renderIcon?.(value)}
            <AppText
              variant={renderIcon ? 'caption' : 'label'}
              color={isSelected ? 'onPrimary' : 'text'}
              isCompact
              style={layout.shrink}
            >
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.primary },
}));
