import { type ReactNode, type Ref } from 'react';
import { type TextInput, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { AppText } from '../AppText/AppText';
import { useStyles } from './DigitField.styles';

interface DigitFieldProps {
  ref?: Ref<TextInput>;
  label: string;
  digitCount: number;
  value: string;
  isMasked?: boolean;
  isDisabled?: boolean;
  autoFocus?: boolean;
  /** Receives digits only: spaces and hyphens of a pasted code are dropped. */
  onChange(digits: string): void;
}

export function DigitField({
  ref,
  label,
  digitCount,
  value,
  isMasked,
  isDisabled,
  autoFocus,
  onChange,
}: DigitFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <CodeField
      ref={ref}
      aria-label={label}
      cellCount={digitCount}
      maxLength={undefined}
      value={value}
      onChangeText={text =>
        onChange(text.replace(/\D/g, '').slice(0, digitCount))
      }
      autoFocus={autoFocus}
      readOnly={isDisabled}
      secureTextEntry={isMasked}
      autoComplete={isMasked ? 'off' : 'one-time-code'}
      keyboardType="number-pad"
      rootStyle={styles.row}
      textInputStyle={styles.input}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.cell,
            isFocused && styles.focused,
            isDisabled && styles.disabled,
          ]}
        >
          <AppText variant="cardTitle" maxScale={1.3}>
            {isMasked && symbol ? '•' : symbol}
          </AppText>
        </View>
      )}
    />
  );
}
