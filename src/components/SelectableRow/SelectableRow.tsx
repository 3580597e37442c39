import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { ListRow, type ListRowProps } from '../ListRow/ListRow';
import { useStyles } from './SelectableRow.styles';

interface SelectableRowProps extends ListRowProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function SelectableRow({
  isSelected,
  ...rowProps
}: SelectableRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      aria-checked={isSelected}
      trailing={
        <View style={[styles.mark, isSelected && styles.selectedMark]}>
          {isSelected && <Icon icon={Check} color="onAction" size={16} />}
        </View>
      }
      {...rowProps}
    />
  );
}
