import { type ReactNode, useState } from 'react';
import {
  AppTextInput,
  type AppTextInputProps,
} from '../AppTextInput/AppTextInput';
import { Field, type FieldProps } from '../Field/Field';
import { useStyles } from './TextField.styles';

export type TextFieldProps = FieldProps &
  Omit<AppTextInputProps, 'onFocus' | 'onBlur' | 'style'>;

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <AppTextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
        {...inputProps}
      />
    </Field>
  );
}
