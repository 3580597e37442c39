import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { Icon } from '../../components/Icon/Icon';
import { Pill } from '../../components/Pill/Pill';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { Touchable } from '../../components/Touchable/Touchable';
import {
  findMostReplayedIndex,
  PROMPTS,
  type ReportTask,
} from '../../domain/reportFigures';
import { useColumnLayout } from '../../hooks/useContentLayout';
import { useAppSelector } from '../../redux/hooks';
import { selectTask } from '../../redux/selectors/tasks';
import { useStyles } from './ReportsScreen.styles';

const MIN_ROW_WIDTH = 340;

function summarizeTask({ figures }: ReportTask): string {
  return figures.average_prompts === null
    ? 'Not done in these weeks'
    : `${figures.completion_percent}% done · ${PROMPTS.formatValue(figures.average_prompts)} prompts`;
}

export function TaskRow({
  task,
  onPress,
}: {
  task: ReportTask;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  const { columnWidth } = useColumnLayout(MIN_ROW_WIDTH);
  const steps =
    useAppSelector(state => selectTask(state, task.task_id))?.steps ?? [];
  const mostReplayedStep =
    steps[findMostReplayedIndex(steps, task.step_prompts)];
  return (
    <Touchable onPress={onPress} style={{ width: columnWidth }}>
      <Card style={styles.rowCard}>
        <TaskPicture task={task} size={52} />
        <View style={styles.texts}>
          <AppText variant="label">{task.title}</AppText>
          <AppText variant="caption" color="mutedText">
            {summarizeTask(task)}
          </AppText>
          {task.needs_no_replays ? (
            <Pill tone="success" icon={Sparkles} label="No replays needed" />
          ) : (
            mostReplayedStep && (
              <AppText variant="caption" numberOfLines={3}>
                Most replayed: “{mostReplayedStep.text}”
              </AppText>
            )
          )}
        </View>
        <Icon icon={ChevronRight} color="mutedText" />
      </Card>
    </Touchable>
  );
}
