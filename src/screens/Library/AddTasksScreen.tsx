import type { ReactNode } from 'react';
import { Button } from '../../components/Button/Button';
import { useConsumer } from '../../context/ConsumerContext';
import { useIsSelf } from '../../hooks/useIsSelf';
import type { ScreenProps } from '../../navigation/stack';
import { useStyles } from './AddTasksScreen.styles';
import { TaskBrowser } from './TaskBrowser';

export function AddTasksScreen({
  navigation,
}: ScreenProps<'AddTasks'>): ReactNode {
  const styles = useStyles();
  const consumer = useConsumer();
  const isSelf = useIsSelf(consumer);
  return (
    <TaskBrowser
      consumer={consumer}
      overline={isSelf ? 'Add for you' : `Add for ${consumer.display_name}`}
      footer={
        <Button
          label="Done"
          style={styles.doneButton}
          onPress={navigation.goBack}
        />
      }
      onBack={navigation.goBack}
      onOpenEditor={params =>
        navigation.navigate('TaskEditor', {
          ...params,
          consumerId: consumer.id,
        })
      }
    />
  );
}
