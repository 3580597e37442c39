import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText/AppText';
import { useStyles } from './LoadingState.styles';

export function LoadingState({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.action} />
      <AppText color="mutedText" isCentered>
        {label}
      </AppText>
    </View>
  );
}
