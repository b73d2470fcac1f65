import { once } from 'node:events';
import { request } from 'node:http';

import { expect, it, onTestFinished } from 'vitest';

import { ApiError } from './ApiError';
import { createHttpServer } from './createHttpServer';

/** More than the socket buffers hold. */
const BODY_BYTE_COUNT = 32 * 1024 * 1024;

/** Sends one byte of a large body to a route that answers 402 after `readRequest`. */
async function startRefusedUpload(readRequest = undefined) {
  const server = createHttpServer({ log: { level: 'silent' } });
  async function onRequest({ raw }) {
    await readRequest?.(raw);
    throw new ApiError(402, 'entitlement_required', 'This route needs an active subscription');
  }
  server.post('/', { onRequest }, () => 'accepted');
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  const upload = request(url, { method: 'POST', headers: { 'content-length': BODY_BYTE_COUNT } });
  // The server may reset the connection when it closes.
  upload.on('error', () => undefined).write('a');
  onTestFinished(() => {
    upload.destroy();
    return server.close();
  });
  const [response] = await once(upload, 'response');
  return { server, upload, response };
}

it('closes without waiting for the body of a request that it has answered', async () => {
  const { server, upload } = await startRefusedUpload();

  await server.close();

  await expect.poll(() => upload.socket.destroyed).toBe(true);
});

it.each([
  ['never read', undefined],
  ['read in part', (raw) => once(raw, 'data').then(() => raw.pause())],
])('lets the client finish sending a refused body that was %s', async (_, readRequest) => {
  const { upload, response } = await startRefusedUpload(readRequest);

  await once(upload.end(Buffer.alloc(BODY_BYTE_COUNT - 1)), 'finish');

  expect(response.statusCode).toBe(402);
});
