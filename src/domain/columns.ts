type Fields = Record<string, unknown>;

/** Rows as one array for each field. An array of one value applies to every row. */
export type Columns = Record<string, unknown[]>;

/** Each row has its own `id`, so that column gives the number of rows. */
export function convertToRows(columns: Columns): Fields[] {
  return (columns.id ?? []).map((_id, index) => {
    // A copy that has every key is filled faster than an empty object.
    const row: Fields = { ...columns };
    for (const name in row) {
      const values = row[name] as unknown[];
      row[name] = values[values.length === 1 ? 0 : index];
    }
    return row;
  });
}

function buildColumn(rows: Fields[], name: string): unknown[] {
  const values = rows.map(row => row[name]);
  return values.every(value => value === values[0]) ? [values[0]] : values;
}

export function convertToColumns(rows: Fields[]): Columns {
  const columns: Columns = {};
  // A row that was received before a server upgrade can lack a field.
  for (const row of rows) {
    for (const name in row) {
      columns[name] ??= buildColumn(rows, name);
    }
  }
  return columns;
}
