import { getLocalDateTime } from '../../src/domain/time';
import { selectDayItems } from '../../src/redux/selectors/day';
import { selectRow, selectRows } from '../../src/redux/selectors/rows';
import { moveOccurrences, reassignItems } from '../../src/redux/thunks/moves';
import { environment } from './environment';
import { createHeadlessPhone } from './headlessPhone';
import { createTestPerson, createTestTeam } from './teams';

export const SCOPES = ['day', 'permanent'];

export async function createCrew(timeZones = {}) {
  const team = await createTestTeam('work');
  const createPerson = (display_name, itemPlans) =>
    createTestPerson(team, itemPlans, {
      display_name,
      timezone: timeZones[display_name] ?? environment.timeZone,
    });
  const daniel = await createPerson('Daniel', [{ key: 'sweep-the-floor' }]);
  const rosa = await createPerson('Rosa');
  const tom = await createPerson('Tom');
  return {
    team,
    daniel,
    rosa,
    tom,
    item: daniel.items[0],
    phone: await createHeadlessPhone(team.owner),
  };
}

export function getToday(person) {
  return getLocalDateTime(Date.now(), person.timezone).date;
}

export function getOccurrence(item, person, date = getToday(person)) {
  return { list_item_id: item.id, consumer_id: person.id, local_date: date };
}

/** Moves the crew's item to `target` and returns the thunk that undoes it. */
export function moveItem(phone, scope, { item, daniel }, target) {
  const state = phone.getState();
  const [dayItem] = selectRows(state, 'consumers').flatMap(consumer =>
    selectDayItems(state, consumer),
  );
  return phone.dispatch(
    scope === 'day'
      ? moveOccurrences(
          [dayItem?.occurrence ?? getOccurrence(item, daniel)],
          target.id,
        )
      : reassignItems([selectRow(state, 'list_items', item.id)], target.id),
  );
}
