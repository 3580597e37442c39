import type { ReactNode } from 'react';
import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/ListRow/ListRow';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { formatCount, formatTimestamp } from '../../domain/formatting';
import { useAppSelector } from '../../redux/hooks';
import { selectZoneSuffix } from '../../redux/selectors/day';
import { selectRow } from '../../redux/selectors/rows';
import type { HistoryEntry } from './useHistory';

export function HistoryRow({
  entry,
  showsName,
}: {
  entry: HistoryEntry;
  showsName: boolean;
}): ReactNode {
  const consumer = useAppSelector(state =>
    selectRow(state, 'consumers', entry.consumer_id),
  );
  const zoneSuffix = useAppSelector(
    state => consumer && selectZoneSuffix(state, consumer),
  );
  if (!consumer) {
    return null;
  }
  const details = [
    showsName && consumer.display_name,
    formatTimestamp(entry.completed_at, consumer.timezone) + zoneSuffix,
    entry.prompts > 0 && formatCount(entry.prompts, 'prompt'),
  ];
  return (
    <Card>
      <ListRow
        leading={<TaskPicture task={entry} size={52} />}
        title={entry.title}
        description={details.filter(Boolean).join(' · ')}
      />
    </Card>
  );
}
