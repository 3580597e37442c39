import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { memo, type ReactNode } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Pill, type PillProps } from '../../components/Pill/Pill';
import { ReorderableRow } from '../../components/ReorderableRow/ReorderableRow';
import { useConsumer } from '../../context/ConsumerContext';
import {
  formatRecurrence,
  formatTime,
  formatTimestamp,
} from '../../domain/formatting';
import type { Consumer } from '../../domain/types';
import { useIsSelf } from '../../hooks/useIsSelf';
import { useAppSelector } from '../../redux/hooks';
import { selectIsPairedDevice } from '../../redux/selectors/session';
import {
  areEditorItemsEqual,
  type EditorItem,
  selectAssigneeName,
  selectOwnerName,
} from './editorItems';

interface ItemRowProps {
  editorItem: EditorItem;
  canReorder: boolean;
  onOpen?(itemId: string): void;
}

interface StatusContext {
  consumer: Consumer;
  isSelf: boolean;
  isPairedDevice: boolean;
  assigneeName: string | undefined;
}

function getStatusPill(
  { item, completion, isOverdue, isSkippedToday, isOnToday }: EditorItem,
  { consumer, isSelf, isPairedDevice, assigneeName }: StatusContext,
): PillProps | null {
  if (completion) {
    return {
      tone: 'success',
      icon: Check,
      label: `Done ${formatTimestamp(completion.completed_at, consumer.timezone)}`,
    };
  }
  if (assigneeName) {
    return { icon: ArrowRightLeft, label: `With ${assigneeName} today` };
  }
  if (isSkippedToday) {
    // A paired device cannot read other lists, so it cannot tell a skip from a move.
    return {
      icon: SkipForward,
      label:
        isPairedDevice && item.recent_moves.length > 0
          ? 'Moved or skipped today'
          : 'Skipped today',
    };
  }
  if (item.choosable && !isOverdue) {
    return {
      tone: 'warning',
      icon: Hand,
      label: isOnToday
        ? 'Chosen today'
        : `${isSelf ? 'You' : consumer.display_name} can choose`,
    };
  }
  return null;
}

function getTimePill({ item, isOverdue }: EditorItem): PillProps | null {
  if (!item.daily_time) {
    return null;
  }
  const label = formatTime(item.daily_time);
  return isOverdue
    ? { tone: 'danger', icon: BellRing, label: `Due ${label}` }
    : { icon: Bell, label };
}

function arePropsEqual(previous: ItemRowProps, next: ItemRowProps): boolean {
  return (
    previous.canReorder === next.canReorder &&
    previous.onOpen === next.onOpen &&
    areEditorItemsEqual(previous.editorItem, next.editorItem)
  );
}

export const ItemRow = memo(function ItemRow({
  editorItem,
  canReorder,
  onOpen,
}: ItemRowProps): ReactNode {
  const consumer = useConsumer();
  const isSelf = useIsSelf(consumer);
  const isPairedDevice = useAppSelector(selectIsPairedDevice);
  const { item, task, occurrence, isOwn } = editorItem;
  const assigneeName = useAppSelector(state =>
    selectAssigneeName(state, editorItem),
  );
  const ownerName = useAppSelector(state => selectOwnerName(state, editorItem));
  const statusPill = getStatusPill(editorItem, {
    consumer,
    isSelf,
    isPairedDevice,
    assigneeName,
  });
  const pill = statusPill ?? getTimePill(editorItem);
  const recurrence = isOwn
    ? formatRecurrence(item, occurrence.local_date)
    : `Just today, from ${ownerName}'s list`;
  const scheduleText =
    statusPill && item.daily_time
      ? `${formatTime(item.daily_time)} · ${recurrence}`
      : recurrence;

  return (
    <ReorderableRow
      picture={task}
      title={task.title}
      canReorder={canReorder}
      onOpen={onOpen && (() => onOpen(item.id))}
    >
      {pill && <Pill {...pill} />}
      <AppText variant="caption" color="mutedText">
        {pill ? scheduleText : `Any time · ${recurrence}`}
      </AppText>
    </ReorderableRow>
  );
}, arePropsEqual);
