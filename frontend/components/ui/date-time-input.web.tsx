import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/context/appearance-context';
import { spacing } from '@/styles/tokens';
import type { DateTimeInputProps } from './date-time-props';
import { useFieldStyles } from './field';

export function DateTimeInput({
  label,
  mode,
  value,
  minDate,
  maxDate,
  onChange,
}: DateTimeInputProps) {
  const { scheme } = useTheme();
  const styles = useFieldStyles();
  const style: CSSProperties = {
    ...StyleSheet.flatten([styles.frame, styles.text]),
    borderStyle: 'solid',
    boxSizing: 'border-box',
    colorScheme: scheme,
    paddingInline: spacing.sm,
    width: '100%',
  };
  return (
    <input
      aria-label={label}
      type={mode}
      value={value}
      min={minDate}
      max={maxDate}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}
