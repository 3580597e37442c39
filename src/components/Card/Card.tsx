import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStyles } from './Card.styles';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}
