import path from 'node:path';
import type { Config } from '../config.js';

/** Holds uploads in progress. It is on the media volume, so a rename out of it is atomic. */
export function getIncomingDirectory(config: Config): string {
  return path.resolve(config.MEDIA_DIRECTORY, 'incoming');
}

/** Files are spread over 256 subdirectories. */
export function getMediaPath(config: Config, ref: string): string {
  return path.resolve(config.MEDIA_DIRECTORY, ref.slice(0, 2), ref);
}
