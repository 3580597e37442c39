import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useAppSelector } from '../../redux/hooks';
import { selectTeamConsumers } from '../../redux/selectors/session';
import { TaskBrowser } from './TaskBrowser';

export function LibraryScreen(): ReactNode {
  const consumers = useAppSelector(selectTeamConsumers);
  const onlyConsumer = consumers.length === 1 ? consumers[0] : undefined;
  return (
    <TaskBrowser
      key={onlyConsumer?.id}
      consumer={onlyConsumer}
      header={
        <ScreenHeader overline="Ready-made and your own" title="Library" />
      }
    />
  );
}
