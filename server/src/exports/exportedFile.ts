import { stringify } from 'csv-stringify/sync';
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

export function createCsvFile<Row>(
  baseName: string,
  columns: CsvColumns<Row>,
  rows: Row[],
): ExportedFile {
  const getters = Object.values(columns);
  const csv = stringify(
    [
      Object.keys(columns),
      ...rows.map(row => getters.map(getValue => getValue(row))),
    ],
    // Excel reads UTF-8 only after a byte order mark.
    {
      bom: true,
      escape_formulas: true,
      quoted_string: true,
      record_delimiter: 'windows',
    },
  );
  return {
    file_name: `${baseName}.csv`,
    mime_type: 'text/csv',
    content_base64: Buffer.from(csv).toString('base64'),
  };
}
