import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '../TextField/TextField';

interface FormTextFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** The error for an empty value. Without it the field is optional. */
  requiredMessage?: string;
  /** Longer text stays in the field and gets an error. It is never cut. */
  maxLength: number;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  requiredMessage,
  maxLength,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode {
  function validateText(text: string): string | undefined {
    const { length } = text.trim();
    if (length > maxLength) {
      return `This has ${length.toLocaleString('en-US')} characters. The limit is ${maxLength.toLocaleString('en-US')}.`;
    }
    return length === 0 ? requiredMessage : undefined;
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateText },
  });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
