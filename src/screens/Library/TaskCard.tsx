import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { Pill } from '../../components/Pill/Pill';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { Touchable } from '../../components/Touchable/Touchable';
import { formatCount } from '../../domain/formatting';
import type { Task } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectOwnItems } from '../../redux/selectors/listItems';
import { useStyles } from './TaskCard.styles';

interface TaskCardProps {
  task: Task;
  /** The card says when the task is on this person's list. */
  consumerId?: string;
  onOpen(task: Task): void;
  onAdd?(task: Task): void;
}

export function TaskCard({
  task,
  consumerId = '',
  onOpen,
  onAdd,
}: TaskCardProps): ReactNode {
  const styles = useStyles();
  const itemCount = useAppSelector(
    state =>
      selectOwnItems(state, consumerId).filter(item => item.task_id === task.id)
        .length,
  );
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Preview ${task.title}`}
        onPress={() => onOpen(task)}
        style={styles.content}
      >
        <TaskPicture task={task} style={styles.picture} />
        <AppText variant="label" numberOfLines={3} style={styles.title}>
          {task.title}
        </AppText>
      </Touchable>
      <View style={styles.footer}>
        <AppText variant="caption" color="mutedText" style={styles.stepCount}>
          {task.steps.length > 0
            ? formatCount(task.steps.length, 'step')
            : 'No steps'}
        </AppText>
        {onAdd && (
          <IconButton
            variant="tinted"
            icon={Plus}
            label={`Add ${task.title}`}
            onPress={() => onAdd(task)}
          />
        )}
      </View>
      {itemCount > 0 && (
        <View style={styles.badge}>
          <Pill
            tone="success"
            icon={Check}
            label={
              itemCount === 1 ? 'On the list' : `On the list ×${itemCount}`
            }
          />
        </View>
      )}
    </Card>
  );
}
