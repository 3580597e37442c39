import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { CompletionTimeSheet } from '../../components/CompletionTimeSheet/CompletionTimeSheet';
import { Icon } from '../../components/Icon/Icon';
import { ListRow } from '../../components/ListRow/ListRow';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { MAX_BACKDATED_DAYS } from '../../constants/limits';
import { useConsumer } from '../../context/ConsumerContext';
import {
  formatCount,
  formatTime,
  formatTimestamp,
} from '../../domain/formatting';
import { deriveOccurrenceId } from '../../domain/ids';
import { addDays } from '../../domain/time';
import type { ApiSchemas } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectRow } from '../../redux/selectors/rows';
import { selectCanEdit } from '../../redux/selectors/session';

export function DayItemRow({
  item,
  today,
}: {
  item: ApiSchemas['ReportItem'];
  today: string;
}): ReactNode {
  const consumer = useConsumer();
  const canEdit = useAppSelector(selectCanEdit);
  const completionId = deriveOccurrenceId({
    ...item,
    consumer_id: consumer.id,
  });
  // The phone has a completion before the report does.
  const isDoneLocally = useAppSelector(
    state => selectRow(state, 'completions', completionId) !== undefined,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDone = item.completed_at !== null || isDoneLocally;
  const canMarkDone =
    canEdit &&
    !isDone &&
    item.local_date >= addDays(today, -MAX_BACKDATED_DAYS);

  function listDetails(): (string | false | null)[] {
    if (item.completed_at) {
      return [
        formatTimestamp(item.completed_at, consumer.timezone),
        item.overdue && 'Late',
        item.prompts > 0 && formatCount(item.prompts, 'prompt'),
      ];
    }
    if (isDoneLocally) {
      return ['Done', 'Not counted yet'];
    }
    return [
      item.local_date === today ? 'Not done yet' : 'Not done',
      item.daily_time && `Due ${formatTime(item.daily_time)}`,
    ];
  }

  return (
    <>
      <ListRow
        leading={<TaskPicture task={item} size={44} />}
        title={item.title}
        description={listDetails().filter(Boolean).join(' · ')}
        trailing={
          isDone ? <Icon icon={CircleCheck} color="action" /> : undefined
        }
        onPress={canMarkDone ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <CompletionTimeSheet
          consumer={consumer}
          item={{ ...item, id: item.list_item_id }}
          task={item}
          date={item.local_date}
          onSave={() => setIsSheetOpen(false)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
