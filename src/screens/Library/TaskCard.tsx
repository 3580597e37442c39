import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { Touchable } from '../../components/Touchable/Touchable';
import { formatCount } from '../../domain/formatting';
import type { LibraryEntry } from '../../domain/library';
import { useAppSelector } from '../../redux/hooks';
import { selectItemCountsByEntryKey } from '../../redux/selectors/tasks';
import { TaskBadge } from './TaskBadge';
import { TaskUploadPill } from './TaskUploadPill';
import { useStyles } from './TaskCard.styles';

export interface TaskCardProps {
  entry: LibraryEntry;
  /** The card says when the task is on this person's list. */
  consumerId?: string;
  onOpen(entryKey: string): void;
  onAdd?(entryKey: string): void;
}

export const TaskCard = memo(function TaskCard({
  entry,
  consumerId = '',
  onOpen,
  onAdd,
}: TaskCardProps): ReactNode {
  const styles = useStyles();
  const itemCount = useAppSelector(
    state => selectItemCountsByEntryKey(state, consumerId).get(entry.key) ?? 0,
  );
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Preview ${entry.title}`}
        onPress={() => onOpen(entry.key)}
        style={styles.content}
      >
        <TaskPicture task={entry} style={styles.picture} />
        <AppText variant="label" numberOfLines={3} style={styles.title}>
          {entry.title}
        </AppText>
      </Touchable>
      <View style={styles.footer}>
        <AppText variant="caption" color="mutedText" style={styles.stepCount}>
          {entry.source === 'custom' && 'Your own\n'}
          {entry.stepCount > 0
            ? formatCount(entry.stepCount, 'step')
            : 'No steps'}
        </AppText>
        {onAdd && (
          <IconButton
            variant="tinted"
            icon={Plus}
            label={`Add ${entry.title}`}
            onPress={() => onAdd(entry.key)}
          />
        )}
      </View>
      <View style={styles.badges}>
        {entry.source === 'custom' && <TaskUploadPill taskId={entry.key} />}
        {itemCount > 0 && (
          <TaskBadge
            tone="success"
            icon={Check}
            label={itemCount === 1 ? 'On list' : `On list ×${itemCount}`}
          />
        )}
      </View>
    </Card>
  );
});
