import { runServer } from './runServer.js';

await runServer({ getTime: () => new Date() });
