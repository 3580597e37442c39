import { CATALOG_CATEGORIES } from '../../catalog/catalogTasks';
import {
  CUSTOM_CATEGORY_KEY,
  getCatalogEntry,
  isInCategory,
  type LibraryEntry,
} from '../../domain/library';

const CATEGORIES = [
  { key: CUSTOM_CATEGORY_KEY, name: 'Your own' },
  ...CATALOG_CATEGORIES,
];
const EMPTY_CATEGORY_PICTURE = getCatalogEntry('take-a-photo');

interface CategorySummary {
  key: string;
  name: string;
  taskCount: number;
  picture: LibraryEntry;
}

export function getCategoryName(categoryKey: string): string {
  return CATEGORIES.find(({ key }) => key === categoryKey)?.name ?? '';
}

/** Lists the custom category and each category of `entries`, with the picture of its first task. */
export function summarizeCategories(
  entries: LibraryEntry[],
): CategorySummary[] {
  return CATEGORIES.map(({ key, name }) => {
    const categoryEntries = entries.filter(entry => isInCategory(entry, key));
    return {
      key,
      name,
      taskCount: categoryEntries.length,
      picture: categoryEntries[0] ?? EMPTY_CATEGORY_PICTURE,
    };
  }).filter(
    ({ key, taskCount }) => taskCount > 0 || key === CUSTOM_CATEGORY_KEY,
  );
}
