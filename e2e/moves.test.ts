import { setTimeout as waitForDelay } from 'node:timers/promises';
import { pairCaller } from '../dev/demo/apiCaller';
import { addDays, getLocalDateTime } from '../src/domain/time';
import { selectDayItems } from '../src/redux/selectors/day';
import { selectFailedEntries } from '../src/redux/selectors/outbox';
import { selectRow, selectRows } from '../src/redux/selectors/rows';
import { addAbsence } from '../src/redux/thunks/absences';
import { completeOccurrence } from '../src/redux/thunks/completions';
import {
  setScheduleException,
  updateListItem,
} from '../src/redux/thunks/listItems';
import { moveOccurrences, reassignItems } from '../src/redux/thunks/moves';
import { environment } from './support/environment';
import { expect, test } from './support/fixtures';
import { createHeadlessPhone } from './support/headlessPhone';
import { createTestPerson, createTestTeam } from './support/teams';

const SCOPES = ['day', 'permanent'];
// Separates two stamps, which have a resolution of 1 ms.
const STAMP_INTERVAL_MS = 5;

async function createCrew(timeZones = {}) {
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

function getToday(person) {
  return getLocalDateTime(Date.now(), person.timezone).date;
}

function getOccurrence(item, person, date = getToday(person)) {
  return { list_item_id: item.id, consumer_id: person.id, local_date: date };
}

/** Moves the crew's item to `target` and returns the thunk that undoes it. */
function moveItem(phone, scope, { item, daniel }, target) {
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

function listAssigneeNames(phone) {
  const state = phone.getState();
  return selectRows(state, 'consumers')
    .filter(consumer => selectDayItems(state, consumer).length > 0)
    .map(consumer => consumer.display_name);
}

function getAssignment(phone) {
  const state = phone.getState();
  const [{ consumer_id, position }] = selectRows(state, 'list_items');
  const exceptions = selectRows(state, 'schedule_exceptions').map(
    row => `${row.consumer_id} ${row.local_date} ${row.kind}`,
  );
  return {
    consumer_id,
    position,
    exceptions: exceptions.sort(),
    failures: selectFailedEntries(state),
  };
}

for (const earlierScope of SCOPES) {
  for (const laterScope of SCOPES) {
    for (const offlineMove of ['earlier', 'later']) {
      test(`a later ${laterScope} move wins over a ${earlierScope} move when the ${offlineMove} one was made offline`, async () => {
        const crew = await createCrew();
        const { team, daniel, rosa, tom, phone: earlierPhone } = crew;
        const laterPhone = await createHeadlessPhone(team.owner);
        const workerPhones = await Promise.all(
          [daniel, rosa, tom].map(async ({ id }) =>
            createHeadlessPhone(await pairCaller(environment, team.owner, id)),
          ),
        );
        moveItem(earlierPhone, earlierScope, crew, rosa);
        await waitForDelay(STAMP_INTERVAL_MS);
        moveItem(laterPhone, laterScope, crew, tom);

        const coachPhones =
          offlineMove === 'later'
            ? [earlierPhone, laterPhone]
            : [laterPhone, earlierPhone];
        for (const phone of [...coachPhones, ...coachPhones, ...workerPhones]) {
          await phone.syncChanges();
        }

        expect(coachPhones.map(listAssigneeNames)).toEqual([['Tom'], ['Tom']]);
        expect(workerPhones.flatMap(listAssigneeNames)).toEqual(['Tom']);
        expect(selectFailedEntries(earlierPhone.getState())).toMatchObject([
          { cause: 'stale' },
        ]);
        expect(selectFailedEntries(laterPhone.getState())).toEqual([]);
      });
    }
  }
}

/** Each returns the thunks that create the state before the move. */
const INITIAL_STATES = {
  'a scheduled item': () => [],
  'a chosen item': ({ team, item, daniel }) => [
    updateListItem(item, { choosable: true }),
    setScheduleException(team.id, getOccurrence(item, daniel), 'include'),
  ],
  'an item that was moved for today': ({ item, daniel, tom }) => [
    moveOccurrences([getOccurrence(item, daniel)], tom.id),
  ],
  'an item that was moved for a later date': ({ item, daniel, tom }) => [
    moveOccurrences(
      [getOccurrence(item, daniel, addDays(getToday(daniel), 3))],
      tom.id,
    ),
  ],
  "an absent person's item": ({ daniel }) => [
    addAbsence(daniel, getToday(daniel)),
  ],
};

const PERMANENT_INITIAL_STATES = {
  ...INITIAL_STATES,
  'a skipped item': ({ team, item, daniel }) => [
    setScheduleException(team.id, getOccurrence(item, daniel), 'exclude'),
  ],
  'an item that was moved for today and is skipped tomorrow': ({
    team,
    item,
    daniel,
    tom,
  }) => [
    moveOccurrences([getOccurrence(item, daniel)], tom.id),
    setScheduleException(
      team.id,
      getOccurrence(item, daniel, addDays(getToday(daniel), 1)),
      'exclude',
    ),
  ],
  'a completed item': ({ item, daniel }) => [
    completeOccurrence(item, getOccurrence(item, daniel), 'caregiver'),
  ],
  'an item for an absent target': ({ rosa }) => [
    addAbsence(rosa, getToday(rosa)),
  ],
};

// Kiritimati is 25 hours ahead of Pago Pago, so their dates always differ.
const ZONE_SETS = {
  'one zone': {},
  'two zones': {
    Daniel: 'Pacific/Pago_Pago',
    Rosa: 'Pacific/Kiritimati',
    Tom: 'Pacific/Kiritimati',
  },
};

for (const [zoneSetName, timeZones] of Object.entries(ZONE_SETS)) {
  for (const scope of SCOPES) {
    const initialStates =
      scope === 'day' ? INITIAL_STATES : PERMANENT_INITIAL_STATES;
    for (const [stateName, listThunks] of Object.entries(initialStates)) {
      test.describe(`a ${scope} move of ${stateName} in ${zoneSetName}`, () => {
        let crew;

        test.beforeEach(async () => {
          crew = await createCrew(timeZones);
          listThunks(crew).forEach(thunk => crew.phone.dispatch(thunk));
          await crew.phone.syncChanges();
        });

        test('is predicted by the phone', async () => {
          moveItem(crew.phone, scope, crew, crew.rosa);
          const predictedAssignment = getAssignment(crew.phone);

          await crew.phone.syncChanges();

          expect(getAssignment(crew.phone)).toEqual(predictedAssignment);
        });

        test('is reverted by Undo', async () => {
          const initialAssignment = getAssignment(crew.phone);
          const undoMove = moveItem(crew.phone, scope, crew, crew.rosa);
          await crew.phone.syncChanges();
          expect(getAssignment(crew.phone)).not.toEqual(initialAssignment);

          crew.phone.dispatch(undoMove);
          await crew.phone.syncChanges();

          expect(getAssignment(crew.phone)).toEqual(initialAssignment);
        });
      });
    }
  }
}
