import { type ReactNode, useContext } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TapGuardContext } from '../../context/TapGuardContext';
import { useAppDispatch } from '../../redux/hooks';
import { recordCaregiverActivity } from '../../redux/thunks/mode';
import { useStyles } from './Touchable.styles';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  /** False for a control that leaves the screen as it is, so the next tap on any control counts. */
  changesLayout?: boolean;
}

/** The base of every control: a role, a pressed state and, on consumer screens, the tap guard. */
export function Touchable({
  style,
  onPress,
  changesLayout = true,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const tapGuard = useContext(TapGuardContext);

  function handlePress(): void {
    // TalkBack, Switch Access and keyboards send no touch to ActivityTracker.
    dispatch(recordCaregiverActivity());
    if (onPress && (!tapGuard || tapGuard.acceptTap({ changesLayout }))) {
      onPress();
    }
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}
