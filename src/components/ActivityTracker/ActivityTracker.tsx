import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '../../redux/hooks';
import { recordCaregiverActivity } from '../../redux/thunks/mode';
import { useStyles } from './ActivityTracker.styles';

/** Observes touches for the idle return to Talking Pictures, without handling them. */
export function ActivityTracker({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();

  function handleTouch(): boolean {
    dispatch(recordCaregiverActivity());
    return false;
  }

  return (
    <View
      style={styles.container}
      onStartShouldSetResponderCapture={handleTouch}
    >
      {children}
    </View>
  );
}
