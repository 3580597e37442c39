import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { MINUTE_MS } from '../time.js';

// Node's default of 5 minutes would end a 200 MB upload on a slow connection.
const REQUEST_TIMEOUT_MS = 120 * MINUTE_MS;
const INACTIVITY_TIMEOUT_MS = 5 * MINUTE_MS;
// Longer than a proxy's usual 60 seconds, so that it never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;

export function createHttpServer(listener: RequestListener): Server {
  const server = createServer({
    requestTimeout: REQUEST_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  }).setTimeout(INACTIVITY_TIMEOUT_MS);
  // close() leaves a busy keep-alive connection open, and a phone would keep polling on it.
  server.on('request', ({ socket }, response) =>
    response.on('finish', () => {
      if (!server.listening) {
        socket.destroySoon();
      }
    }),
  );
  return server.on('request', listener);
}

/** Refuses new connections, and gives running requests SHUTDOWN_TIMEOUT_MS to finish. */
export async function closeHttpServer(server: Server): Promise<void> {
  const timer = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearTimeout(timer);
}
