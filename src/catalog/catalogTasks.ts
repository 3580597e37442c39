import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import categoriesJson from './categories.json';
import { CATALOG_TASK_KEYS, createCatalogTask } from './tasks.generated';
import type { CatalogCategory, CatalogTask } from './types';

export const CATALOG_CATEGORIES = categoriesJson as CatalogCategory[];

export const findCatalogTask = weakMapMemoize(createCatalogTask);

export const listCatalogTasks = lruMemoize((): CatalogTask[] =>
  CATALOG_TASK_KEYS.flatMap(key => findCatalogTask(key) ?? []),
);

export function findCatalogCategory(key: string): CatalogCategory | undefined {
  return CATALOG_CATEGORIES.find(category => category.key === key);
}
