import { useDeferredValue } from 'react';

const INITIAL_ROW_COUNT = 12;

/** For a list that is not virtualized: its first rows render on mount, the rest in the background. */
export function useDeferredRows<Row>(rows: Row[]): Row[] {
  const rowLimit = useDeferredValue(
    Infinity,
    rows.length > INITIAL_ROW_COUNT ? INITIAL_ROW_COUNT : undefined,
  );
  return rows.slice(0, rowLimit);
}
