import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { formatDatesPhrase } from '../../domain/formatting';
import type { Consumer } from '../../domain/types';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import {
  selectUncoveredItems,
  selectUnfinishedItems,
} from '../../redux/selectors/assignments';
import { selectToday } from '../../redux/selectors/day';
import { AppText } from '../AppText/AppText';
import { Chip } from '../Chip/Chip';
import { MoveSheet } from '../MoveSheet/MoveSheet';
import { useStyles } from './HandOverSheet.styles';

interface HandOverSheetProps {
  consumer: Consumer;
  date: string;
  /** Further days off, on which the same items go to the same people. */
  laterDates: string[];
  onMove(consumerIds: string[]): void;
  onClose(): void;
}

/** Stays open until every item is covered, so that an absent person's items can be split among several people. */
export function HandOverSheet({
  consumer,
  date,
  laterDates,
  onMove,
  onClose,
}: HandOverSheetProps): ReactNode {
  const styles = useStyles();
  const store = useAppStore();
  const today = useAppSelector(state => selectToday(state, consumer));
  const dayItems = useAppSelector(state =>
    selectUnfinishedItems(state, consumer, date),
  );
  const uncoveredIds = useAppSelector(
    state =>
      selectUncoveredItems(state, consumer, date).map(({ item }) => item.id),
    shallowEqual,
  );
  const [selection, setSelection] = useState<Record<string, boolean>>({});
  const isSelected = (itemId: string): boolean =>
    selection[itemId] ?? uncoveredIds.includes(itemId);
  const selectedItems = dayItems.filter(({ item }) => isSelected(item.id));
  const period = formatDatesPhrase([date, ...laterDates], today);

  function handleMove(consumerIds: string[]): void {
    onMove(consumerIds);
    setSelection({});
    if (selectUncoveredItems(store.getState(), consumer, date).length === 0) {
      onClose();
    }
  }

  return (
    <MoveSheet
      dayItems={selectedItems}
      fixedScope="day"
      futureDate={date === today ? undefined : date}
      laterDates={laterDates}
      dismissLabel="Not now"
      onMove={handleMove}
      onClose={onClose}
    >
      <AppText variant="caption" color="mutedText">
        {consumer.display_name} is off {period}. Tap an item to add it or leave
        it out.
        {uncoveredIds.length < dayItems.length &&
          ' Tasks that everyone has are left out.'}
      </AppText>
      <View style={styles.items}>
        {dayItems.map(({ item, task }) => (
          <Chip
            key={item.id}
            role="checkbox"
            label={task.title}
            isSelected={isSelected(item.id)}
            onPress={() =>
              setSelection({ ...selection, [item.id]: !isSelected(item.id) })
            }
          />
        ))}
      </View>
    </MoveSheet>
  );
}
