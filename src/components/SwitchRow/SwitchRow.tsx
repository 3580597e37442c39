import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { useTransitionStyle } from '../../context/MotionContext';
import { Icon } from '../Icon/Icon';
import { ListRow, type ListRowProps } from '../ListRow/ListRow';
import { useStyles } from './SwitchRow.styles';

interface SwitchRowProps extends ListRowProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const transitionStyle = useTransitionStyle();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Animated.View
          style={[styles.track, transitionStyle, value && styles.activeTrack]}
        >
          <Animated.View
            style={[styles.thumb, transitionStyle, value && styles.activeThumb]}
          >
            {value && <Icon icon={Check} color="action" size={16} />}
          </Animated.View>
        </Animated.View>
      }
      {...rowProps}
    />
  );
}
