import { afterAll, beforeAll, expect, it } from 'vitest';

import { createTestServer, type TestServer } from '../../../test/helpers/createTestServer';

interface Operation {
  security?: unknown[];
}

let api: TestServer;

beforeAll(async () => {
  api = await createTestServer({ plugins: [] });
});
afterAll(() => api.close());

const getPaths = async () => (await api.server.inject('/openapi.json')).json().paths;

it('describes a route from its schemas', async () => {
  const { requestBody, responses } = (await getPaths())['/auth/code/verify'].post;

  expect(requestBody.content['application/json'].schema.required).toEqual(['email', 'code']);
  expect(responses[200].content['application/json'].schema.required).toEqual(['token', 'user']);
  expect(responses.default.content['application/json'].schema.required).toEqual([
    'code',
    'message',
  ]);
});

it('marks as secured exactly the routes that answer 401 without a token', async () => {
  const paths: Record<string, Record<string, Operation>> = await getPaths();

  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { security }] of Object.entries(operations)) {
      const response = await fetch(`${api.url}${path}`, { method: method.toUpperCase() });
      expect(response.status === 401, `${method} ${path}`).toBe(security === undefined);
    }
  }
});
