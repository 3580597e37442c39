import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pill, type PillProps } from '../../components/Pill/Pill';
import { useStyles } from './TaskCard.styles';

/** A pill that lies on a task's picture. */
export function TaskBadge(pillProps: PillProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Pill {...pillProps} />
    </View>
  );
}
