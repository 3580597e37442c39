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

/** Returns a function that removes absences and offers to return the unfinished items that others took. */
export function useDayOffCancellation(
  consumer: Consumer,
): (dates: string[]) => void {
  const store = useAppStore();
  return dates => {
    const state = store.getState();
    // A completion has the same derived id as the inclusion of its occurrence.
    const occurrences = dates
      .flatMap(date => selectMovedOccurrences(state, consumer, date))
      .filter(
        occurrence =>
          !selectRow(
            state,
            'completions',
            selectPairedException(state, occurrence)?.id,
          ),
      );
    const itemCount = new Set(occurrences.map(row => row.list_item_id)).size;
    const message = `${dates.length === 1 ? 'Day' : 'Days'} off cancelled`;
    dates.forEach(date => store.dispatch(removeAbsence(consumer, date)));
    if (itemCount === 0) {
      showToast(message, {
        label: 'Undo',
        onPress: () =>
          dates.forEach(date => store.dispatch(addAbsence(consumer, date))),
      });
    } else {
      showToast(
        `${message}. ${formatCount(itemCount, 'item is', 'items are')} still with others.`,
        {
          label: 'Bring back',
          onPress: () => store.dispatch(restoreOccurrences(occurrences)),
        },
      );
    }
  };
}
