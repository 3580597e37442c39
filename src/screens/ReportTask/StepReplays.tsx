import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Pill } from '../../components/Pill/Pill';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { formatCount } from '../../domain/formatting';
import {
  findMostReplayedIndex,
  type ReportTask,
} from '../../domain/reportFigures';
import { useAppSelector } from '../../redux/hooks';
import { selectTask } from '../../redux/selectors/tasks';
import { useStyles } from './StepReplays.styles';

/** Renders nothing for a task without steps, or one that this phone no longer has. */
export function StepReplays({ task }: { task: ReportTask }): ReactNode {
  const styles = useStyles();
  const steps = useAppSelector(state => selectTask(state, task.task_id))?.steps;
  if (!steps?.length) {
    return null;
  }
  const mostReplayedIndex = findMostReplayedIndex(steps, task.step_prompts);
  return (
    <>
      <SectionHeader title="Step by step" />
      <AppText variant="caption" color="mutedText">
        {mostReplayedIndex === -1
          ? 'No step was replayed in the last 4 weeks.'
          : `Step ${mostReplayedIndex + 1} was replayed most in the last 4 weeks. Practicing it together, or a clearer picture or video, may help.`}
      </AppText>
      <RowGroup>
        {steps.map((step, index) => {
          const replays = formatCount(
            task.step_prompts[step.id] ?? 0,
            'replay',
          );
          return (
            <View key={step.id} accessible style={styles.step}>
              <TaskPicture
                task={{ ...task, image_ref: step.image_ref ?? task.image_ref }}
                size={52}
              />
              <View style={styles.texts}>
                <AppText>
                  {index + 1}. {step.text}
                </AppText>
                {index === mostReplayedIndex ? (
                  <Pill
                    tone="warning"
                    icon={Repeat}
                    label={`${replays}, the most`}
                  />
                ) : (
                  <AppText variant="caption" color="mutedText">
                    {replays}
                  </AppText>
                )}
              </View>
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}
