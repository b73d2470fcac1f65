import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { createSignInClient } from '../../../test/helpers/createSignInClient';
import { createTestServer, type TestServer } from '../../../test/helpers/createTestServer';
import { createPhotoForm, readTestPhoto } from '../../../test/helpers/testPhotos';

const EMAIL = 'ana@example.com';
let api: TestServer;
let logText = '';

async function leakingRoutes(server: FastifyInstance) {
  server.get('/query-error', async () => server.database.execute(sql`select ${EMAIL}::integer`));
  server.get('/bare-error', async (request) => {
    const error = new Error(`rejected\n    at ${EMAIL}`);
    request.log.error(error);
    request.log.error({ err: error });
    request.log.error({ err: error }, error.message);
    return {};
  });
  server.get('/second-reply', (_request, reply) => {
    reply.send({});
    reply.send({});
  });
}

beforeAll(async () => {
  const stream = { write: (line: string) => (logText += line) };
  api = await createTestServer({ plugins: [leakingRoutes], log: { level: 'info', stream } });
});
afterAll(() => api.close());
beforeEach(() => {
  logText = '';
});

it.each(['/forecast', '/unknown', '/second-reply'])('logs %s without coordinates', async (path) => {
  await api.server.inject(`${path}?lat=-37.81&lon=144.96`);

  expect(logText).toContain('request completed');
  expect(logText).not.toMatch(/lat=|-37\.81|144\.96\b/);
});

it('logs a sign-in without the address, IP address, code or token', async () => {
  const client = createSignInClient(api, '198.51.100.7');
  const code = await client.receiveCode(EMAIL);
  const { token } = (await client.verifyCode(EMAIL, code)).json();
  await api.server.inject({ url: '/account', headers: { authorization: `Bearer ${token}` } });

  expect(logText).toContain('/auth/code/verify');
  expect(logText).not.toMatch(new RegExp(`${EMAIL}|198.51.100.7|(?<![\\d.])${code}\\b|${token}`));
});

it.each([
  ['an analysed photo', readTestPhoto('portrait'), 200],
  ['an unreadable photo', Buffer.from('private pixels'.repeat(1000)), 400],
])('logs %s without its content', async (_title, photo, expectedStatus) => {
  const { headers } = await api.signIn();
  const payload = createPhotoForm({ photo });

  await api.server.inject({ method: 'POST', url: '/skin/analyze', headers, payload });

  expect(logText).toContain(`"statusCode":${expectedStatus}`);
  // Any encoding of either photo is longer than this.
  expect(logText.length).toBeLessThan(5000);
  expect(logText).not.toMatch(/private pixels|JFIF|photo\.jpg/);
});

it('logs a failed query with its SQLSTATE and without its parameters', async () => {
  await api.server.inject('/query-error');

  expect(logText).toContain('22P02');
  expect(logText).not.toContain(EMAIL);
});

it('logs an error with its stack frames and without its message', async () => {
  await api.server.inject('/bare-error');

  expect(logText).toContain('logging.test.ts');
  expect(logText).not.toContain(EMAIL);
});
