import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/stack';
import { TaskTrial } from '../StepPlayer/TaskTrial';

export function TaskTrialScreen({
  navigation,
  route,
}: ScreenProps<'TaskTrial'>): ReactNode {
  return <TaskTrial task={route.params.task} onClose={navigation.goBack} />;
}
