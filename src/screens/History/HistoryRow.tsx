import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { Pill } from '../../components/Pill/Pill';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { formatCount, formatTimestamp } from '../../domain/formatting';
import { useAppSelector } from '../../redux/hooks';
import { selectZoneSuffix } from '../../redux/selectors/day';
import { selectUnsentEntries } from '../../redux/selectors/outbox';
import { selectRow } from '../../redux/selectors/rows';
import type { HistoryEntry } from './historyEntries';
import { useStyles } from './HistoryScreen.styles';

interface HistoryRowProps {
  entry: HistoryEntry;
  /** Absent for a viewer. */
  onRemove?(entry: HistoryEntry): void;
}

// mergeHistory builds new entry objects whenever a completion changes.
function arePropsEqual(
  previous: HistoryRowProps,
  next: HistoryRowProps,
): boolean {
  return (
    previous.onRemove === next.onRemove &&
    shallowEqual(previous.entry, next.entry)
  );
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  onRemove,
}: HistoryRowProps): ReactNode {
  const styles = useStyles();
  const consumer = useAppSelector(state =>
    selectRow(state, 'consumers', entry.consumer_id),
  );
  const zoneSuffix = useAppSelector(
    state => consumer && selectZoneSuffix(state, consumer),
  );
  const isUnsent = useAppSelector(state =>
    selectUnsentEntries(state).some(
      ({ table, row_id }) => table === 'completions' && row_id === entry.id,
    ),
  );
  if (!consumer) {
    return null;
  }
  const name = consumer.display_name;
  const time = formatTimestamp(entry.completed_at, consumer.timezone);
  return (
    <Card style={styles.card}>
      <TaskPicture task={entry} size={56} />
      <View accessible style={styles.texts}>
        <AppText variant="label">{entry.title}</AppText>
        <AppText variant="caption" color="mutedText">
          {time + zoneSuffix}
          {entry.prompts > 0 && ` · ${formatCount(entry.prompts, 'prompt')}`}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {entry.source === 'consumer'
            ? `Marked by ${name}`
            : `Marked for ${name} by ${entry.recorded_by_name ?? 'a caregiver'}`}
        </AppText>
        {(entry.overdue || isUnsent) && (
          <View style={styles.pills}>
            {entry.overdue && <Pill tone="warning" icon={Clock} label="Late" />}
            {isUnsent && <Pill icon={CloudUpload} label="Waiting to send" />}
          </View>
        )}
      </View>
      {onRemove && (
        <IconButton
          variant="plain"
          icon={Undo}
          label={`Remove ${entry.title}, ${name}, ${time}`}
          onPress={() => onRemove(entry)}
          style={styles.removeButton}
        />
      )}
    </Card>
  );
}, arePropsEqual);
