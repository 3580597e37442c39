import path from 'node:path';
import type { Config } from '../config.js';

/** Files are spread over 256 subdirectories. */
export function getMediaPath(config: Config, ref: string): string {
  return path.resolve(config.MEDIA_DIRECTORY, ref.slice(0, 2), ref);
}
