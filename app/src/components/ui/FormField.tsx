import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Turns the schema's message into the user's language. */
  describeError?: (message: string) => string;
}

/** A text field bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  describeError = (message) => message,
  error,
  ...rest
}: FormFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <Field
          {...rest}
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.error ? describeError(fieldState.error.message ?? '') : error}
        />
      )}
    />
  );
}
