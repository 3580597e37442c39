import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectTeamConsumers } from '../../redux/selectors/session';
import { TaskBrowser } from './TaskBrowser';

export function LibraryScreen(): ReactNode {
  const navigation = useNavigation();
  const consumers = useAppSelector(selectTeamConsumers);
  const onlyConsumer = consumers.length === 1 ? consumers[0] : undefined;
  return (
    <TaskBrowser
      key={onlyConsumer?.id}
      consumer={onlyConsumer}
      overline="Tasks and routines"
      onOpenEditor={params => navigation.navigate('TaskEditor', params)}
    />
  );
}
