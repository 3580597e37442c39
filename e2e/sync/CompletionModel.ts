import { selectUnsentEntries } from '../../src/redux/selectors/outbox';

/** Identifies one Done: its occurrence, phone and time. */
export function getCompletionKey(completion) {
  const { list_item_id, consumer_id, device_id, completed_at } = completion;
  return [list_item_id, consumer_id, device_id, completed_at].join(' ');
}

/**
 * The expected completions, without reference to stamps or to the server's answers. An occurrence
 * keeps the first Done that arrives, until an Undo of that same Done arrives.
 */
export class CompletionModel {
  /** Maps the id of each entry that has not reached the server to the Done that it adds or removes. */
  undeliveredKeys = new Map();
  #entryIds = new Set();
  #liveKeysByRowId = new Map();

  /** `shownCompletion` is the completion that the user saw, if the edit was an Undo. */
  recordEdit(state, shownCompletion) {
    const entry = selectUnsentEntries(state).at(-1);
    if (entry?.table === 'completions' && !this.#entryIds.has(entry.id)) {
      this.#entryIds.add(entry.id);
      this.undeliveredKeys.set(
        entry.id,
        getCompletionKey(
          entry.operation === 'create' ? entry.payload : shownCompletion,
        ),
      );
    }
  }

  recordArrival({ id, row_id, operation }) {
    const key = this.undeliveredKeys.get(id);
    if (!this.undeliveredKeys.delete(id)) {
      return;
    }
    const liveKey = this.#liveKeysByRowId.get(row_id);
    if (operation === 'create') {
      this.#liveKeysByRowId.set(row_id, liveKey ?? key);
    } else if (liveKey === key) {
      this.#liveKeysByRowId.delete(row_id);
    }
  }

  listExpectedKeys() {
    return [...this.#liveKeysByRowId.values()].sort();
  }
}
