import { applyMigrations } from '../database/migrations.js';

const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) {
  throw new Error('DATABASE_URL is not set');
}
for (const name of await applyMigrations(databaseUrl)) {
  console.log(`Applied migration ${name}`);
}
