import { execFileSync } from 'node:child_process';
import path from 'node:path';

export type Platform = 'android' | 'ios';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/native');

/** Runs the React Native CLI and returns its standard output. Throws on a non-zero exit code. */
export function runReactNative(args: string[]): string {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
    },
  );
}
