import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { PIN_DIGITS } from '../../constants/limits';
import { hashPin } from '../../domain/pin';
import { DigitField } from '../DigitField/DigitField';
import { Field } from '../Field/Field';
import type { PersonValues } from './personValues';
import { useStyles } from './NewPinField.styles';

/** The form gets only the hash, so a stored draft never holds the digits. */
export function NewPinField({
  label,
  control,
}: {
  label: string;
  control: Control<PersonValues>;
}): ReactNode {
  const styles = useStyles();
  const [pin, setPin] = useState('');
  const { field, fieldState } = useController({
    control,
    name: 'pin_hash',
    // The PIN of a restored draft must be typed again, because it is not shown.
    rules: {
      validate: pinHash =>
        (pinHash !== '' && pin !== '') ||
        `Choose a PIN of ${PIN_DIGITS} digits.`,
    },
  });

  function handleChange(digits: string): void {
    setPin(digits);
    field.onChange(digits.length === PIN_DIGITS ? hashPin(digits) : '');
  }

  return (
    <Field
      label={label}
      hint="You type it to leave Talking Pictures and change the list."
      error={pin.length < PIN_DIGITS ? fieldState.error?.message : undefined}
    >
      <View style={styles.digits}>
        <DigitField
          ref={field.ref}
          label={label}
          digitCount={PIN_DIGITS}
          value={pin}
          onChange={handleChange}
        />
      </View>
    </Field>
  );
}
