import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import releasedKeys from '../../tools/catalog/releasedKeys.json';
import {
  CATALOG_CATEGORIES,
  listCatalogTasks,
  findCatalogCategory,
  findCatalogTask,
} from './catalogTasks';
import type { CatalogTask } from './types';

const MEDIA_DIRECTORY = path.resolve(__dirname, '../../assets/catalog');
const ASSET_INDEX_PATH = path.join(__dirname, 'assets.generated.ts');

const mediaFiles = readdirSync(MEDIA_DIRECTORY);
const referencedFiles = listCatalogTasks().flatMap(task =>
  [task, ...task.steps].flatMap(({ image, audio }) => [image, audio]),
);

function findTaskKeys(predicate: (task: CatalogTask) => boolean): string[] {
  return listCatalogTasks()
    .filter(predicate)
    .map(task => task.key);
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function findDuplicatePictures(records: { image: string }[]): string[] {
  const fileNames = records.map(record => record.image);
  const hashes = fileNames.map(fileName =>
    createHash('sha256')
      .update(readFileSync(path.join(MEDIA_DIRECTORY, fileName)))
      .digest('hex'),
  );
  return hashes.flatMap((hash, index) => {
    const firstIndex = hashes.indexOf(hash);
    return firstIndex === index
      ? []
      : [`${fileNames[index]} equals ${fileNames[firstIndex]}`];
  });
}

function hasValidLength(text: string, maxLength: number): boolean {
  return text.length >= 1 && text.length <= maxLength;
}

describe('task counts', () => {
  test('the catalog has at least 300 tasks', () => {
    expect(listCatalogTasks().length).toBeGreaterThanOrEqual(300);
  });

  test.each([
    ['home', 150],
    ['work', 90],
    ['school', 50],
  ])('the %s setting has at least %i tasks', (setting, minimumCount) => {
    const taskKeys = findTaskKeys(task => task.setting === setting);

    expect(taskKeys.length).toBeGreaterThanOrEqual(minimumCount);
  });

  test.each(['child', 'teen', 'adult', 'older_adult'] as const)(
    'the %s age band has at least 80 tasks',
    ageBand => {
      const taskKeys = findTaskKeys(task => task.age.includes(ageBand));

      expect(taskKeys.length).toBeGreaterThanOrEqual(80);
    },
  );
});

describe('keys and categories', () => {
  test('task keys are unique', () => {
    expect(findDuplicates(listCatalogTasks().map(task => task.key))).toEqual(
      [],
    );
  });

  test('every released key still identifies a task', () => {
    expect(releasedKeys.filter(key => !findCatalogTask(key))).toEqual([]);
  });

  test('every task has a known category', () => {
    expect(findTaskKeys(task => !findCatalogCategory(task.category))).toEqual(
      [],
    );
  });

  test('no category is empty', () => {
    const usedKeys = new Set(listCatalogTasks().map(task => task.category));

    expect(CATALOG_CATEGORIES.filter(({ key }) => !usedKeys.has(key))).toEqual(
      [],
    );
  });
});

describe('text', () => {
  test('task titles are unique', () => {
    expect(findDuplicates(listCatalogTasks().map(task => task.title))).toEqual(
      [],
    );
  });

  test('a title has 1 to 60 characters', () => {
    expect(findTaskKeys(task => !hasValidLength(task.title, 60))).toEqual([]);
  });

  test('spoken text has 1 to 200 characters', () => {
    expect(
      findTaskKeys(task => !hasValidLength(task.spoken_text, 200)),
    ).toEqual([]);
  });

  test('step text has 1 to 200 characters', () => {
    const steps = listCatalogTasks().flatMap(task => task.steps);

    expect(steps.filter(step => !hasValidLength(step.text, 200))).toEqual([]);
  });

  test('a task has 3 to 8 steps', () => {
    expect(
      findTaskKeys(({ steps }) => steps.length < 3 || steps.length > 8),
    ).toEqual([]);
  });

  test('a task has at least one search synonym', () => {
    expect(findTaskKeys(task => task.synonyms.length === 0)).toEqual([]);
  });
});

describe('media', () => {
  test('every reference resolves to a file', () => {
    const existingFiles = new Set(mediaFiles);

    expect(referencedFiles.filter(file => !existingFiles.has(file))).toEqual(
      [],
    );
  });

  test('no file is unused', () => {
    const usedFiles = new Set(referencedFiles);

    expect(mediaFiles.filter(file => !usedFiles.has(file))).toEqual([]);
  });

  test('the asset index lists exactly the referenced files', () => {
    // Read as text because an import would transform thousands of assets.
    const source = readFileSync(ASSET_INDEX_PATH, 'utf8');
    const indexedFiles = [...source.matchAll(/case '(.+)':/g)].map(
      match => match[1],
    );

    expect(indexedFiles).toEqual(referencedFiles);
  });

  test('file names are valid Android resource names', () => {
    const validNamePattern = /^[a-z][a-z0-9_]*\.(png|m4a)$/;

    expect(
      referencedFiles.filter(file => !validNamePattern.test(file)),
    ).toEqual([]);
  });

  // Pictures are drawable resources and clips are raw ones, so they can share a stem.
  test('Android resource names are unique within a resource type', () => {
    expect(findDuplicates(referencedFiles)).toEqual([]);
  });

  test('the total size is under 50 MB', () => {
    const totalBytes = mediaFiles
      .map(file => statSync(path.join(MEDIA_DIRECTORY, file)).size)
      .reduce((sum, size) => sum + size, 0);

    expect(totalBytes).toBeLessThan(50_000_000);
  });

  test('no two tasks share a picture', () => {
    expect(findDuplicatePictures(listCatalogTasks())).toEqual([]);
  });

  test('no two steps of one task share a picture', () => {
    expect(
      listCatalogTasks().flatMap(task => findDuplicatePictures(task.steps)),
    ).toEqual([]);
  });
});
