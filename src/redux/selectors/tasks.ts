import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { CATALOG_TASKS } from '../../catalog/catalogTasks';
import { buildBuiltinTask, resolveTask } from '../../domain/tasks';
import type { Task } from '../../domain/types';
import type { RootState } from '../store';
import { selectRow, selectRows } from './rows';
import { selectActiveTeam } from './session';

const resolveTaskOnce = weakMapMemoize(resolveTask);

/** Returns a stored task with its steps. */
export function selectTask(state: RootState, taskId: string): Task | undefined {
  const row = selectRow(state, 'tasks', taskId);
  return row && resolveTaskOnce(row);
}

export const selectTasksById = createSelector(
  [(state: RootState) => selectRows(state, 'tasks')],
  (rows): Record<string, Task> =>
    Object.fromEntries(rows.map(row => [row.id, resolveTaskOnce(row)])),
);

function selectActiveTeamId(state: RootState): string {
  return selectActiveTeam(state)?.id ?? '';
}

const selectBuiltinTasks = createSelector([selectActiveTeamId], teamId =>
  CATALOG_TASKS.map(catalogTask => buildBuiltinTask(catalogTask, teamId)),
);

/** Returns the active team's own tasks, newest first, followed by the catalog. */
export const selectLibraryTasks = createSelector(
  [
    (state: RootState) => selectRows(state, 'tasks'),
    selectActiveTeamId,
    selectBuiltinTasks,
  ],
  (rows, teamId, builtinTasks) =>
    rows
      .filter(task => task.team_id === teamId && task.source === 'custom')
      .sort(
        (first, second) =>
          Date.parse(second.updated_at) - Date.parse(first.updated_at),
      )
      .concat(builtinTasks),
);
