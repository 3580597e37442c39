import { MAX_ITEMS_PER_LIST } from '../../src/limits.js';
import {
  createConsumer,
  createItem,
  createTeamOwner,
} from '../support/clients.js';
import { buildItemEntry } from '../support/entries.js';
import { services } from '../support/testServer.js';

/** Creates a crew of three in which Daniel has one item. */
export async function createCrew({ itemFields = {}, rosaFields = {} } = {}) {
  const coach = await createTeamOwner();
  const daniel = await createConsumer(coach, { display_name: 'Daniel' });
  const rosa = await createConsumer(coach, {
    display_name: 'Rosa',
    ...rosaFields,
  });
  const tom = await createConsumer(coach, { display_name: 'Tom' });
  return {
    coach,
    daniel,
    rosa,
    tom,
    item: await createItem(coach, daniel, itemFields),
  };
}

export function fillList(coach, consumer, taskId) {
  return coach.sendEntries(
    Array.from({ length: MAX_ITEMS_PER_LIST }, () =>
      buildItemEntry({ consumer_id: consumer.id, task_id: taskId }),
    ),
  );
}

/** Returns the item's live exceptions as "<name> <date> <kind>". */
export async function listExceptions(item) {
  const { rows } = await services.pool.query(
    `SELECT display_name, local_date, kind
     FROM schedule_exceptions JOIN consumers ON consumers.id = consumer_id
     WHERE list_item_id = $1 AND schedule_exceptions.deleted_at IS NULL
     ORDER BY local_date, display_name`,
    [item.id],
  );
  return rows.map(row => Object.values(row).join(' '));
}
