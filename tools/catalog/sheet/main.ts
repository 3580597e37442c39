import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { readCategories, readCategory } from '../sources';
import {
  buildCategoryCells,
  buildSpriteCells,
  sampleCells,
  type SheetCell,
} from './cells';
import { reportClippedCells } from './clipping';
import { writePages } from './pages';

const USAGE = `Usage: npm run catalog:sheet -- --output <directory> <selection>

Selections:
  --category <key,…> [--tasks <key,…>]
  --sprites <group or name,…> [--person <key>]
  --blind <task|step> [--count <number>] [--seed <text>] [--category <key,…>]`;

const { values: options } = parseArgs({
  options: {
    output: { type: 'string' },
    category: { type: 'string' },
    tasks: { type: 'string' },
    sprites: { type: 'string' },
    person: { type: 'string', default: 'sam' },
    blind: { type: 'string' },
    count: { type: 'string', default: '100' },
    seed: { type: 'string', default: '1' },
  },
});

function readSelectedCells(): SheetCell[] {
  const categories = options.category
    ? options.category.split(',').map(readCategory)
    : readCategories();
  return categories.flatMap(category =>
    buildCategoryCells(category, options.tasks?.split(',')),
  );
}

async function writeBlindSample(pathPrefix: string): Promise<void> {
  const sample = sampleCells(
    readSelectedCells().filter(cell => cell.kind === options.blind),
    Number(options.count),
    options.seed,
  );
  await writePages(
    sample.map((cell, index) => ({ ...cell, caption: String(index + 1) })),
    pathPrefix,
  );
  const answerKeyPath = `${pathPrefix}-answers.txt`;
  await writeFile(
    answerKeyPath,
    sample.map((cell, index) => `${index + 1}\t${cell.id}\t${cell.caption}\n`),
  );
  console.log(answerKeyPath);
}

async function writeSheets(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  if (options.blind) {
    await writeBlindSample(
      path.join(outputDirectory, `blind-${options.blind}`),
    );
  } else if (options.sprites) {
    const cells = options.sprites
      .split(',')
      .flatMap(selector => buildSpriteCells(selector, options.person));
    await writePages(cells, path.join(outputDirectory, 'sprites'));
  } else {
    const cells = readSelectedCells();
    await writePages(cells, path.join(outputDirectory, 'tasks'));
    await reportClippedCells(cells);
  }
}

if (options.output && (options.category || options.sprites || options.blind)) {
  void writeSheets(options.output);
} else {
  console.error(USAGE);
  process.exitCode = 1;
}
