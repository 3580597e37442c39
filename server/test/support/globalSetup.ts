import { applyMigrations } from '../../src/database/migrations.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from './databases.js';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateName = await createDatabase();
  await applyMigrations(getDatabaseUrl(templateName));
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
