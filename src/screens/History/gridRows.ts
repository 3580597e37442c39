import type { HistoryEntry } from './historyEntries';

interface GridRow {
  key: string;
  date: string;
  startsDate: boolean;
  entries: HistoryEntry[];
}

/** Splits sorted entries into rows of at most `columnCount`. Each date starts a new row. */
export function buildGridRows(
  entries: HistoryEntry[],
  columnCount: number,
): GridRow[] {
  const rows: GridRow[] = [];
  for (const entry of entries) {
    const lastRow = rows.at(-1);
    const date = entry.local_date;
    if (lastRow?.date === date && lastRow.entries.length < columnCount) {
      lastRow.entries.push(entry);
    } else {
      rows.push({
        key: entry.id,
        date,
        startsDate: lastRow?.date !== date,
        entries: [entry],
      });
    }
  }
  return rows;
}
