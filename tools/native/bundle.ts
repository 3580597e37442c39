import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../projectDirectory';
import { OUTPUT_DIRECTORY, type Platform, runReactNative } from './commands';

const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test)\/|node_modules\/react-native-web\//;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns POSIX paths, relative to the project directory. */
function readSourcePaths(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source =>
    path
      .relative(PROJECT_DIRECTORY, path.resolve(PROJECT_DIRECTORY, source))
      .replaceAll(path.sep, '/'),
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  execFileSync(
    path.join(
      PROJECT_DIRECTORY,
      'node_modules/hermes-compiler/hermesc',
      hermescPath,
    ),
    ['-emit-binary', '-O', '-w', `-out=${bytecodePath}`, bundlePath],
  );
}

export function checkReleaseBundle(platform: Platform): void {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  mkdirSync(directory, { recursive: true });
  runReactNative([
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    // The native builds also leave minification to hermesc.
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(directory, 'assets')}`,
  ]);

  const sourcePaths = readSourcePaths(sourceMapPath);
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_SOURCE_PATTERN.test(sourcePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `the ${platform} bundle contains development modules:\n${forbiddenPaths.join('\n')}`,
    );
  }

  compileBytecode(bundlePath, bytecodePath);
  const sizeMegabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${sizeMegabytes} MB of bytecode`,
  );
}
