import { showToast } from '../components/ToastHost/showToast';
import { formatCount } from '../domain/formatting';
import type { Consumer } from '../domain/types';
import { useAppStore } from '../redux/hooks';
import {
  selectMovedOccurrences,
  selectPairedException,
} from '../redux/selectors/assignments';
import { selectRow } from '../redux/selectors/rows';
import { addAbsence, removeAbsence } from '../redux/thunks/absences';
import { restoreOccurrences } from '../redux/thunks/moves';

/** Returns a function that removes an absence and offers to return the unfinished items that others took. */
export function useDayOffCancellation(
  consumer: Consumer,
): (date: string) => void {
  const store = useAppStore();
  return date => {
    const state = store.getState();
    // A completion has the same derived id as the inclusion of its occurrence.
    const occurrences = selectMovedOccurrences(state, consumer, date).filter(
      occurrence =>
        !selectRow(
          state,
          'completions',
          selectPairedException(state, occurrence)?.id,
        ),
    );
    store.dispatch(removeAbsence(consumer, date));
    if (occurrences.length === 0) {
      showToast('Day off cancelled', {
        label: 'Undo',
        onPress: () => store.dispatch(addAbsence(consumer, date)),
      });
    } else {
      showToast(
        `Day off cancelled. ${formatCount(occurrences.length, 'item is', 'items are')} still with others.`,
        {
          label: 'Bring back',
          onPress: () => store.dispatch(restoreOccurrences(occurrences)),
        },
      );
    }
  };
}
