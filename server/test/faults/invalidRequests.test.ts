import { expect, test } from 'vitest';
import openApi from '../../openapi.json';
import { createAccessFixture } from '../access/fixture.js';
import { ROUTE_RULES } from '../access/routeRules.js';
import { serverUrl, services } from '../support/testServer.js';
import { INVALID_VALUES, listExistingIds, listMutations } from './mutations.js';

const OPERATIONS = Object.entries(openApi.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { parameters = [] }]) => [
    method,
    path,
    parameters,
  ]),
);

const INVALID_HEADERS = [
  { Authorization: 'Bearer' },
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=unknown' },
  { 'Content-Encoding': 'gzip' },
  { Range: 'bytes=9-1,a' },
  { 'If-Match': '"other"' },
];
const INVALID_BODIES = ['', 'null', '[]', '{', '['.repeat(100_000)].map(text =>
  Buffer.from(text),
);

/** Returns the request of the route's access rule, with every parameter that openapi.json lists. */
async function buildValidRequest(path, parameters, rule, fixture) {
  const caller = fixture.callers[rule.allowed[0]];
  const result = rule.send(caller, {
    ...fixture,
    ...(await rule.prepare?.(fixture)),
  });
  // A supertest request is sent only when it is awaited.
  const request = result instanceof Promise ? (await result).request : result;
  const url = new URL(request.url);
  const query = { ...Object.fromEntries(url.searchParams), ...request.qs };
  const segments = url.pathname.split('/');
  const values = parameters.map(({ name }) => [
    name,
    query[name] ?? segments[path.split('/').indexOf(`{${name}}`)],
  ]);
  return {
    token: caller.token,
    parameters: Object.fromEntries(values),
    body: request.toJSON().data,
  };
}

function listInvalidRequests(request, values) {
  const { parameters, body } = request;
  const hasJsonBody = body && !Buffer.isBuffer(body);
  return [
    ...listMutations(parameters, values).map(value => ({ parameters: value })),
    ...(body ? INVALID_BODIES : []).map(value => ({ body: value })),
    ...listMutations(hasJsonBody ? body : {}, values).map(value => ({
      body: value,
    })),
    // Last, because a route can ignore the header and delete the fixture's rows.
    ...INVALID_HEADERS.map(headers => ({ headers })),
  ].map(fields => ({ ...request, ...fields }));
}

function buildUrl(path, parameters) {
  const url = new URL(
    path.replace(/{(\w+)}/g, (_match, name) =>
      encodeURIComponent(formatValue(parameters[name])),
    ),
    serverUrl,
  );
  for (const [name, value] of Object.entries(parameters)) {
    if (value !== undefined && !path.includes(`{${name}}`)) {
      [value]
        .flat()
        .forEach(element =>
          url.searchParams.append(name, formatValue(element)),
        );
    }
  }
  return url;
}

function formatValue(value) {
  return typeof value === 'string'
    ? value.toWellFormed()
    : JSON.stringify(value);
}

async function sendRequest(method, path, { token, parameters, headers, body }) {
  const response = await fetch(buildUrl(path, parameters), {
    method: method.toUpperCase(),
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      ...headers,
    },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  await response.arrayBuffer();
  if (response.status === 429) {
    await services.pool.query('DELETE FROM rate_limits');
    return sendRequest(method, path, { token, parameters, headers, body });
  }
  return response.status;
}

test.each(OPERATIONS)(
  '%s %s answers no invalid request with a server error',
  { timeout: 120_000 },
  async (method, path, parameters) => {
    const rules = ROUTE_RULES[`${method} ${path.replace(/{(\w+)}/g, ':$1')}`];
    const fixture = await createAccessFixture();
    const requests = listInvalidRequests(
      await buildValidRequest(
        path,
        parameters,
        rules.find(rule => rule.allowed.length > 0),
        fixture,
      ),
      [...INVALID_VALUES, ...listExistingIds(fixture)],
    );

    const failedRequests = [];
    for (const request of requests) {
      if ((await sendRequest(method, path, request)) >= 500) {
        failedRequests.push(request);
      }
    }

    expect(failedRequests).toEqual([]);
  },
);
