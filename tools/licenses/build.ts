import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../projectDirectory';

const OUTPUT_PATH = 'src/screens/Credits/credits.generated.json';
const NOTICE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

const ASSET_CREDITS = [
  {
    name: 'Fluent Emoji',
    description: 'Parts of the pictures, by Microsoft',
    noticePath: 'tools/licenses/notices/fluent-emoji.txt',
  },
  {
    name: 'Flite',
    description: 'The built-in voice, by Carnegie Mellon University',
    noticePath: 'tools/licenses/notices/flite.txt',
  },
  {
    name: 'Lexend',
    description: 'The typeface, by the Lexend Project Authors',
    noticePath: 'assets/fonts/OFL.txt',
  },
  {
    name: 'Lucide',
    description: 'The icons, by the Lucide contributors',
    noticePath: 'node_modules/lucide-react-native/LICENSE',
  },
];

interface InstalledPackage {
  name: string;
  path: string;
  license?: string;
}

// Most notices differ only in their copyright line, so each paragraph is stored once.
const paragraphs: string[] = [];

function storeParagraph(paragraph: string): number {
  if (!paragraphs.includes(paragraph)) {
    paragraphs.push(paragraph);
  }
  return paragraphs.indexOf(paragraph);
}

function readParagraphs(noticePath: string): string[] {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, noticePath), 'utf8')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/(\s|[-=]{3,})+/g, ' ').trim())
    .filter(Boolean);
}

function readPackageParagraphs(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isFile() && NOTICE_FILE_PATTERN.test(entry.name))
    .flatMap(entry => readParagraphs(path.join(directory, entry.name)));
}

/** Returns one version of each direct or transitive production dependency, ordered by name. */
function listProductionPackages(): InstalledPackage[] {
  const output = execSync('npm query ":root .prod"', {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  const installedPackages: InstalledPackage[] = JSON.parse(output);
  return [
    ...new Map(installedPackages.map(entry => [entry.name, entry])).values(),
  ].sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

const assets = ASSET_CREDITS.map(({ noticePath, ...credit }) => ({
  ...credit,
  paragraphIndexes: readParagraphs(noticePath).map(storeParagraph),
}));
const packages = listProductionPackages().map(
  ({ name, path: directory, license = 'See its source' }) => {
    const notice = readPackageParagraphs(directory);
    return {
      name,
      description: license,
      paragraphIndexes: (notice.length > 0
        ? notice
        : [`License: ${license}`]
      ).map(storeParagraph),
    };
  },
);

writeFileSync(
  path.join(PROJECT_DIRECTORY, OUTPUT_PATH),
  `${JSON.stringify({ assets, packages, paragraphs })}\n`,
);
console.log(
  `${OUTPUT_PATH}: ${assets.length} assets, ${packages.length} packages`,
);
