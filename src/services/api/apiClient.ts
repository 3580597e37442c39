import { weakMapMemoize } from '@reduxjs/toolkit';
import axios from 'axios';
import type { ServerConfig } from '../../platform/adapters';
import { convertToRequestError, RequestError } from './requestError';
import type { paths } from './schema.generated';

const DEFAULT_TIMEOUT_MS = 15_000;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends object ? Path : never;
}[keyof paths];

type RequestOptions<Operation> = {
  signal?: AbortSignal;
  timeoutMs?: number;
} & (Operation extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? { body: Body }
  : unknown) &
  (Operation extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : unknown);

type ResponseBody<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : void;

interface UntypedOptions {
  body?: object;
  query?: unknown;
  path?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface ApiClient {
  /** Paths, parameters and responses are typed from openapi.json. Rejects with a RequestError. */
  sendRequest<M extends Method, Path extends PathWith<M>>(
    method: M,
    path: Path,
    options: RequestOptions<paths[Path][M]>,
  ): Promise<ResponseBody<paths[Path][M]>>;
}

/** Memoized, so that a caller can check the size of a large body at no cost. */
export const serializeBody = weakMapMemoize((body: object) =>
  JSON.stringify(body),
);

export function createApiClient(
  server: ServerConfig,
  readToken: () => Promise<string | null>,
): ApiClient {
  // The first request creates the client, so that axios loads after the first frame.
  const getClient = weakMapMemoize(() =>
    axios.create({
      baseURL: server.url,
      adapter: server.transport,
      transformRequest: [],
      headers: { 'Content-Type': 'application/json' },
    }),
  );

  async function sendRequest(
    method: Method,
    path: string,
    options: UntypedOptions,
  ): Promise<unknown> {
    const token = await readToken();
    try {
      const { status, data } = await getClient().request({
        method,
        url: path.replace(/{(\w+)}/g, (_match, name) =>
          encodeURIComponent(options.path?.[name] ?? ''),
        ),
        params: options.query,
        data: options.body && serializeBody(options.body),
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: options.signal,
        timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      });
      if (status === 200 && typeof data !== 'object') {
        throw new RequestError(
          'unexpected_response',
          `${method} ${path} did not return JSON`,
        );
      }
      return data;
    } catch (error) {
      throw convertToRequestError(error);
    }
  }

  return { sendRequest } as ApiClient;
}
