import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { hideToast } from '../../components/ToastHost/showToast';
import { TransferButtons } from '../../components/TransferButtons/TransferButtons';
import type { DayItem } from '../../redux/selectors/day';
import { useStyles } from './CrewBoard.styles';

interface SelectionBarProps {
  dayItems: DayItem[];
  onTransfer(consumerIds: string[]): void;
  onClear(): void;
}

export function SelectionBar({
  dayItems,
  onTransfer,
  onClear,
}: SelectionBarProps): ReactNode {
  const styles = useStyles();
  // The previous move's toast would cover this bar, with Undo on top of Move.
  useEffect(hideToast, []);
  return (
    <Card style={styles.selectionBar}>
      <IconButton
        variant="plain"
        icon={X}
        label="Clear selection"
        onPress={onClear}
      />
      <View style={styles.selectionButtons}>
        <TransferButtons
          isCompact
          dayItems={dayItems}
          allowsDayMove={dayItems.every(({ completion }) => !completion)}
          onTransfer={onTransfer}
        />
      </View>
    </Card>
  );
}
