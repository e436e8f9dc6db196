import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/context/appearance-context';
import { Field, useFieldStyles, type FieldProps } from './field';

export interface TextFieldProps extends TextInputProps, FieldProps {
  ref?: Ref<TextInput>;
}

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

function Input({ label, error, ...props }: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const styles = useFieldStyles();
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textMuted}
      style={[styles.frame, styles.padded, styles.text, error !== undefined && styles.invalid]}
      {...props}
    />
  );
}

export function TextField(props: TextFieldProps) {
  return (
    <Field label={props.label} error={props.error}>
      <Input {...props} />
    </Field>
  );
}

export function SearchField(props: TextFieldProps) {
  return (
    <Input
      placeholder={props.label}
      inputMode="search"
      autoCorrect={false}
      clearButtonMode="while-editing"
      {...props}
    />
  );
}
