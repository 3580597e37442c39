const namesByText = new Map<string, string>();

/**
 * Names a frequent statement, so that each connection parses it once and can reuse its plan.
 * `text` must not select `*`: a prepared statement fails after a migration adds a column.
 */
export function prepareStatement(text: string): { name: string; text: string } {
  const name = namesByText.get(text) ?? `statement_${namesByText.size}`;
  namesByText.set(text, name);
  return { name, text };
}
