import type { ReactNode } from 'react';
import { Button } from '../../components/Button/Button';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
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
      header={
        <ScreenHeader
          overline={`Add to ${consumer.display_name}'s list`}
          title="Library"
          onBack={navigation.goBack}
        />
      }
      footer={<Button label="Done" onPress={navigation.goBack} />}
    />
  );
}
