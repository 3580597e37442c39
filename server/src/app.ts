import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import {
  createErrorHandler,
  handleUnknownRoute,
} from './http/errorHandlers.js';
import { createRequestLimiter } from './http/requestLimits.js';
import { mountRoute } from './http/route.js';
import { ROUTES } from './routes.js';
import type { Services } from './services.js';

// The query string is omitted because it can hold a link token.
function serializeRequest(request: { method: string; url: string }): object {
  return { method: request.method, path: request.url.split('?')[0] };
}

export function createApp(services: Services): Express {
  const app = express();
  app.set('trust proxy', services.config.TRUST_PROXY);
  app.set('etag', false);
  app.use(
    pinoHttp({
      logger: services.logger,
      serializers: {
        req: serializeRequest,
        res: ({ statusCode }) => ({ statusCode }),
      },
    }),
  );
  app.use(createRequestLimiter(services.config));
  app.use(helmet());
  // On a large sync page, these levels take under half the time of the defaults for a few more bytes.
  app.use(
    compression({
      // A response with a few changed rows is sent sooner without compression.
      threshold: '4kb',
      level: 3,
      brotli: {
        params: {
          [zlibConstants.BROTLI_PARAM_QUALITY]: 1,
          // The encoder sends nothing until it has compressed one window.
          [zlibConstants.BROTLI_PARAM_LGWIN]: 18,
        },
      },
    }),
  );
  for (const route of ROUTES) {
    mountRoute(app, route, services);
  }
  app.use(handleUnknownRoute);
  app.use(createErrorHandler(services));
  return app;
}
