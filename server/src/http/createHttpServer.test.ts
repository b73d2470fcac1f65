import { expect, it } from 'vitest';
import { z } from 'zod';

import { createHttpServer } from './createHttpServer';

const createServer = () => createHttpServer({ log: { level: 'silent' } });

it.each(['br', 'gzip'])('compresses a large response with %s', async (encoding) => {
  const server = await createServer();
  server.get('/large', async () => ({ text: 'a'.repeat(5000) }));

  const response = await server.inject({ url: '/large', headers: { 'accept-encoding': encoding } });

  expect(response.headers['content-encoding']).toBe(encoding);
});

it.each([
  ['strips an undeclared field', { uv: 7, secret: 'x' }, { uv: 7 }],
  ['withholds the invalid body', { uv: NaN }, expect.objectContaining({ code: 'internal_error' })],
])('%s of a response', async (_title, body, expectedBody) => {
  const server = createServer();
  server.get('/', { schema: { response: { 200: z.object({ uv: z.number() }) } } }, () => body);
  expect((await server.inject('/')).json()).toEqual(expectedBody);
});

it('sets security headers', async () => {
  const response = await createServer().inject('/openapi.json');
  expect(response.headers['x-content-type-options']).toBe('nosniff');
});

it('finishes a request in flight on close, then ends its connection', async () => {
  const server = createServer();
  let closed;
  server.get('/close', async () => {
    closed = server.close();
    await expect.poll(() => server.server.listening).toBe(false);
    return 'finished';
  });

  const response = await fetch(`${await server.listen({ host: '127.0.0.1', port: 0 })}/close`);

  expect(await response.text()).toBe('finished');
  expect(response.headers.get('connection')).toBe('close');
  await closed;
});
