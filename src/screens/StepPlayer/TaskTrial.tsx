import { type ReactNode, useState } from 'react';
import { buildNewPersonValues } from '../../components/PersonForm/personValues';
import { ConsumerContext } from '../../context/ConsumerContext';
import { ConsumerScope } from '../../context/ConsumerScope';
import { SandboxProvider } from '../../context/SandboxProvider';
import type { Consumer, Task } from '../../domain/types';
import type { DayItem } from '../../redux/selectors/day';
import { DEFAULT_SCHEDULE } from '../../redux/thunks/listItems';
import { StepPlayer } from './StepPlayer';

const TRIAL_ROW = {
  id: 'trial',
  team_id: 'trial',
  updated_at: '',
  deleted_at: null,
};
const TRIAL_CONSUMER: Consumer = {
  ...TRIAL_ROW,
  ...buildNewPersonValues('UTC'),
  list_version: 0,
};

function buildTrialItem(task: Task): DayItem {
  return {
    task,
    item: {
      ...TRIAL_ROW,
      ...DEFAULT_SCHEDULE,
      consumer_id: TRIAL_ROW.id,
      task_id: task.id,
      position: 0,
      recent_moves: [],
    },
    occurrence: {
      list_item_id: TRIAL_ROW.id,
      consumer_id: TRIAL_ROW.id,
      local_date: '',
    },
    completion: undefined,
    isOverdue: false,
  };
}

/** Plays any task, saved or not, with a placeholder consumer. Nothing is recorded. */
export function TaskTrial({
  task,
  onClose,
}: {
  task: Task;
  onClose(): void;
}): ReactNode {
  const [dayItem] = useState(() => buildTrialItem(task));
  return (
    <SandboxProvider>
      <ConsumerContext value={TRIAL_CONSUMER}>
        <ConsumerScope>
          <StepPlayer
            dayItem={dayItem}
            firstPage={task.steps.length > 0 ? 'step' : 'task'}
            onClose={onClose}
          />
        </ConsumerScope>
      </ConsumerContext>
    </SandboxProvider>
  );
}
