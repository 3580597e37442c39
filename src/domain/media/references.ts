import type { TableName } from '../types';

// This file alone defines which records refer to which files.

/** The tables whose rows can refer to uploaded files. */
export const MEDIA_TABLES: TableName[] = ['tasks', 'messages', 'resources'];

const QUOTED_UPLOAD_REF = /"[0-9a-f-]{36}\.[a-z0-9]{1,8}"/g;

/** Lists the refs of uploaded files at any depth of a row, an Outbox entry or a draft. */
export function listUploadRefs(record: unknown): string[] {
  const matches = JSON.stringify(record ?? null).match(QUOTED_UPLOAD_REF) ?? [];
  return [...new Set(matches)].map(match => match.slice(1, -1));
}
