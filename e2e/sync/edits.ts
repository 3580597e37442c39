import { selectDayItems, selectToday } from '../../src/redux/selectors/day';
import { selectRow } from '../../src/redux/selectors/rows';
import { addAbsence, removeAbsence } from '../../src/redux/thunks/absences';
import {
  completeOccurrence,
  removeCompletion,
} from '../../src/redux/thunks/completions';
import { updateConsumer } from '../../src/redux/thunks/consumers';
import {
  addListItem,
  moveListItem,
  removeListItem,
  restoreListItem,
  setScheduleException,
  updateListItem,
} from '../../src/redux/thunks/listItems';
import { sendMessage } from '../../src/redux/thunks/messages';
import { moveOccurrences, reassignItems } from '../../src/redux/thunks/moves';

function pickElement(elements, randomValue) {
  return elements[randomValue % elements.length];
}

/** Returns what a user could tap on this phone. A paired device has no `otherPerson`. */
export function selectEditTargets(state, people, step) {
  const visiblePeople = people.flatMap(
    ({ id }) => selectRow(state, 'consumers', id) ?? [],
  );
  const person = pickElement(visiblePeople, step.personIndex);
  const dayItems = selectDayItems(state, person);
  return {
    ...pickElement(dayItems, step.itemIndex),
    completion: pickElement(
      dayItems.flatMap(dayItem => dayItem.completion ?? []),
      step.itemIndex,
    ),
    person,
    otherPerson: visiblePeople.find(({ id }) => id !== person.id),
    newTask: pickElement(people[0].items, step.itemIndex).task,
    today: selectToday(state, person),
    time: `${step.hour}:00`,
  };
}

function applyAndUndo(move) {
  return dispatch => dispatch(dispatch(move));
}

function removeAndRestore(item) {
  return dispatch => {
    dispatch(removeListItem(item));
    dispatch(restoreListItem(item));
  };
}

/** Each edit returns a thunk, or undefined when the phone lacks its targets. */
export const EDITS = {
  completeItem: ({ item, occurrence }) =>
    item && completeOccurrence(item, occurrence, 'consumer'),
  undoCompletion: ({ completion }) =>
    completion && removeCompletion(completion),
  addItem: ({ person, newTask }) => addListItem(person.id, newTask),
  removeItem: ({ item }) => item && removeListItem(item),
  removeAndUndo: ({ item }) => item && removeAndRestore(item),
  changeTime: ({ item, time }) =>
    item && updateListItem(item, { daily_time: time }),
  reorderItem: ({ item }) => item && moveListItem(item, 1),
  skipItem: ({ item, occurrence }) =>
    item && setScheduleException(item.team_id, occurrence, 'exclude'),
  moveForDay: ({ occurrence, otherPerson }) =>
    occurrence && otherPerson && moveOccurrences([occurrence], otherPerson.id),
  movePermanently: ({ item, otherPerson }) =>
    item && otherPerson && reassignItems([item], otherPerson.id),
  moveAndUndo: ({ item, otherPerson }) =>
    item && otherPerson && applyAndUndo(reassignItems([item], otherPerson.id)),
  addDayOff: ({ otherPerson, today }) =>
    otherPerson && addAbsence(otherPerson, today),
  removeDayOff: ({ otherPerson, today }) =>
    otherPerson && removeAbsence(otherPerson, today),
  sendMessage: ({ otherPerson, time }) =>
    otherPerson &&
    sendMessage(otherPerson.team_id, { body: time, attachment: null }),
  renamePerson: ({ person, time }) =>
    updateConsumer(person, { display_name: `Name ${time}` }),
};
