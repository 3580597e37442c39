import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import peopleIllustration from '../../../assets/illustrations/people.png';
import searchIllustration from '../../../assets/illustrations/search.png';
import { DayOffSheet } from '../../components/DayOffSheet/DayOffSheet';
import { DeliveryBanner } from '../../components/DeliveryBanner/DeliveryBanner';
import { useChangedConsumers } from '../../components/DeliveryBanner/useChangedConsumers';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { ScreenList } from '../../components/ScreenList/ScreenList';
import { SearchField } from '../../components/SearchField/SearchField';
import { SyncBanner } from '../../components/SyncBanner/SyncBanner';
import { useTheme } from '../../context/ThemeContext';
import { normalizeSearchText } from '../../domain/searchText';
import type { Consumer } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectCanEdit } from '../../redux/selectors/session';
import { BoardCard } from './BoardCard';
import { BoardSummary } from './BoardSummary';
import { SelectionBar } from './SelectionBar';
import { type Selection, useBoardState } from './useBoardState';
import { MIN_CARD_WIDTH, useStyles } from './CrewBoard.styles';

// The cards of a team of up to this size start expanded.
const MAX_EXPANDED_TEAM_SIZE = 3;
const MIN_SEARCHABLE_TEAM_SIZE = 8;
const EMPTY_SELECTION: Selection = {};

export function CrewBoard({ header }: { header: ReactNode }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { textScale } = useTheme();
  const canEdit = useAppSelector(selectCanEdit);
  const board = useBoardState();
  const changedConsumers = useChangedConsumers();
  const [query, setQuery] = useState('');
  const [dayOffConsumerId, setDayOffConsumerId] = useState<string | null>(null);
  const { consumers, selectedItems } = board;
  const dayOffConsumer = consumers.find(({ id }) => id === dayOffConsumerId);
  const startsExpanded = consumers.length <= MAX_EXPANDED_TEAM_SIZE;
  const isExpanded = ({ id }: Consumer): boolean =>
    startsExpanded !== board.toggledIds.includes(id);
  const searchText = normalizeSearchText(query);
  const visibleConsumers =
    searchText === ''
      ? consumers
      : consumers.filter(({ display_name }) =>
          normalizeSearchText(display_name).includes(searchText),
        );

  function handleTransfer(consumerIds: string[]): void {
    changedConsumers.addIds(consumerIds);
    if (consumerIds.length > 0) {
      board.clearSelection();
    }
  }

  return (
    <Screen
      scrolling="custom"
      width="wide"
      header={
        <>
          {header}
          <DeliveryBanner changedConsumers={changedConsumers} />
        </>
      }
      footer={
        selectedItems.length > 0 && (
          <SelectionBar
            dayItems={selectedItems}
            onTransfer={handleTransfer}
            onClear={board.clearSelection}
          />
        )
      }
    >
      <ScreenList
        data={visibleConsumers}
        keyExtractor={consumer => consumer.id}
        minColumnWidth={MIN_CARD_WIDTH * textScale}
        isFullWidth={isExpanded}
        initialNumToRender={6}
        windowSize={5}
        renderItem={({ item: consumer }) => (
          <BoardCard
            consumer={consumer}
            isExpanded={isExpanded(consumer)}
            selection={
              board.selectionsByConsumer[consumer.id] ?? EMPTY_SELECTION
            }
            onToggle={board.toggleCard}
            onSelect={board.setItemsSelected}
            onOpenDayOff={setDayOffConsumerId}
          />
        )}
        ListHeaderComponentStyle={styles.listHeader}
        ListHeaderComponent={
          <>
            {!changedConsumers.hasNewFailure && <SyncBanner />}
            {(consumers.length >= MIN_SEARCHABLE_TEAM_SIZE || query !== '') && (
              <SearchField
                label="Find a person"
                value={query}
                onChangeText={setQuery}
              />
            )}
            {visibleConsumers.length > 0 && <BoardSummary />}
          </>
        }
        ListEmptyComponent={
          consumers.length > 0 ? (
            <EmptyState
              illustration={searchIllustration}
              title="Nobody by that name"
              action={{ label: 'Show everyone', onPress: () => setQuery('') }}
            />
          ) : (
            <EmptyState
              illustration={peopleIllustration}
              title="No people yet"
              message="Everyone's day shows here, as it happens."
              action={
                canEdit
                  ? {
                      label: 'Add person',
                      icon: Plus,
                      onPress: () => navigation.navigate('AddPerson'),
                    }
                  : undefined
              }
            />
          )
        }
      />
      {dayOffConsumer && (
        <DayOffSheet
          consumer={dayOffConsumer}
          onChange={changedConsumers.addIds}
          onClose={() => setDayOffConsumerId(null)}
        />
      )}
    </Screen>
  );
}
