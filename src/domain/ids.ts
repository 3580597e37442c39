import { v4 as uuidV4, v5 as uuidV5 } from 'uuid';

// Part of the sync protocol: the server checks derived ids with the same namespace.
export const ID_NAMESPACE = '6f1d3c52-8a47-4e0b-9c35-2b7e5d9a4f18';

/** One item on one person's list on one date. */
export interface Occurrence {
  list_item_id: string;
  consumer_id: string;
  local_date: string;
}

export function generateId(): string {
  return uuidV4();
}

/** Every device derives the same id from the same parts. */
export function deriveId(...parts: string[]): string {
  return uuidV5(parts.join(':'), ID_NAMESPACE);
}

/** Returns the id of the occurrence's completion, which is also that of its schedule exception. */
export function deriveOccurrenceId(occurrence: Occurrence): string {
  return deriveId(
    occurrence.list_item_id,
    occurrence.consumer_id,
    occurrence.local_date,
  );
}

export function deriveAbsenceId(consumerId: string, date: string): string {
  return deriveId(consumerId, date);
}
