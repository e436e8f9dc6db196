import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { DateTimeInput } from './date-time-input';
import type { DateTimeInputProps } from './date-time-props';
import { Field } from './field';
import { SelectField, type Option } from './select-field';
import { TextField, type TextFieldProps } from './text-field';

interface BindingProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown whenever the schema rejects the field, so it must state the whole rule. */
  errorMessage?: string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessage,
  ...props
}: BindingProps<Values, Output> & TextFieldProps) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.invalid ? errorMessage : props.error}
        />
      )}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessage,
  ...props
}: BindingProps<Values, Output> & { label: string; options: Option<unknown>[] }) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <SelectField
          {...props}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.invalid ? errorMessage : undefined}
        />
      )}
    />
  );
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessage,
  ...props
}: BindingProps<Values, Output> & Omit<DateTimeInputProps, 'value' | 'onChange'>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field label={props.label} error={fieldState.invalid ? errorMessage : undefined}>
          <DateTimeInput {...props} value={field.value} onChange={field.onChange} />
        </Field>
      )}
    />
  );
}
