import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import type { Routine } from '../../catalog/types';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { DismissButton } from '../../components/BottomSheet/DismissButton';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { PassedTimeBanner } from '../../components/PassedTimeBanner/PassedTimeBanner';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { hasTimePassed } from '../../domain/dayList';
import { formatCount } from '../../domain/formatting';
import { MONDAY_TO_FRIDAY } from '../../domain/time';
import type { Consumer } from '../../domain/types';
import { useAddToLists } from '../../hooks/useAddToLists';
import { useAppSelector } from '../../redux/hooks';
import { selectLocalDateTime } from '../../redux/selectors/day';
import {
  selectCanEdit,
  selectTeamConsumers,
} from '../../redux/selectors/session';
import { DEFAULT_SCHEDULE } from '../../redux/thunks/listItems';
import { PeopleChips } from './PeopleChips';
import { RoutineItemRow } from './RoutineItemRow';
import { useRoutineItems } from './useRoutineItems';

interface RoutinePreviewSheetProps {
  routine: Routine;
  /** Whose list the tasks are added to. Without it, the sheet asks. */
  consumer?: Consumer;
  onAdded?(): void;
  onClose(): void;
}

export function RoutinePreviewSheet({
  routine,
  consumer,
  onAdded,
  onClose,
}: RoutinePreviewSheetProps): ReactNode {
  const canEdit = useAppSelector(selectCanEdit);
  const addToLists = useAddToLists();
  const isWeekdayRoutine = routine.setting !== 'home';
  const [isWeekdaysOnly, setIsWeekdaysOnly] = useState(isWeekdayRoutine);
  const [usesSuggestedTimes, setUsesSuggestedTimes] = useState(false);
  const [skipsPassedTime, setSkipsPassedTime] = useState(false);
  const [consumerIds, setConsumerIds] = useState(consumer ? [consumer.id] : []);
  const consumers = useAppSelector(selectTeamConsumers).filter(({ id }) =>
    consumerIds.includes(id),
  );
  const { items, toggleItem } = useRoutineItems(routine, consumers);
  const selectedItems = items.filter(item => item.isSelected);
  const newItems = selectedItems.map(({ taskKey, suggestedTime = null }) => ({
    entryKey: taskKey,
    skipsPassedTime,
    schedule: {
      ...DEFAULT_SCHEDULE,
      daily_time: usesSuggestedTimes ? suggestedTime : null,
      weekdays: isWeekdaysOnly ? MONDAY_TO_FRIDAY : null,
    },
  }));
  const hasPassedTime = useAppSelector(state =>
    consumers.some(({ timezone }) =>
      newItems.some(({ schedule }) =>
        hasTimePassed(schedule, selectLocalDateTime(state, timezone)),
      ),
    ),
  );

  function addSelectedItems(): void {
    onClose();
    onAdded?.();
    addToLists(newItems, consumers);
  }

  return (
    <BottomSheet
      title={routine.title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <DismissButton variant="outline" label="Back" />
          {canEdit && (
            <Button
              icon={Plus}
              label={`Add ${formatCount(selectedItems.length, 'task')}`}
              disabled={selectedItems.length === 0 || consumers.length === 0}
              onPress={addSelectedItems}
            />
          )}
        </ButtonRow>
      }
    >
      {canEdit && (
        <>
          {!consumer && (
            <PeopleChips selectedIds={consumerIds} onChange={setConsumerIds} />
          )}
          <SwitchRow
            title="Use suggested times"
            description="You can change them later."
            value={usesSuggestedTimes}
            onChange={setUsesSuggestedTimes}
          />
          {hasPassedTime && (
            <PassedTimeBanner
              skipsToday={skipsPassedTime}
              onChange={setSkipsPassedTime}
            />
          )}
          {isWeekdayRoutine && (
            <SwitchRow
              title="Monday to Friday only"
              value={isWeekdaysOnly}
              onChange={setIsWeekdaysOnly}
            />
          )}
        </>
      )}
      {items.map(item => (
        <RoutineItemRow
          key={item.taskKey}
          item={item}
          usesSuggestedTime={usesSuggestedTimes}
          onToggle={canEdit ? () => toggleItem(item) : undefined}
        />
      ))}
    </BottomSheet>
  );
}
