import { addDays } from '../../src/time.js';
import { createConsumer, createItem, createTeamOwner } from './clients.js';
import { buildCompletionEntry } from './entries.js';
import { clock } from './testServer.js';

export const MONDAY = '2027-01-04';

export function getDate(dayIndex) {
  return addDays(MONDAY, dayIndex);
}

/** Sets the server's clock to noon in Chicago, `dayIndex` days after MONDAY. */
export function setDay(dayIndex) {
  clock.setTime(`${getDate(dayIndex)}T18:00:00.000Z`);
}

/** Adds a person with one item per entry of `itemFields`, and returns functions bound to them. */
export async function addPerson(owner, itemFields = [], consumerFields = {}) {
  const consumer = await createConsumer(owner, consumerFields);
  const items = [];
  for (const fields of itemFields) {
    items.push(await createItem(owner, consumer, fields));
  }

  async function readReport(path, query = {}) {
    const scope = { team_id: owner.teamId, consumer_id: consumer.id };
    return (await owner.api.get(path).query({ ...scope, ...query })).body;
  }

  async function readWeek(weekStart = MONDAY) {
    const { weeks } = await readReport('/reports/person');
    return weeks.find(week => week.week_start === weekStart);
  }

  async function readRate(weekStart) {
    return (await readWeek(weekStart)).figures.completion_percent;
  }

  async function completeItems(completedItems, dayIndexes, fields = {}) {
    await owner.sendEntries(
      dayIndexes.flatMap(dayIndex =>
        completedItems.map(item =>
          buildCompletionEntry(item, {
            consumer_id: consumer.id,
            local_date: getDate(dayIndex),
            ...fields,
          }),
        ),
      ),
    );
  }

  return {
    owner,
    consumer,
    items,
    readReport,
    readWeek,
    readRate,
    completeItems,
  };
}

/** Creates a team and its first person on MONDAY. */
export async function createPerson(itemFields = [{}], consumerFields = {}) {
  setDay(0);
  return addPerson(await createTeamOwner(), itemFields, consumerFields);
}
