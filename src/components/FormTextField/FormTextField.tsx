import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { findTextError, type TextRules } from '../../domain/textValidation';
import { TextField, type TextFieldProps } from '../TextField/TextField';

interface FormTextFieldProps<Values extends FieldValues>
  extends Omit<TextFieldProps, 'maxLength'>, TextRules {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  requiredMessage,
  maxLength,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: text => findTextError(text, { requiredMessage, maxLength }),
    },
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
