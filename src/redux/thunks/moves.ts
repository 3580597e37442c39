import type { Occurrence } from '../../domain/ids';
import { isSameMove } from '../../domain/moves';
import { getTimestamp } from '../../domain/time';
import type {
  ListItem,
  MoveEntry,
  ScheduleException,
} from '../../domain/types';
import { selectLocalDateTime } from '../selectors/day';
import { selectNextPosition } from '../selectors/listItems';
import { selectRow, selectRows } from '../selectors/rows';
import type { AppThunk, RootState } from '../store';
import { setScheduleException } from './listItems';
import { applyMoves, type Move, selectCanUndo } from './moveEntries';

export type MoveScope = MoveEntry['payload']['scope'];

function selectTimeZone(state: RootState, consumerId: string): string {
  return (
    selectRow(state, 'consumers', consumerId)?.timezone ??
    state.runtime.timeZone
  );
}

/** Today is identified by the current time, so that it is every person's today. A later date is identified by its noon. */
function buildDayMove(
  state: RootState,
  occurrence: Occurrence,
  targetId: string,
): Move {
  const timeZone = selectTimeZone(state, occurrence.consumer_id);
  const timestamp =
    occurrence.local_date === selectLocalDateTime(state, timeZone).date
      ? state.runtime.minute
      : getTimestamp({ date: occurrence.local_date, time: '12:00' }, timeZone);
  return {
    itemId: occurrence.list_item_id,
    targetId,
    fields: { scope: 'day', day_timestamp: new Date(timestamp).toISOString() },
  };
}

function buildPermanentMove(
  item: ListItem,
  targetId: string,
  position: number,
): Move {
  return {
    itemId: item.id,
    targetId,
    fields: { scope: 'permanent', position },
  };
}

/** Puts each item back on the list that its occurrence names, for that day. */
export function restoreOccurrences(occurrences: Occurrence[]): AppThunk {
  return (dispatch, getState) => {
    const moves = occurrences.map(occurrence =>
      buildDayMove(getState(), occurrence, occurrence.consumer_id),
    );
    dispatch(applyMoves(moves, { isUndo: true }));
  };
}

function undoDayMoves(
  entries: MoveEntry[],
  occurrences: Occurrence[],
): AppThunk {
  return (dispatch, getState) => {
    const undoneOccurrences = occurrences.filter(({ list_item_id }) =>
      selectCanUndo(getState(), entries, list_item_id),
    );
    dispatch(restoreOccurrences(undoneOccurrences));
  };
}

/** Moves occurrences to the target's list for their day only. Returns the thunk that undoes it. */
export function moveOccurrences(
  occurrences: Occurrence[],
  targetId: string,
): AppThunk<AppThunk> {
  return (dispatch, getState) => {
    const moves = occurrences.map(occurrence =>
      buildDayMove(getState(), occurrence, targetId),
    );
    return undoDayMoves(dispatch(applyMoves(moves)), occurrences);
  };
}

function undoReassignment(
  entries: MoveEntry[],
  previousItems: ListItem[],
  previousExceptions: ScheduleException[],
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const items = previousItems.filter(item =>
      selectCanUndo(state, entries, item.id),
    );
    const clearedExceptions = previousExceptions.filter(row =>
      selectCanUndo(state, entries, row.list_item_id),
    );
    const moves = items.map(item =>
      buildPermanentMove(item, item.consumer_id, item.position),
    );
    dispatch(applyMoves(moves, { isUndo: true }));
    const inclusions = clearedExceptions.filter(row => row.kind === 'include');
    dispatch(restoreOccurrences(inclusions));
    // Restoring an inclusion also restores its owner's exclusion. The remaining exclusions are skips.
    const skips = clearedExceptions.filter(
      row =>
        row.kind === 'exclude' &&
        !inclusions.some(inclusion => isSameMove(inclusion, row)),
    );
    for (const { team_id, list_item_id, consumer_id, local_date } of skips) {
      dispatch(
        setScheduleException(
          team_id,
          { list_item_id, consumer_id, local_date },
          'exclude',
        ),
      );
    }
  };
}

/** Appends items to the target's list from now on. Returns the thunk that undoes it. */
export function reassignItems(
  items: ListItem[],
  targetId: string,
): AppThunk<AppThunk> {
  return (dispatch, getState) => {
    const state = getState();
    const itemIds = new Set(items.map(item => item.id));
    const clearedExceptions = selectRows(state, 'schedule_exceptions').filter(
      row =>
        itemIds.has(row.list_item_id) &&
        row.local_date >=
          selectLocalDateTime(state, selectTimeZone(state, row.consumer_id))
            .date,
    );
    const firstPosition = selectNextPosition(state, targetId);
    const moves = items.map((item, index) =>
      buildPermanentMove(item, targetId, firstPosition + index),
    );
    return undoReassignment(
      dispatch(applyMoves(moves)),
      items,
      clearedExceptions,
    );
  };
}
