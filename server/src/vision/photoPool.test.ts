import { expect, it, onTestFinished } from 'vitest';

import { readTestPhoto } from '../../../test/helpers/testPhotos';
import { createPhotoPool } from './photoPool';

const portrait = readTestPhoto('portrait');

function createPool(options) {
  const pool = createPhotoPool({ threadCount: 1, onThreadError: expect.unreachable, ...options });
  onTestFinished(pool.closePool);
  return pool;
}

it('refuses a photo while maxPendingCount photos are pending, and recovers', async () => {
  const pool = createPool({ maxPendingCount: 1 });
  const firstResult = pool.measurePhoto(portrait);
  await expect(pool.measurePhoto(portrait)).rejects.toMatchObject({ statusCode: 429 });
  await firstResult;
  expect(await pool.measurePhoto(portrait)).toHaveProperty('measurement');
});

it('rejects with 503 after timeoutMs', async () => {
  const pool = createPool({ timeoutMs: 1 });
  await expect(pool.measurePhoto(portrait)).rejects.toMatchObject({
    statusCode: 503,
    code: 'analysis_timeout',
  });
});
