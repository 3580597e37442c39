import {
  MAX_MEDIA_MEGABYTES,
  MAX_MEDIA_SECONDS,
  MEGABYTE,
} from '../../constants/limits';
import { formatCount } from '../formatting';
import type { MediaKind } from '../types';

type TimedKind = keyof typeof MAX_MEDIA_SECONDS;

const ENCODER_PADDING_SECONDS = 0.5;

export const MEDIA_KIND_NAMES: Record<MediaKind, string> = {
  picture: 'picture',
  audio: 'recording',
  video: 'video',
  document: 'document',
};

/** 125 becomes "2 minutes 5 seconds". A length under 2 minutes stays in seconds. */
function formatLength(totalSeconds: number): string {
  if (totalSeconds < 120) {
    return formatCount(totalSeconds, 'second');
  }
  const minutes = formatCount(Math.floor(totalSeconds / 60), 'minute');
  return totalSeconds % 60 === 0
    ? minutes
    : `${minutes} ${formatCount(totalSeconds % 60, 'second')}`;
}

export function describeSizeLimit(kind: MediaKind): string {
  return `The limit is ${MAX_MEDIA_MEGABYTES[kind]} MB.`;
}

export function describeDurationLimit(kind: TimedKind): string {
  return `The limit is ${formatLength(MAX_MEDIA_SECONDS[kind])}.`;
}

/** Returns a sentence for the user, or null when the file is within the limit. */
export function findSizeViolation(
  kind: MediaKind,
  byteCount: number,
): string | null {
  const megabytes = Math.ceil(byteCount / MEGABYTE);
  return megabytes > MAX_MEDIA_MEGABYTES[kind]
    ? `This ${MEDIA_KIND_NAMES[kind]} is ${megabytes} MB. ${describeSizeLimit(kind)}`
    : null;
}

/** Returns a sentence for the user, or null when the file is within the limit. */
export function findDurationViolation(
  kind: TimedKind,
  seconds: number,
): string | null {
  return seconds > MAX_MEDIA_SECONDS[kind] + ENCODER_PADDING_SECONDS
    ? `This ${MEDIA_KIND_NAMES[kind]} is ${formatLength(Math.round(seconds))} long. ${describeDurationLimit(kind)}`
    : null;
}
