import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useTheme } from '@/context/appearance-context';
import { Field, useFieldStyles, type FieldProps } from './field';
import { FieldButton } from './field-button';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  label,
  error,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>) {
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  // The picker stringifies values on some platforms, so the choice is read by index.
  const picker = (
    <Picker
      testID={`picker-${label}`}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(value)}
      onValueChange={(_value, index) => options[index] && onChange(options[index].value)}
      dropdownIconColor={colors.textMuted}
      itemStyle={styles.text}
      style={[styles.text, Platform.OS === 'web' && styles.browserSelect]}
    >
      {options.map((option) => (
        <Picker.Item key={String(option.value)} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  // On iOS the picker is a tall wheel, so it stays collapsed until the field is tapped.
  const collapsiblePicker = (
    <>
      <FieldButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label ?? ''}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={toggleWheel}
      />
      {isExpanded && picker}
    </>
  );

  return (
    <Field label={label} error={error}>
      {Platform.OS === 'ios' ? collapsiblePicker : <View style={styles.frame}>{picker}</View>}
    </Field>
  );
}
