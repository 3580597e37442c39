import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateAssetIndex } from './assetIndex';
import { writeIllustrations } from './illustrations';
import { updateMedia } from './media';
import { OUTPUT_DIRECTORY } from './paths';
import { buildCatalogTask, listMediaSources } from './records';
import { readCategories } from './sources';
import { assertUniqueSpriteNames } from './spriteFiles';
import { generateTaskIndex } from './taskIndex';

function writeOutput(fileName: string, text: string): Promise<void> {
  return writeFile(path.join(OUTPUT_DIRECTORY, fileName), text);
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
  const categoryRecords = categories.map(({ key, name, tile, synonyms }) => ({
    key,
    name,
    tile,
    synonyms,
  }));

  await updateMedia(mediaSources);
  await writeIllustrations();
  await writeOutput('tasks.generated.ts', generateTaskIndex(tasks));
  await writeOutput(
    'categories.json',
    `${JSON.stringify(categoryRecords, null, 2)}\n`,
  );
  await writeOutput(
    'assets.generated.ts',
    generateAssetIndex(mediaSources.map(source => source.fileName)),
  );
  console.log(`${tasks.length} tasks in ${categories.length} categories`);
}

void buildCatalog();
