import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../projectDirectory';

export type Platform = 'android' | 'ios';

export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/native');

/** Runs the React Native CLI and returns its standard output. Throws on a non-zero exit code. */
export function runReactNative(
  args: string[],
  environment: NodeJS.ProcessEnv = {},
): string {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      env: { ...process.env, ...environment },
    },
  );
}
