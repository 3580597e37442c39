import type { ReactNode } from 'react';
import { FooterButton } from '../../components/FooterButton/FooterButton';
import { useConsumer } from '../../context/ConsumerContext';
import { useIsSelf } from '../../hooks/useIsSelf';
import type { ScreenProps } from '../../navigation/stack';
import { TaskBrowser } from './TaskBrowser';

export function AddTasksScreen({
  navigation,
}: ScreenProps<'AddTasks'>): ReactNode {
  const consumer = useConsumer();
  const isSelf = useIsSelf(consumer);
  return (
    <TaskBrowser
      consumer={consumer}
      overline={isSelf ? 'Add for you' : `Add for ${consumer.display_name}`}
      footer={<FooterButton label="Done" onPress={navigation.goBack} />}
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
