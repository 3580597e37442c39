import { formatDuration } from '../../domain/formatting';
import { useMediaStatus } from '../../hooks/useMedia';

/** Returns `name`, followed by the duration of `ref` once the file is on this phone. */
export function useMediaLabel(name: string, ref: string | null): string {
  const { durationSeconds } = useMediaStatus(ref);
  return durationSeconds === null
    ? name
    : `${name} · ${formatDuration(Math.max(durationSeconds, 1))}`;
}
