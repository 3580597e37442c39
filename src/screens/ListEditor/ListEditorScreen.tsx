import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useMemo, useState } from 'react';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { ChipBar } from '../../components/ChipBar/ChipBar';
import { ChipGroup } from '../../components/ChipGroup/ChipGroup';
import { DayOffSheet } from '../../components/DayOffSheet/DayOffSheet';
import { DeliveryBanner } from '../../components/DeliveryBanner/DeliveryBanner';
import { useChangedConsumers } from '../../components/DeliveryBanner/useChangedConsumers';
import { IconButton } from '../../components/IconButton/IconButton';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SummaryCard } from '../../components/SummaryCard/SummaryCard';
import { TalkingPicturesButton } from '../../components/TalkingPicturesButton/TalkingPicturesButton';
import type { Option } from '../../constants/options';
import { useConsumer } from '../../context/ConsumerContext';
import { useIsSelf } from '../../hooks/useIsSelf';
import { useScreenShape } from '../../hooks/useScreenShape';
import type { ScreenProps } from '../../navigation/stack';
import { useAppSelector } from '../../redux/hooks';
import {
  selectCanEdit,
  selectIsPairedDevice,
} from '../../redux/selectors/session';
import {
  type ListFilter,
  matchesListFilter,
  selectEditorItems,
} from './editorItems';
import { ItemList } from './ItemList';
import { ItemSheet } from './ItemSheet';
import { ListStatus } from './ListStatus';

const FILTER_OPTIONS: Option<ListFilter>[] = [
  { value: 'all', label: 'All items' },
  { value: 'today', label: 'Today' },
  { value: 'choices', label: 'Choices' },
  { value: 'past', label: 'Past' },
];

export function ListEditorScreen({
  navigation,
  route,
}: ScreenProps<'ListEditor'>): ReactNode {
  const consumer = useConsumer();
  const possessive = useIsSelf(consumer)
    ? 'Your'
    : `${consumer.display_name}'s`;
  const canEdit = useAppSelector(selectCanEdit);
  const isPairedDevice = useAppSelector(selectIsPairedDevice);
  const changedConsumers = useChangedConsumers();
  const editorItems = useAppSelector(state =>
    selectEditorItems(state, consumer),
  );
  const [filter, setFilter] = useState<ListFilter>('all');
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const [isDayOffOpen, setIsDayOffOpen] = useState(false);
  const showsPastFilter =
    filter === 'past' ||
    editorItems.some(editorItem => matchesListFilter(editorItem, 'past'));
  const { isWide } = useScreenShape();
  const canChangeDayOff = canEdit && !isPairedDevice;
  // A stable element lets the memoized list skip renders.
  const status = useMemo(
    () => (
      <ListStatus
        onOpenDayOff={canChangeDayOff ? () => setIsDayOffOpen(true) : undefined}
      />
    ),
    [canChangeDayOff],
  );
  const openItem = editorItems.find(({ item }) => item.id === openItemId);

  return (
    <Screen
      scrolling="custom"
      width="wide"
      sidePane={
        isWide && (
          <>
            <SummaryCard consumers={[consumer]} />
            {status}
          </>
        )
      }
      header={
        <>
          <ScreenHeader
            title={`${possessive} list`}
            onBack={navigation.goBack}
            toolbar={
              editorItems.length > 0 && (
                <ChipBar>
                  <ChipGroup
                    label="Show"
                    options={FILTER_OPTIONS.filter(
                      ({ value }) => value !== 'past' || showsPastFilter,
                    )}
                    value={filter}
                    onChange={setFilter}
                  />
                </ChipBar>
              )
            }
          >
            <IconButton
              icon={History}
              label="History"
              onPress={() => navigation.navigate('History', route.params)}
            />
            {canEdit && (
              <IconButton
                icon={SlidersHorizontal}
                label={`${possessive} settings`}
                onPress={() => navigation.navigate('EditPerson', route.params)}
              />
            )}
          </ScreenHeader>
          <DeliveryBanner changedConsumers={changedConsumers} />
        </>
      }
      footer={
        <ButtonRow>
          <TalkingPicturesButton consumer={consumer} />
          {canEdit && (
            <Button
              icon={Plus}
              label="Add"
              onPress={() => navigation.navigate('AddTasks', route.params)}
            />
          )}
        </ButtonRow>
      }
    >
      <ItemList
        editorItems={editorItems}
        filter={filter}
        onOpenItem={canEdit ? setOpenItemId : undefined}
        header={isWide ? undefined : status}
      />
      {openItem && (
        <ItemSheet
          editorItem={openItem}
          onTransfer={changedConsumers.addIds}
          onClose={() => setOpenItemId(null)}
        />
      )}
      {isDayOffOpen && (
        <DayOffSheet
          consumer={consumer}
          onChange={changedConsumers.addIds}
          onClose={() => setIsDayOffOpen(false)}
        />
      )}
    </Screen>
  );
}
