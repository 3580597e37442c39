import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { TapGuardContext } from '../../context/TapGuardContext';
import { useStyles } from './TapBurstArea.styles';

/** Makes a touch that hits no control, such as one between sliding cards, continue a burst of taps. */
export function TapBurstArea({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const tapGuard = useContext(TapGuardContext);

  function handleTouch(): boolean {
    tapGuard?.acceptTap({ changesLayout: false });
    return false;
  }

  return (
    <View style={styles.area} onStartShouldSetResponderCapture={handleTouch}>
      {children}
    </View>
  );
}
