import type { ReactNode } from 'react';
import { Button } from '../../components/Button/Button';
import { useConsumer } from '../../context/ConsumerContext';
import type { ScreenProps } from '../../navigation/stack';
import { TaskBrowser } from './TaskBrowser';

export function AddTasksScreen({
  navigation,
}: ScreenProps<'AddTasks'>): ReactNode {
  const consumer = useConsumer();
  return (
    <TaskBrowser
      consumer={consumer}
      overline={`Add for ${consumer.display_name}`}
      footer={<Button label="Done" onPress={navigation.goBack} />}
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
