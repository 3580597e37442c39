import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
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
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <View style={styles.thumb}>
            {value && <Icon icon={Check} color="action" size={16} />}
          </View>
        </View>
      }
      {...rowProps}
    />
  );
}
