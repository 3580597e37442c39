import { MEGABYTE } from '../../constants/limits';
import { formatDuration } from '../formatting';
import type { Attachment } from '../types';

const KILOBYTE = 1024;
// With any characters and extension, this is within the server's limit of 255 UTF-16 units.
const MAX_BASE_NAME_CODE_POINTS = 100;

/** `fileName` must have an extension, which is kept. */
export function truncateFileName(fileName: string): string {
  const dotIndex = fileName.lastIndexOf('.');
  const baseName = [...fileName.slice(0, dotIndex)]
    .slice(0, MAX_BASE_NAME_CODE_POINTS)
    .join('');
  return baseName + fileName.slice(dotIndex);
}

function formatByteCount(byteCount: number): string {
  return byteCount < MEGABYTE
    ? `${Math.ceil(byteCount / KILOBYTE)} KB`
    : `${(byteCount / MEGABYTE).toFixed(1)} MB`;
}

/** Returns "PDF · 240 KB", or "0:42 · 12.5 MB" for a video. */
export function describeAttachment({
  ref,
  byte_count,
  duration_seconds,
}: Attachment): string {
  const typeLabel =
    duration_seconds === null
      ? ref.slice(ref.lastIndexOf('.') + 1).toUpperCase()
      : formatDuration(duration_seconds);
  return `${typeLabel} · ${formatByteCount(byte_count)}`;
}
