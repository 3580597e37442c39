import { lruMemoize } from '@reduxjs/toolkit';
import { listCatalogTasks } from '../catalog/catalogTasks';
import type { CatalogStep, CatalogTask } from '../catalog/types';
import { getCatalogRef } from './tasks';
import { createSearch } from './taskSearch';

export interface CatalogPicture {
  ref: string;
  label: string;
  task: CatalogTask;
}

function buildPicture(task: CatalogTask, step?: CatalogStep): CatalogPicture {
  return {
    ref: getCatalogRef((step ?? task).image),
    label: step?.text ?? task.title,
    task,
  };
}

const listPictures = lruMemoize(() => [
  ...listCatalogTasks().map(task => buildPicture(task)),
  ...listCatalogTasks().flatMap(task =>
    task.steps.map(step => buildPicture(task, step)),
  ),
]);

const getPictureSearch = lruMemoize(() =>
  createSearch(listPictures(), ({ label, task }) => ({
    title: label,
    keywords: label === task.title ? task.synonyms.join(' ') : '',
    category: task.title,
  })),
);

/** Searches the pictures of the catalog's tasks and steps. */
export function searchPictures(query: string): CatalogPicture[] {
  return query.trim() ? getPictureSearch()(query).items : [];
}

/** Returns every picture, starting with those that match `text`. */
export function rankPictures(text: string): CatalogPicture[] {
  return [...new Set([...searchPictures(text), ...listPictures()])];
}
