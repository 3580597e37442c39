import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateAssetIndex } from './assetIndex';
import { writeIllustrations } from './illustrations';
import { updateMedia } from './media';
import { OUTPUT_DIRECTORY } from './paths';
import { buildCatalogTask, listMediaSources } from './records';
import { readCategories } from './sources';
import { assertUniqueSpriteNames } from './spriteFiles';

async function writeJson(fileName: string, value: unknown): Promise<void> {
  await writeFile(
    path.join(OUTPUT_DIRECTORY, fileName),
    `${JSON.stringify(value, null, 2)}\n`,
  );
}

async function buildCatalog(): Promise<void> {
  assertUniqueSpriteNames();
  const categories = readCategories().filter(
    category => category.tasks.length > 0,
  );
  const tasks = categories.flatMap(category =>
    category.tasks.map(task => buildCatalogTask(task, category.key)),
  );
  const mediaSources = categories.flatMap(category =>
    category.tasks.flatMap(listMediaSources),
  );

  await updateMedia(mediaSources);
  await writeIllustrations();
  await writeJson('catalog.json', tasks);
  await writeJson(
    'categories.json',
    categories.map(({ key, name, tile, synonyms }) => ({
      key,
      name,
      tile,
      synonyms,
    })),
  );
  await writeFile(
    path.join(OUTPUT_DIRECTORY, 'assets.generated.ts'),
    generateAssetIndex(mediaSources.map(source => source.fileName)),
  );
  console.log(`${tasks.length} tasks in ${categories.length} categories`);
}

void buildCatalog();
