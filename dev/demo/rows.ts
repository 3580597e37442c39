import { findCatalogTask } from '../../src/catalog/catalogTasks';
import { buildCreate, type RowKey } from '../../src/domain/changes';
import { deriveOccurrenceId, generateId } from '../../src/domain/ids';
import { hashPin } from '../../src/domain/pin';
import { buildBuiltinTask, getTaskFields } from '../../src/domain/tasks';
import type { Fields, Task, Team } from '../../src/domain/types';
import { DEFAULT_SCHEDULE } from '../../src/redux/thunks/listItems';
import { type ApiCaller, sendChanges, type StampedChange } from './apiCaller';
import { DEMO_PIN } from './demoLogins';

export type CreatedConsumer = RowKey & Fields<'consumers'>;
export type CreatedItem = RowKey & Fields<'list_items'> & { task: Task };

/** A catalog task's key and its schedule. */
export type ItemPlan = { key: string } & Partial<Fields<'list_items'>>;

export async function createTeam(
  caller: ApiCaller,
  team: Pick<Team, 'name' | 'kind'>,
): Promise<string> {
  const id = generateId();
  await caller.sendRequest('post', '/teams', {
    body: { id, name: team.name, kind: team.kind },
  });
  return id;
}

export async function createConsumer(
  caller: ApiCaller,
  teamId: string,
  values: Partial<Fields<'consumers'>> &
    Pick<Fields<'consumers'>, 'display_name' | 'timezone'>,
): Promise<CreatedConsumer> {
  const key = { id: generateId(), team_id: teamId };
  const fields: Fields<'consumers'> = {
    age_band: 'adult',
    pin_hash: hashPin(DEMO_PIN),
    list_layout: 'whole_list',
    voice: 'builtin',
    speech_rate: 1,
    ...values,
  };
  await sendChanges(caller, [buildCreate('consumers', key, fields)]);
  return { ...key, ...fields };
}

/** When `caller` is the person's own device, the items count as on the list since `createdAt`. */
export async function createItems(
  caller: ApiCaller,
  consumer: RowKey,
  plans: ItemPlan[],
  createdAt = new Date(),
): Promise<CreatedItem[]> {
  const items = plans.map(({ key, ...schedule }, position): CreatedItem => {
    const catalogTask = findCatalogTask(key);
    if (!catalogTask) {
      throw new Error(`catalog has no task ${key}`);
    }
    const task = buildBuiltinTask(catalogTask, consumer.team_id);
    return {
      id: generateId(),
      team_id: consumer.team_id,
      consumer_id: consumer.id,
      task_id: task.id,
      task,
      position,
      ...DEFAULT_SCHEDULE,
      ...schedule,
    };
  });
  await sendChanges(
    caller,
    items.flatMap(({ id, team_id, task, ...fields }) => [
      buildCreate('tasks', task, { ...getTaskFields(task), steps: [] }),
      {
        ...buildCreate('list_items', { id, team_id }, fields),
        updated_at: createdAt.toISOString(),
      },
    ]),
  );
  return items;
}

export function buildCompletionChange(
  caller: ApiCaller,
  item: CreatedItem,
  values: Partial<Fields<'completions'>> &
    Pick<Fields<'completions'>, 'local_date' | 'completed_at'>,
): StampedChange {
  const fields: Fields<'completions'> = {
    list_item_id: item.id,
    consumer_id: item.consumer_id,
    task_id: item.task_id,
    prompts: 0,
    step_prompts: {},
    overdue: false,
    device_id: caller.installationId,
    source: 'consumer',
    ...values,
  };
  return {
    ...buildCreate(
      'completions',
      { id: deriveOccurrenceId(fields), team_id: item.team_id },
      fields,
    ),
    updated_at: fields.completed_at,
  };
}
