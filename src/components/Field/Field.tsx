import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { ErrorText } from '../ErrorText/ErrorText';
import { useStyles } from './Field.styles';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above it, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="smallLabel">{label}</AppText>
      {children}
      {error ? (
        <ErrorText message={error} />
      ) : (
        hint && (
          <AppText variant="caption" color="mutedText">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}
