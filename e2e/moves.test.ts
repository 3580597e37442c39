import { addDays } from '../src/domain/time';
import { selectFailedEntries } from '../src/redux/selectors/outbox';
import { selectRows } from '../src/redux/selectors/rows';
import { addAbsence } from '../src/redux/thunks/absences';
import { completeOccurrence } from '../src/redux/thunks/completions';
import {
  setScheduleException,
  updateListItem,
} from '../src/redux/thunks/listItems';
import { moveOccurrences } from '../src/redux/thunks/moves';
import { expect, test } from './support/fixtures';
import {
  createCrew,
  getOccurrence,
  getToday,
  moveItem,
  SCOPES,
} from './support/moves';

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
