import { findCatalogTask } from '../catalog/catalogTasks';
import type { CatalogTask } from '../catalog/types';
import { deriveId } from './ids';
import type { Fields, Task } from './types';

export const CATALOG_REF_PREFIX = 'catalog:';

export function getCatalogRef(fileName: string): string {
  return CATALOG_REF_PREFIX + fileName;
}

export function isCatalogRef(ref: string): boolean {
  return ref.startsWith(CATALOG_REF_PREFIX);
}

function buildCatalogFields(catalogTask: CatalogTask): Fields<'tasks'> {
  return {
    source: 'builtin',
    builtin_key: catalogTask.key,
    title: catalogTask.title,
    spoken_text: catalogTask.spoken_text,
    category: catalogTask.category,
    age_bands: catalogTask.age,
    setting: catalogTask.setting,
    image_ref: getCatalogRef(catalogTask.image),
    audio_ref: getCatalogRef(catalogTask.audio),
    video_ref: null,
    steps: catalogTask.steps.map((step, stepIndex) => ({
      id: `step-${stepIndex + 1}`,
      text: step.text,
      image_ref: getCatalogRef(step.image),
      audio_ref: getCatalogRef(step.audio),
      video_ref: null,
    })),
  };
}

/** Returns a catalog task as the row that `teamId` has, or gets when it first uses the task. */
export function buildBuiltinTask(
  catalogTask: CatalogTask,
  teamId: string,
): Task {
  return {
    ...buildCatalogFields(catalogTask),
    id: deriveId(teamId, catalogTask.key),
    team_id: teamId,
    created_by_device_id: null,
    updated_at: new Date(0).toISOString(),
    deleted_at: null,
  };
}

/** The stored row of a built-in task has no steps. They come from the bundled catalog. */
export function resolveTask(row: Task): Task {
  const catalogTask =
    row.source === 'builtin' && row.builtin_key
      ? findCatalogTask(row.builtin_key)
      : undefined;
  return catalogTask ? { ...row, ...buildCatalogFields(catalogTask) } : row;
}

export function getTaskFields(task: Task): Fields<'tasks'> {
  const {
    id,
    team_id,
    created_by_device_id,
    updated_at,
    deleted_at,
    ...fields
  } = task;
  return fields;
}

export function getSpokenText(
  task: Pick<Task, 'spoken_text' | 'title'>,
): string {
  return task.spoken_text || task.title;
}
