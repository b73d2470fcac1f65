import { afterAll, expect, test } from 'vitest';

import { createTestServer } from '../../../test/helpers/createTestServer';

const { server, close } = await createTestServer();
afterAll(close);

test('GET /cities answers without a token', async () => {
  const response = await server.inject({ url: '/cities', query: { q: 'CANCÚN ' } });
  expect(response.json()[0]).toEqual({ label: 'Cancún, Mexico', lat: 21.17, lon: -86.85 });
});

test.each([
  ['a missing', '/cities'],
  ['an oversized', `/cities?q=${'a'.repeat(201)}`],
])('GET /cities rejects %s q', async (_kind, url) => {
  const response = await server.inject(url);
  expect(response.statusCode).toBe(400);
  expect(response.json().message).toMatch(/\bq\b/);
});
