import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { chunk } from 'es-toolkit';
import { z } from 'zod';

/** An export travels as JSON, so the app reads it, and its errors, like any other response. */
export const exportedFileSchema = z
  .object({
    file_name: z.string(),
    mime_type: z.string(),
    content_base64: z.string(),
  })
  .meta({ id: 'ExportedFile' });

export type ExportedFile = z.infer<typeof exportedFileSchema>;

/** Maps each column's heading to the function that reads its value. */
export type CsvColumns<Row> = Record<
  string,
  (row: Row) => string | number | null
>;

const CHUNK_ROW_COUNT = 500;
const CSV_OPTIONS = {
  escape_formulas: true,
  quoted_string: true,
  record_delimiter: 'windows',
};

export async function createCsvFile<Row>(
  baseName: string,
  columns: CsvColumns<Row>,
  rows: Row[],
): Promise<ExportedFile> {
  const getters = Object.values(columns);
  // Excel reads UTF-8 only after a byte order mark.
  let csv = stringify([Object.keys(columns)], { ...CSV_OPTIONS, bom: true });
  for (const chunkRows of chunk(rows, CHUNK_ROW_COUNT)) {
    const records = chunkRows.map(row =>
      getters.map(getValue => getValue(row)),
    );
    csv += stringify(records, CSV_OPTIONS);
    await yieldToEventLoop();
  }
  return {
    file_name: `${baseName}.csv`,
    mime_type: 'text/csv',
    content_base64: Buffer.from(csv).toString('base64'),
  };
}
