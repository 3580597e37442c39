import type { Database } from '../database/pool.js';
import {
  createCsvFile,
  type CsvColumns,
  type ExportedFile,
} from '../exports/exportedFile.js';
import { selectScopeName } from '../exports/queries.js';
import { ApiError } from '../http/errors.js';
import { MAX_EXPORTED_COMPLETIONS } from '../limits.js';
import { getLocalTime } from '../time.js';
import { type ExportRow, selectExportRows } from './queries.js';
import type { HistoryFilter } from './schemas.js';

const CSV_COLUMNS: CsvColumns<ExportRow> = {
  Person: row => row.display_name,
  Date: row => row.local_date,
  Time: row => getLocalTime(new Date(row.completed_at), row.timezone),
  'Time zone': row => row.timezone,
  Task: row => row.title,
  Prompts: row => row.prompts,
  Late: row => (row.overdue ? 'Yes' : 'No'),
  'Recorded by': row =>
    row.source === 'consumer'
      ? row.display_name
      : (row.recorded_by_name ?? 'A caregiver'),
};

export async function exportHistoryCsv(
  database: Database,
  filter: HistoryFilter,
): Promise<ExportedFile> {
  const rows = await selectExportRows(
    database,
    filter,
    MAX_EXPORTED_COMPLETIONS + 1,
  );
  if (rows.length > MAX_EXPORTED_COMPLETIONS) {
    throw new ApiError(
      'range_too_large',
      `completions between from and to exceed the limit of ${MAX_EXPORTED_COMPLETIONS}`,
    );
  }
  return createCsvFile(
    `Steplark history - ${await selectScopeName(database, filter)}`,
    CSV_COLUMNS,
    rows,
  );
}
