import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { Pill } from '../../components/Pill/Pill';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { Touchable } from '../../components/Touchable/Touchable';
import { useConsumer } from '../../context/ConsumerContext';
import { useServices } from '../../context/ServicesContext';
import type { Task } from '../../domain/types';
import { useStyles } from './TaskSummary.styles';

interface TaskSummaryProps {
  task: Task;
  overline?: string;
  doneText?: string;
}

/** A small card that reads its words aloud when tapped. */
export const TaskSummary = memo(function TaskSummary({
  task,
  overline,
  doneText,
}: TaskSummaryProps): ReactNode {
  const styles = useStyles();
  const { audioPlayer } = useServices();
  const consumer = useConsumer();
  const text = [overline, task.title, doneText].filter(Boolean).join(', ');

  return (
    <Touchable
      aria-label={text}
      changesLayout={false}
      onPress={() => audioPlayer.speakText(text, consumer)}
    >
      <Card style={styles.card}>
        <TaskPicture task={task} size={68} />
        <View style={styles.texts}>
          {overline && <AppText variant="largeBody">{overline}</AppText>}
          <AppText variant="section">{task.title}</AppText>
          {doneText && <Pill tone="success" icon={Check} label={doneText} />}
        </View>
      </Card>
    </Touchable>
  );
});
