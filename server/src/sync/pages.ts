import { SerializedJson } from '../http/route.js';
import type { TableBlock } from './rowQueries.js';
import type { SyncPage } from './schemas.js';

/** Its tables stay the JSON text that PostgreSQL built, so this process parses no row. */
export interface Page extends Omit<SyncPage, 'tables'> {
  blocks: TableBlock[];
}

export function hasChanges(page: Page): boolean {
  return (
    page.is_snapshot ||
    page.revoked_team_ids.length > 0 ||
    page.blocks.some(block => block.table_name)
  );
}

export function serializePage({ blocks, ...fields }: Page): SerializedJson {
  const fieldMembers = JSON.stringify(fields).slice('{'.length, -'}'.length);
  const tableNames = new Set(blocks.flatMap(block => block.table_name ?? []));
  const tableMembers = [...tableNames].map(tableName => {
    const elements = blocks
      .filter(block => block.table_name === tableName)
      .map(block => block.columns_json);
    return `"${tableName}":[${elements.join(',')}]`;
  });
  return new SerializedJson(
    `{${fieldMembers},"tables":{${tableMembers.join(',')}}}`,
  );
}
