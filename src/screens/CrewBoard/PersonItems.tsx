import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import type { Consumer } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectMovedOccurrences } from '../../redux/selectors/assignments';
import { type DayItem, selectToday } from '../../redux/selectors/day';
import {
  selectCanEdit,
  selectTeamConsumers,
} from '../../redux/selectors/session';
import { BoardItemRow } from './BoardItemRow';
import { getSelectionKey } from './boardSelectors';
import { ItemGrid } from './ItemGrid';
import { MovedItemRow } from './MovedItemRow';
import type { Selection } from './useBoardState';
import { useStyles } from './CrewBoard.styles';

export interface PersonItemsProps {
  consumer: Consumer;
  dayItems: DayItem[];
  selection: Selection;
  onSelect(dayItems: DayItem[], isSelected: boolean): void;
  onOpenDayOff(consumerId: string): void;
}

function GroupTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="smallLabel" color="mutedText">
      {title}
    </AppText>
  );
}

export function PersonItems({
  consumer,
  dayItems,
  selection,
  onSelect,
  onOpenDayOff,
}: PersonItemsProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const canEdit = useAppSelector(selectCanEdit);
  const canSelect = useAppSelector(
    state => canEdit && selectTeamConsumers(state).length > 1,
  );
  const movedOccurrences = useAppSelector(
    state =>
      selectMovedOccurrences(state, consumer, selectToday(state, consumer)),
    shallowEqual,
  );
  const isSelected = ({ occurrence }: DayItem): boolean =>
    selection[getSelectionKey(occurrence)] ?? false;
  const unfinishedItems = dayItems.filter(({ completion }) => !completion);
  const finishedItems = dayItems.filter(({ completion }) => completion);
  const isAllSelected = unfinishedItems.every(isSelected);

  function renderRow(dayItem: DayItem): ReactElement {
    return (
      <BoardItemRow
        key={dayItem.item.id}
        consumer={consumer}
        dayItem={dayItem}
        isSelected={isSelected(dayItem)}
        onSelect={canSelect ? onSelect : undefined}
      />
    );
  }

  return (
    <View style={styles.items}>
      {unfinishedItems.length > 0 && (
        <View style={styles.groupHeader}>
          <GroupTitle title="To do" />
          {canSelect && (
            <Button
              variant="text"
              label={isAllSelected ? 'Select none' : 'Select all left'}
              onPress={() =>
                onSelect(
                  isAllSelected ? dayItems : unfinishedItems,
                  !isAllSelected,
                )
              }
            />
          )}
        </View>
      )}
      <ItemGrid>{unfinishedItems.map(renderRow)}</ItemGrid>
      {finishedItems.length > 0 && <GroupTitle title="Finished" />}
      <ItemGrid>{finishedItems.map(renderRow)}</ItemGrid>
      {movedOccurrences.length > 0 && <GroupTitle title="With others" />}
      <ItemGrid>
        {movedOccurrences.map(occurrence => (
          <MovedItemRow key={occurrence.list_item_id} occurrence={occurrence} />
        ))}
      </ItemGrid>
      <View style={styles.actions}>
        <ButtonRow>
          {canEdit && (
            <Button
              variant="outline"
              icon={CalendarOff}
              label="Day off"
              onPress={() => onOpenDayOff(consumer.id)}
            />
          )}
          <Button
            variant="secondary"
            label="Open the list"
            onPress={() =>
              navigation.navigate('ListEditor', { consumerId: consumer.id })
            }
          />
        </ButtonRow>
      </View>
    </View>
  );
}
