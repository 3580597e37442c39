import { MAX_RECENT_MOVES } from '../../constants/limits';
import { type MoveTables, predictExceptionEntries } from '../../domain/moves';
import { getTimestamp } from '../../domain/time';
import type {
  ListItem,
  MoveEntry,
  ScheduleException,
} from '../../domain/types';
import type { Occurrence } from '../../domain/ids';
import { selectLocalDateTime } from '../selectors/day';
import { selectNextPosition } from '../selectors/listItems';
import { selectRow, selectRows, selectTable } from '../selectors/rows';
import { enqueueMoves } from '../slices/outboxSlice';
import type { AppThunk, RootState } from '../store';
import { createEntryStamp } from './changes';
import { setScheduleException } from './listItems';

export type MoveScope = MoveEntry['payload']['scope'];

interface Move {
  itemId: string;
  targetId: string;
  fields:
    | { scope: 'day'; day_timestamp: string }
    | { scope: 'permanent'; position: number };
}

function selectMoveTables(state: RootState): MoveTables {
  return {
    absences: selectTable(state, 'absences'),
    completions: selectTable(state, 'completions'),
    consumers: selectTable(state, 'consumers'),
    list_items: selectTable(state, 'list_items'),
    schedule_exceptions: selectTable(state, 'schedule_exceptions'),
  };
}

function selectTimeZone(state: RootState, consumerId: string): string {
  return (
    selectRow(state, 'consumers', consumerId)?.timezone ??
    state.runtime.timeZone
  );
}

/** An Undo returns an item to its previous list even when that person is absent. */
function applyMoves(moves: Move[], { isUndo = false } = {}): AppThunk {
  return (dispatch, getState, clock) => {
    const state = getState();
    const entries = moves.flatMap(
      ({ itemId, targetId, fields }): MoveEntry | [] => {
        const item = selectRow(state, 'list_items', itemId);
        if (!item) {
          return [];
        }
        return {
          ...createEntryStamp(clock.getTime(), item),
          table: 'list_items',
          operation: 'move',
          team_id: item.team_id,
          row_id: item.id,
          payload: {
            ...fields,
            consumer_id: targetId,
            ignores_absence: isUndo,
            known_move_ids: item.recent_moves
              .slice(-MAX_RECENT_MOVES)
              .map(move => move.id),
          },
        };
      },
    );
    const tables = selectMoveTables(state);
    dispatch(
      enqueueMoves(
        entries.map(entry => ({
          entry,
          predictedEntries: predictExceptionEntries(tables, entry),
        })),
      ),
    );
  };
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

/** Moves occurrences to the target's list for their day only. Returns the thunk that undoes it. */
export function moveOccurrences(
  occurrences: Occurrence[],
  targetId: string,
): AppThunk<AppThunk> {
  return (dispatch, getState) => {
    dispatch(
      applyMoves(
        occurrences.map(occurrence =>
          buildDayMove(getState(), occurrence, targetId),
        ),
      ),
    );
    return restoreOccurrences(occurrences);
  };
}

function undoReassignment(
  items: ListItem[],
  clearedExceptions: ScheduleException[],
): AppThunk {
  return dispatch => {
    const moves = items.map(item =>
      buildPermanentMove(item, item.consumer_id, item.position),
    );
    dispatch(applyMoves(moves, { isUndo: true }));
    const inclusions = clearedExceptions.filter(row => row.kind === 'include');
    dispatch(restoreOccurrences(inclusions));
    // Restoring an inclusion also restores its owner's exclusion. The remaining exclusions are skips.
    const skips = clearedExceptions.filter(
      row =>
        !inclusions.some(
          ({ list_item_id, local_date }) =>
            list_item_id === row.list_item_id && local_date === row.local_date,
        ),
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
    dispatch(
      applyMoves(
        items.map((item, index) =>
          buildPermanentMove(item, targetId, firstPosition + index),
        ),
      ),
    );
    return undoReassignment(items, clearedExceptions);
  };
}
