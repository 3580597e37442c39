import { expect, test } from 'vitest';
import { createApiClient } from './support/testServer.js';

const api = createApiClient();

test('malformed JSON gets invalid_request', async () => {
  const response = await api
    .post('/auth/link')
    .type('json')
    .send('{"email":')
    .expect(400);

  expect(response.body.error.code).toBe('invalid_request');
});

test('a validation error names the field', async () => {
  const response = await api.post('/auth/link').send({ email: 7 }).expect(400);

  expect(response.body.error.message).toContain('body.email');
});

test('an oversized body gets payload_too_large', async () => {
  const response = await api
    .post('/auth/link')
    .send({ email: 'a'.repeat(3_000_000) })
    .expect(413);

  expect(response.body.error.code).toBe('payload_too_large');
});

test('an unknown route gets not_found', async () => {
  expect((await api.get('/unknown').expect(404)).body.error.code).toBe(
    'not_found',
  );
});
