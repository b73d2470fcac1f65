import { sql } from 'drizzle-orm';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createTestServer, type TestServer } from '../../../test/helpers/createTestServer';
import { issueToken } from '../auth/tokens';

const JSON_HEADERS = { 'content-type': 'application/json' };
let api: TestServer;

async function failingRoutes(server: FastifyInstance) {
  server.get('/defect', async () => Promise.reject(new Error('internal detail')));
  server.get('/nul', async () => server.database.execute(sql`select ${'\0'}::text`));
  server.get('/deleted-user', async () => issueToken(server.database, crypto.randomUUID(), 0));
}

beforeAll(async () => {
  api = await createTestServer({ plugins: [failingRoutes], log: { level: 'silent' } });
});
afterAll(() => api.close());

const createVerifyRequest = (payload: string, headers = JSON_HEADERS): InjectOptions => ({
  method: 'POST',
  url: '/auth/code/verify',
  headers,
  payload,
});

it.each([
  ['an unknown route', '/unknown?lat=1', 404, 'not_found', /^No route matches GET \/unknown$/],
  ['a malformed URL', '/%E0%A4%A', 400, 'invalid_input', /url/],
  ['malformed JSON', createVerifyRequest('{"email":'), 400, 'invalid_input', /JSON/],
  ['a missing body', createVerifyRequest(''), 400, 'invalid_input', /^body: /],
  [
    'two bad fields',
    createVerifyRequest('{"code":"1"}'),
    400,
    'invalid_input',
    /^email: .+; code: /,
  ],
  ['an oversized body', createVerifyRequest(`"${'a'.repeat(2 ** 20)}"`), 413, 'too_large', /large/],
  [
    'an XML body',
    createVerifyRequest('<code/>', { 'content-type': 'application/xml' }),
    415,
    'unsupported_media_type',
    /Unsupported/,
  ],
  ['text that PostgreSQL cannot store', '/nul', 400, 'invalid_input', /U\+0000/],
  ['a write for a deleted account', '/deleted-user', 401, 'unauthorized', /token/],
  ['a defect', '/defect', 500, 'internal_error', /^The server failed to handle the request$/],
])('answers %s with a code and a message', async (_title, request, status, code, message) => {
  const response = await api.server.inject(request);

  expect(response.statusCode).toBe(status);
  expect(response.json()).toEqual({ code, message: expect.stringMatching(message) });
});

it('answers an oversized URL with a code and a message', async () => {
  const response = await fetch(`${api.url}/cities?q=${'a'.repeat(20_000)}`);

  expect(response.status).toBe(431);
  expect(await response.json()).toEqual({ code: 'too_large', message: expect.any(String) });
});

it.each(['application/json', 'application/x-www-form-urlencoded'])(
  'accepts the content type %s on a request that has no body',
  async (contentType) => {
    const headers = { ...(await api.signIn()).headers, 'content-type': contentType };
    const response = await fetch(`${api.url}/auth/sign-out`, { method: 'POST', headers });
    expect(response.status).toBe(204);
  },
);
