import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { errorResponseSchema } from './errors.js';
import type { Route } from './route.js';

function describeJson(schema: z.ZodType): ZodContentObject {
  return { 'application/json': { schema } };
}

function describeBody(route: Route): ZodRequestBody | undefined {
  if (route.hasBinaryBody) {
    const schema = { type: 'string', format: 'binary' } as const;
    return {
      required: true,
      content: { 'application/octet-stream': { schema } },
    };
  }
  return route.body && { required: true, content: describeJson(route.body) };
}

function describeSuccess(route: Route): RouteConfig['responses'] {
  if (route.result) {
    return {
      200: { description: 'Success', content: describeJson(route.result) },
    };
  }
  if (route.responseContentType) {
    const content = {
      [route.responseContentType]: { schema: { type: 'string' } },
    } as const;
    return { 200: { description: 'Success', content } };
  }
  return { 204: { description: 'Success' } };
}

export function generateOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'token', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of routes) {
    registry.registerPath({
      method: route.method,
      path: route.path.replace(/:(\w+)/g, '{$1}'),
      summary: route.summary,
      security: route.authenticate ? [{ token: [] }] : [],
      request: {
        params: route.params,
        query: route.query,
        body: describeBody(route),
      },
      responses: {
        ...describeSuccess(route),
        default: {
          description: 'Error',
          content: describeJson(errorResponseSchema),
        },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Steplark API', version: '1.0.0' },
  });
}
