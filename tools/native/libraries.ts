import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../projectDirectory';
import { OUTPUT_DIRECTORY, type Platform, runReactNative } from './commands';

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

interface CliConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function getPackageDirectory(name: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', name);
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function listNativeLibraries(): string[] {
  return Object.keys(readManifest(PROJECT_DIRECTORY).dependencies).filter(
    name => existsSync(path.join(getPackageDirectory(name), 'android')),
  );
}

export function checkAutolinking(platforms: Platform[]): void {
  const config: CliConfig = JSON.parse(runReactNative(['config']));
  const libraries = listNativeLibraries();
  for (const name of libraries) {
    for (const platform of platforms) {
      if (!config.dependencies[name]?.platforms[platform]) {
        throw new Error(`${name} is not autolinked on ${platform}`);
      }
    }
  }
  console.log(`autolinking: ${libraries.length} libraries`);
}

/** The CLI creates a temporary directory per library and deletes none. */
function runCodegen(platform: Platform, outputPath: string): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'steplark-codegen-'));
  try {
    runReactNative(
      ['codegen', `--platform=${platform}`, `--outputPath=${outputPath}`],
      { TMPDIR: directory, TEMP: directory },
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** The CLI exits with code 0 after some failures, so this also looks for each library's output. */
export function checkCodegen(platform: Platform): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, platform, 'codegen');
  runCodegen(platform, outputPath);

  const filePaths = readdirSync(outputPath, {
    recursive: true,
    encoding: 'utf8',
  });
  for (const name of listNativeLibraries()) {
    const { codegenConfig } = readManifest(getPackageDirectory(name));
    if (
      codegenConfig &&
      !codegenConfig.includesGeneratedCode &&
      !filePaths.some(filePath => filePath.includes(codegenConfig.name))
    ) {
      throw new Error(`codegen wrote no ${platform} files for ${name}`);
    }
  }
  console.log(`${platform}: codegen passed`);
}
