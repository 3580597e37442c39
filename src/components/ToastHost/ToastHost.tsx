import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useMotion } from '../../context/MotionContext';
import { useAppSelector } from '../../redux/hooks';
import { selectModeConsumer } from '../../redux/selectors/session';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import type { ToastAction } from './showToast';
import { useStyles } from './ToastHost.styles';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 92;

function ToastCard({
  text1,
  props: { actions = [] },
  hide,
  isVisible,
}: ToastConfigParams<{ actions?: ToastAction[] }>): ReactNode {
  const styles = useStyles();

  function handlePress(action: ToastAction): void {
    hide();
    action.onPress();
  }

  return (
    <View aria-hidden={!isVisible} style={styles.card}>
      <AppText variant="caption" color="page" style={styles.message}>
        {text1}
      </AppText>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(action => (
            <Touchable
              key={action.label}
              disabled={!isVisible}
              onPress={() => handlePress(action)}
              style={styles.action}
            >
              <AppText variant="label" color="tint">
                {action.label}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { info: params => <ToastCard {...params} /> };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const { durationMs } = useMotion();
  const isConsumerMode = useAppSelector(state =>
    Boolean(selectModeConsumer(state)),
  );
  // A person's screens show no toast, so their list gets the first frame.
  const isMounted = useDeferredValue(true, !isConsumerMode);
  return (
    isMounted && (
      <Toast
        config={TOAST_CONFIG}
        type="info"
        animationConfig={{ type: 'timing', duration: durationMs }}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
      />
    )
  );
}
