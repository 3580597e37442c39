import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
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
      <View style={styles.actions}>
        <AppText variant="label" aria-live="polite">
          {dayItems.length} selected
        </AppText>
        <Button variant="text" label="Clear" onPress={onClear} />
      </View>
      <TransferButtons
        dayItems={dayItems}
        allowsDayMove={dayItems.every(({ completion }) => !completion)}
        onTransfer={onTransfer}
      />
    </Card>
  );
}
