import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Hand from 'lucide-react-native/icons/hand';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { AlertTimeField } from '../../components/AlertTimeField/AlertTimeField';
import { AppText } from '../../components/AppText/AppText';
import { Banner } from '../../components/Banner/Banner';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { Icon } from '../../components/Icon/Icon';
import { ListRow } from '../../components/ListRow/ListRow';
import { PassedTimeBanner } from '../../components/PassedTimeBanner/PassedTimeBanner';
import { RecurrenceField } from '../../components/RecurrenceField/RecurrenceField';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { showToast } from '../../components/ToastHost/showToast';
import { TransferButtons } from '../../components/TransferButtons/TransferButtons';
import { useConsumer } from '../../context/ConsumerContext';
import { pickChangedFields } from '../../domain/changes';
import { hasTimePassed } from '../../domain/dayList';
import { useIsSelf } from '../../hooks/useIsSelf';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectLocalDateTime } from '../../redux/selectors/day';
import { selectTeamConsumers } from '../../redux/selectors/session';
import {
  removeListItem,
  restoreListItem,
  setScheduleException,
  updateListItem,
} from '../../redux/thunks/listItems';
import { restoreOccurrences } from '../../redux/thunks/moves';
import {
  type EditorItem,
  selectAssigneeName,
  selectOwnerName,
} from './editorItems';
import { PositionRow } from './PositionRow';
import { useScheduleDraft } from './useScheduleDraft';

export function ItemSheet({
  editorItem,
  onTransfer,
  onClose,
}: {
  editorItem: EditorItem;
  /** Receives the ids of the people whose lists a move or a copy changed. */
  onTransfer(consumerIds: string[]): void;
  onClose(): void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const consumer = useConsumer();
  const isSelf = useIsSelf(consumer);
  const {
    item,
    task,
    occurrence,
    completion,
    isOnToday,
    isSkippedToday,
    isOwn,
  } = editorItem;
  const {
    initialSchedule,
    schedule,
    isRestored,
    updateSchedule,
    discardDraft,
  } = useScheduleDraft(item);
  const [skipChoice, setSkipChoice] = useState<boolean | null>(null);
  const skipsToday = skipChoice ?? isSkippedToday;
  const assigneeName = useAppSelector(state =>
    selectAssigneeName(state, editorItem),
  );
  const ownerName = useAppSelector(state => selectOwnerName(state, editorItem));
  const hasOtherPeople = useAppSelector(
    state => selectTeamConsumers(state).length > 1,
  );
  const changedFields = pickChangedFields(initialSchedule, schedule);
  const becomesOverdue = useAppSelector(state => {
    const now = selectLocalDateTime(state, consumer.timezone);
    return (
      !completion &&
      !isSkippedToday &&
      !hasTimePassed(initialSchedule, now) &&
      hasTimePassed(schedule, now)
    );
  });

  function closeSheet(): void {
    discardDraft();
    onClose();
  }

  /** The schedule in the sheet is the one that is moved or copied, so it is saved too. */
  function handleTransfer(consumerIds: string[]): void {
    dispatch(updateListItem(item, changedFields));
    onTransfer(consumerIds);
    closeSheet();
  }

  function saveItem(): void {
    dispatch(updateListItem(item, changedFields));
    if (skipsToday !== isSkippedToday) {
      dispatch(
        setScheduleException(
          item.team_id,
          occurrence,
          skipsToday ? 'exclude' : null,
        ),
      );
    }
    closeSheet();
  }

  function editTask(): void {
    saveItem();
    navigation.navigate('TaskEditor', { taskId: task.id, itemId: item.id });
  }

  function removeItem(): void {
    dispatch(removeListItem(item));
    showToast(`${task.title} removed`, {
      label: 'Undo',
      onPress: () => dispatch(restoreListItem(item)),
    });
    closeSheet();
  }

  return (
    <BottomSheet
      title={task.title}
      leading={<TaskPicture task={task} size={56} />}
      onClose={closeSheet}
      footer={
        <ButtonRow>
          {isOwn && (
            <Button
              variant="danger"
              icon={Trash2}
              label="Remove"
              onPress={removeItem}
            />
          )}
          <Button label="Save" onPress={saveItem} />
        </ButtonRow>
      }
    >
      {isRestored && (
        <Banner
          tone="warning"
          icon={Pencil}
          message="Your earlier changes aren't saved yet."
        />
      )}
      {assigneeName && (
        <Banner
          tone="neutral"
          icon={ArrowRightLeft}
          message={`With ${assigneeName} today`}
          action={{
            label: 'Bring back',
            onPress: () => dispatch(restoreOccurrences([occurrence])),
          }}
        />
      )}
      {isOwn ? (
        <>
          <AlertTimeField
            value={schedule.daily_time}
            onChange={daily_time => updateSchedule({ daily_time })}
          />
          {becomesOverdue && (
            <PassedTimeBanner
              skipsToday={skipsToday}
              onChange={setSkipChoice}
            />
          )}
          <RecurrenceField
            value={schedule}
            today={occurrence.local_date}
            onChange={updateSchedule}
          />
          <ListRow
            leading={<Icon icon={Pencil} />}
            title="Edit task"
            description="Picture, voice, video and steps"
            onPress={editTask}
          />
          <PositionRow item={item} />
          <SwitchRow
            leading={<Icon icon={Hand} />}
            title={
              isSelf
                ? 'Make it a choice'
                : `Let ${consumer.display_name} choose it`
            }
            description="Shows under Choose until picked"
            value={schedule.choosable}
            onChange={choosable => updateSchedule({ choosable })}
          />
        </>
      ) : (
        <AppText color="mutedText">
          This item is from {ownerName}'s list, just for today.
        </AppText>
      )}
      {!assigneeName &&
        (isSkippedToday || skipsToday || (isOnToday && !completion)) && (
          <SwitchRow
            leading={<Icon icon={SkipForward} />}
            title="Skip today"
            description="No card and no alert today"
            value={skipsToday}
            onChange={setSkipChoice}
          />
        )}
      {hasOtherPeople && (
        <TransferButtons
          dayItems={[{ ...editorItem, item: { ...item, ...changedFields } }]}
          allowsDayMove={isOnToday && !completion}

          onTransfer={handleTransfer}
        />
      )}
    </BottomSheet>
  );
}
