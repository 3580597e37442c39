import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { formatDatePhrase } from '../../domain/formatting';
import type { Consumer } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectUnfinishedItems } from '../../redux/selectors/assignments';
import { selectToday } from '../../redux/selectors/day';
import { AppText } from '../AppText/AppText';
import { Chip } from '../Chip/Chip';
import { MoveSheet } from '../MoveSheet/MoveSheet';
import { useStyles } from './HandOverSheet.styles';

interface HandOverSheetProps {
  consumer: Consumer;
  date: string;
  onMove(consumerIds: string[]): void;
  onClose(): void;
}

/** Stays open until no item is left, so that an absent person's items can be split among several people. */
export function HandOverSheet({
  consumer,
  date,
  onMove,
  onClose,
}: HandOverSheetProps): ReactNode {
  const styles = useStyles();
  const today = useAppSelector(state => selectToday(state, consumer));
  const dayItems = useAppSelector(state =>
    selectUnfinishedItems(state, consumer, date),
  );
  const [omissions, setOmissions] = useState<Record<string, boolean>>({});
  const selectedItems = dayItems.filter(({ item }) => !omissions[item.id]);

  function handleMove(consumerIds: string[]): void {
    onMove(consumerIds);
    setOmissions({});
    if (selectedItems.length === dayItems.length) {
      onClose();
    }
  }

  return (
    <MoveSheet
      dayItems={selectedItems}
      fixedScope="day"
      futureDate={date === today ? undefined : date}
      dismissLabel="Not now"
      onMove={handleMove}
      onClose={onClose}
    >
      <AppText variant="caption" color="mutedText">
        {consumer.display_name} is off {formatDatePhrase(date, today)}. Nobody
        has these yet. Tap one to leave it out.
      </AppText>
      <View style={styles.items}>
        {dayItems.map(({ item, task }) => (
          <Chip
            key={item.id}
            role="checkbox"
            label={task.title}
            isSelected={!omissions[item.id]}
            onPress={() =>
              setOmissions({ ...omissions, [item.id]: !omissions[item.id] })
            }
          />
        ))}
      </View>
    </MoveSheet>
  );
}
