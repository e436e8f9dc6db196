import { formatDate, formatMinuteOfDay, toUtcDate } from '@pora/core/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme, useTranslation } from '@/context/appearance-context';
import { sizes } from '@/styles/tokens';
import type { DateTimeInputProps } from './date-time-props';
import { FieldButton } from './field-button';

// en-GB gives the 24-hour clock and Monday-first weeks that the rest of the app uses.
const IOS_LOCALES = { en: 'en-GB', pl: 'pl-PL' };
const ANDROID_MONDAY = 1;

// The native pickers work in the device's zone, so a Date here only carries wall fields. Noon and a
// mid-January day keep those fields clear of clock changes.
function toPickerDate(mode: DateTimeInputProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2021-01-15T${value}:00`);
}

function fromPickerDate(mode: DateTimeInputProps['mode'], date: Date): string {
  if (mode === 'time') return formatMinuteOfDay(date.getHours() * 60 + date.getMinutes());
  return toUtcDate(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

export function DateTimeInput({
  label,
  mode,
  value,
  minDate,
  maxDate,
  onChange,
}: DateTimeInputProps) {
  const { locale } = useTranslation();
  const { colors, scheme } = useTheme();
  const pickerProps = {
    mode,
    value: toPickerDate(mode, value),
    minimumDate: minDate ? toPickerDate('date', minDate) : undefined,
    maximumDate: maxDate ? toPickerDate('date', maxDate) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(fromPickerDate(mode, date)),
  };

  if (Platform.OS === 'android') {
    return (
      <FieldButton
        label={label}
        valueText={mode === 'date' ? formatDate(value, 'short', locale) : value}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={() =>
          DateTimePickerAndroid.open({
            ...pickerProps,
            is24Hour: true,
            firstDayOfWeek: ANDROID_MONDAY,
          })
        }
      />
    );
  }
  return (
    <View style={styles.frame}>
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        locale={IOS_LOCALES[locale]}
        themeVariant={scheme}
        accentColor={colors.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: sizes.control, alignItems: 'flex-start', justifyContent: 'center' },
});
