import { MAX_RECENT_MOVES } from '../../constants/limits';
import { type MoveTables, predictExceptionEntries } from '../../domain/moves';
import type { MoveEntry } from '../../domain/types';
import { selectRow, selectTable } from '../selectors/rows';
import { enqueueMoves } from '../slices/outboxSlice';
import type { AppThunk, RootState } from '../store';
import { createEntryStamp } from './changes';

export interface Move {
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

/** Enqueues one entry per move. An Undo returns an item to its previous list even when that person is absent. */
export function applyMoves(
  moves: Move[],
  { isUndo = false } = {},
): AppThunk<MoveEntry[]> {
  return (dispatch, getState, clock) => {
    const state = getState();
    const entries: MoveEntry[] = [];
    for (const { itemId, targetId, fields } of moves) {
      const item = selectRow(state, 'list_items', itemId);
      if (!item) {
        continue;
      }
      // An item has one entry for each date on which it moves.
      const knownMoves = [
        ...item.recent_moves,
        ...entries.filter(entry => entry.row_id === itemId),
      ];
      entries.push({
        ...createEntryStamp(clock.getTime(), item),
        table: 'list_items',
        operation: 'move',
        team_id: item.team_id,
        row_id: item.id,
        payload: {
          ...fields,
          consumer_id: targetId,
          ignores_absence: isUndo,
          known_move_ids: knownMoves
            .slice(-MAX_RECENT_MOVES)
            .map(move => move.id),
        },
      });
    }
    const tables = selectMoveTables(state);
    dispatch(
      enqueueMoves(
        entries.map(entry => ({
          entry,
          predictedEntries: predictExceptionEntries(tables, entry),
        })),
      ),
    );
    return entries;
  };
}

/** Returns false when the item's entry was refused or someone has moved the item since. */
export function selectCanUndo(
  state: RootState,
  entries: MoveEntry[],
  itemId: string,
): boolean {
  const latestMove = selectRow(state, 'list_items', itemId)?.recent_moves.at(
    -1,
  );
  return entries.some(entry => entry.id === latestMove?.id);
}
