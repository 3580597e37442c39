import { applyMigrations } from '../database/migrations.js';
import { getDatabaseUrl } from './environment.js';

for (const name of await applyMigrations(getDatabaseUrl())) {
  console.log(`Applied migration ${name}`);
}
