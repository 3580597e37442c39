import catalogJson from './catalog.json';
import categoriesJson from './categories.json';
import type { CatalogCategory, CatalogTask } from './types';

export const CATALOG_TASKS = catalogJson as CatalogTask[];
export const CATALOG_CATEGORIES = categoriesJson as CatalogCategory[];

const tasksByKey = new Map(CATALOG_TASKS.map(task => [task.key, task]));

export function findCatalogTask(key: string): CatalogTask | undefined {
  return tasksByKey.get(key);
}

export function findCatalogCategory(key: string): CatalogCategory | undefined {
  return CATALOG_CATEGORIES.find(category => category.key === key);
}
