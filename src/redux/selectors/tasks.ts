import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { listCatalogTasks, findCatalogTask } from '../../catalog/catalogTasks';
import {
  buildCatalogEntry,
  buildCustomEntry,
  getEntryKey,
  type LibraryEntry,
  sortByTeamSetting,
} from '../../domain/library';
import { getTaskDraftPrefix, type TaskDraft } from '../../domain/taskDraft';
import { buildBuiltinTask, resolveTask } from '../../domain/tasks';
import type { Task } from '../../domain/types';
import type { RootState } from '../store';
import { selectCurrentItems } from './listItems';
import { selectQueuedEntries } from './outbox';
import { selectRow, selectRows } from './rows';
import {
  selectActiveTeam,
  selectCanEdit,
  selectTeamConsumers,
} from './session';

const resolveTaskOnce = weakMapMemoize(resolveTask);
const buildBuiltinTaskOnce = weakMapMemoize(buildBuiltinTask);
const buildCatalogEntryOnce = weakMapMemoize(buildCatalogEntry);
const buildCustomEntryOnce = weakMapMemoize(buildCustomEntry);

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

// The result keeps its identity when only built-in rows change, which preserves the search index.
const selectCustomTasks = createSelector(
  [(state: RootState) => selectRows(state, 'tasks'), selectActiveTeamId],
  (rows, teamId) =>
    rows
      .filter(task => task.team_id === teamId && task.source === 'custom')
      .sort(
        (first, second) =>
          Date.parse(second.updated_at) - Date.parse(first.updated_at),
      ),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

/** Returns the active team's own tasks, newest first, followed by the catalog. */
export const selectLibraryEntries = createSelector(
  [selectCustomTasks, (state: RootState) => selectActiveTeam(state)?.kind],
  (customTasks, teamKind) => [
    ...customTasks.map(task => buildCustomEntryOnce(task)),
    ...sortByTeamSetting(listCatalogTasks(), teamKind).map(task =>
      buildCatalogEntryOnce(task),
    ),
  ],
);

/** Returns the task that has the Library key `entryKey`, whether or not the team has used it. */
export function selectEntryTask(
  state: RootState,
  entryKey: LibraryEntry['key'],
): Task | undefined {
  const catalogTask = findCatalogTask(entryKey);
  return catalogTask
    ? buildBuiltinTaskOnce(catalogTask, selectActiveTeamId(state))
    : selectTask(state, entryKey);
}

/** Returns a stored task, or the unused built-in task whose derived id is `taskId`. */
export function selectLibraryTask(
  state: RootState,
  taskId: string,
): Task | undefined {
  const teamId = selectActiveTeamId(state);
  return (
    selectTask(state, taskId) ??
    listCatalogTasks()
      .map(task => buildBuiltinTaskOnce(task, teamId))
      .find(task => task.id === taskId)
  );
}

/** Returns how often each task is on a person's list, by Library key. */
export const selectItemCountsByEntryKey = createSelector(
  [selectCurrentItems, selectTasksById],
  (items, tasksById) => {
    const itemCounts = new Map<string, number>();
    for (const task of items.flatMap(item => tasksById[item.task_id] ?? [])) {
      const entryKey = getEntryKey(task);
      itemCounts.set(entryKey, (itemCounts.get(entryKey) ?? 0) + 1);
    }
    return itemCounts;
  },
);

/** The server sets created_by_device_id, so until a task syncs its queued creation identifies it. */
function selectIsCreatedByDevice(
  state: RootState,
  task: Task,
  deviceId: string,
): boolean {
  return (
    task.created_by_device_id === deviceId ||
    selectQueuedEntries(state).some(
      ({ entry }) => entry.row_id === task.id && entry.operation === 'create',
    )
  );
}

/** Returns a task that this phone may update or delete: a custom task, and on a paired device only its own. */
export function selectWritableTask(
  state: RootState,
  taskId: string,
): Task | undefined {
  const { identity } = state.session;
  const task = selectRow(state, 'tasks', taskId);
  if (task?.source !== 'custom') {
    return undefined;
  }
  const isWritable =
    identity?.kind === 'device'
      ? selectIsCreatedByDevice(state, task, identity.deviceId)
      : selectCanEdit(state);
  return isWritable ? task : undefined;
}

/** Returns the people whose lists have the task `taskId`. */
export const selectTaskConsumers = createSelector(
  [
    selectTeamConsumers,
    (state: RootState) => selectRows(state, 'list_items'),
    (_state: RootState, taskId: string) => taskId,
  ],
  (consumers, items, taskId) => {
    const taskItems = items.filter(item => item.task_id === taskId);
    return consumers.filter(({ id }) =>
      taskItems.some(item => item.consumer_id === id),
    );
  },
);

/** Returns the active team's unsaved tasks, each with its draft key. */
export const selectTaskDrafts = createSelector(
  [(state: RootState) => state.drafts, selectActiveTeamId],
  (drafts, teamId) =>
    Object.entries(drafts)
      .filter(([key]) => key.startsWith(getTaskDraftPrefix(teamId)))
      .map(([key, draft]) => ({ key, ...(draft as TaskDraft) })),
);
