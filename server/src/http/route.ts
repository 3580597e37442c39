import { promisify } from 'node:util';
import express, { type Express, type Request, type Response } from 'express';
import type { z } from 'zod';
import { MAX_BODY_BYTES } from '../limits.js';
import type { Services } from '../services.js';
import { ApiError } from './errors.js';

interface RouteInput<Caller, Params, Query, Body> {
  caller: Caller;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

/** A result that is already JSON text. */
export class SerializedJson {
  constructor(readonly text: string) {}
}

/** One definition serves Express, request validation and openapi.json. */
export interface Route<
  Caller = unknown,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path, such as `/teams/:team_id`. */
  path: string;
  summary: string;
  /** Absent on a public route. */
  authenticate?(request: Request, services: Services): Promise<Caller>;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Set when `handle` reads the request stream itself. */
  hasBinaryBody?: boolean;
  /** The JSON response. Without `result` and `responseContentType`, the status is 204. */
  result?: z.ZodType<Result>;
  /** Set when `handle` sends the response itself. */
  responseContentType?: string;
  handle(
    input: RouteInput<Caller, Params, Query, Body>,
    services: Services,
  ): Promise<NoInfer<Result> | SerializedJson>;
}

/** Infers the handler's types from the route's schemas. */
export function defineRoute<Caller, Params, Query, Body, Result = void>(
  route: Route<Caller, Params, Query, Body, Result>,
): Route {
  return route;
}

function parseInput(
  request: Request,
  route: Route,
  part: 'params' | 'query' | 'body',
): unknown {
  const result = route[part]?.safeParse(request[part]);
  const [issue] = result?.error?.issues ?? [];
  if (issue) {
    throw new ApiError(
      'invalid_request',
      `${[part, ...issue.path].join('.')}: ${issue.message}`,
    );
  }
  return result?.data;
}

export function mountRoute(
  app: Express,
  route: Route,
  services: Services,
): void {
  const readJsonBody = promisify(express.json({ limit: MAX_BODY_BYTES }));
  app[route.method](route.path, async (request, response) => {
    response.set('Cache-Control', 'no-store');
    const [caller] = await Promise.all([
      route.authenticate?.(request, services),
      route.body && readJsonBody(request, response),
    ]);
    const input = {
      caller,
      params: parseInput(request, route, 'params'),
      query: parseInput(request, route, 'query'),
      body: parseInput(request, route, 'body'),
      request,
      response,
    };
    const result = await route.handle(input, services);
    if (result instanceof SerializedJson) {
      response.type('json').send(result.text);
    } else if (route.result) {
      response.json(result);
    } else if (!route.responseContentType) {
      response.status(204).end();
    }
  });
}
