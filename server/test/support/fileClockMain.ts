import { readFileSync } from 'node:fs';
import { runServer } from '../../src/runServer.js';

// The entry point for end-to-end tests that set the time. CLOCK_FILE holds an ISO timestamp.
await runServer({
  getTime: () => new Date(readFileSync(String(process.env.CLOCK_FILE), 'utf8')),
});
