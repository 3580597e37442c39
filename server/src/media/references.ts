import type { Row } from '../sync/rows.js';
import type { Attachment, MediaKind } from './schemas.js';

// This file alone defines which rows refer to which files.

/**
 * Selects (team_id, ref) for every file that a live row refers to. Members may download these
 * files, and the cleanup job keeps them. Another table joins with UNION ALL.
 */
export const MEDIA_REFERENCES = `
  SELECT team_id, unnest(ARRAY[image_ref, audio_ref, video_ref]) AS ref
  FROM tasks WHERE deleted_at IS NULL
  UNION ALL
  SELECT team_id, unnest(ARRAY[step->>'image_ref', step->>'audio_ref', step->>'video_ref'])
  FROM tasks, jsonb_array_elements(steps) AS step WHERE deleted_at IS NULL
  UNION ALL
  SELECT team_id, attachment_ref FROM messages WHERE deleted_at IS NULL
  UNION ALL
  SELECT team_id, file_ref FROM resources WHERE deleted_at IS NULL`;

export interface MediaReference {
  ref: string;
  /** Absent when the column takes a file of any kind. */
  kind?: MediaKind;
}

const TASK_MEDIA_COLUMNS = [
  ['image_ref', 'picture'],
  ['audio_ref', 'audio'],
  ['video_ref', 'video'],
] as const;

/** Lists the uploaded files of a task and its steps. */
export function listTaskReferences(
  task: Partial<Row<'tasks'>>,
): MediaReference[] {
  return [task, ...(task.steps ?? [])].flatMap(part =>
    TASK_MEDIA_COLUMNS.flatMap(([column, kind]) => {
      const ref = part[column];
      return ref && !ref.startsWith('catalog:') ? { ref, kind } : [];
    }),
  );
}

export function listAttachmentReferences(
  attachment: Attachment | null | undefined,
): MediaReference[] {
  return attachment ? [attachment] : [];
}
