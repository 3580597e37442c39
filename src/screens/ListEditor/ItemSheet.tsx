import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Hand from 'lucide-react-native/icons/hand';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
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
import { useIsSelf } from '../../hooks/useIsSelf';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectTeamConsumers } from '../../redux/selectors/session';
import {
  removeListItem,
  restoreListItem,
  updateListItem,
} from '../../redux/thunks/listItems';
import { restoreOccurrences } from '../../redux/thunks/moves';
import {
  type EditorItem,
  selectAssigneeName,
  selectOwnerName,
} from './editorItems';
import { PositionRow } from './PositionRow';
import { useItemForm } from './useItemForm';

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
  const form = useItemForm(editorItem);
  const { schedule, changedFields, skipsToday, updateSchedule } = form;
  const assigneeName = useAppSelector(state =>
    selectAssigneeName(state, editorItem),
  );
  const ownerName = useAppSelector(state => selectOwnerName(state, editorItem));
  const hasOtherPeople = useAppSelector(
    state => selectTeamConsumers(state).length > 1,
  );

  function closeSheet(): void {
    form.discardDraft();
    onClose();
  }

  /** The schedule in the sheet is the one that is moved or copied, so it is saved too. */
  function handleTransfer(consumerIds: string[]): void {
    dispatch(updateListItem(item, changedFields));
    onTransfer(consumerIds);
    closeSheet();
  }

  function saveItem(): void {
    form.saveChanges();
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
      {form.isRestored && (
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
          {form.becomesOverdue && (
            <PassedTimeBanner
              skipsToday={skipsToday}
              onChange={form.setSkipsToday}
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
            onChange={form.setSkipsToday}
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
