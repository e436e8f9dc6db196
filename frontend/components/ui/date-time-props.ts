export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** A wall value with no zone: YYYY-MM-DD or HH:mm. */
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange: (value: string) => void;
}
