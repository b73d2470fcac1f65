import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { createTestServer } from '../../../test/helpers/createTestServer';
import { dumpDatabase } from '../../../test/helpers/dumpDatabase';
import { createPhotoForm, readTestPhoto } from '../../../test/helpers/testPhotos';

const portrait = readTestPhoto('portrait');
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'photo-privacy-'));
let testServer;
let rowsBefore;
let logText = '';

beforeAll(async () => {
  const stream = { write: (line) => (logText += line) };
  testServer = await createTestServer({ log: { level: 'trace', stream } });
  const { headers } = await testServer.signIn();
  const uploadPhoto = (photo) => {
    const body = createPhotoForm({ photo });
    return fetch(`${testServer.url}/skin/analyze`, { method: 'POST', headers, body });
  };
  // The first request starts the threads, whose TypeScript loader writes a cache file.
  await uploadPhoto(readTestPhoto('no-face'));

  vi.stubEnv('TMPDIR', temporaryDirectory);
  rowsBefore = await dumpDatabase(testServer.database);
  logText = '';
  expect((await uploadPhoto(portrait)).status).toBe(200);
  expect((await uploadPhoto(portrait.subarray(0, 30_000))).status).toBe(400);
});

afterAll(async () => {
  await testServer.close();
  vi.unstubAllEnvs();
  rmSync(temporaryDirectory, { recursive: true });
});

it('writes nothing to the database', async () => {
  expect(await dumpDatabase(testServer.database)).toEqual(rowsBefore);
});

it('writes no temporary file', () => {
  expect(readdirSync(temporaryDirectory)).toEqual([]);
});

it('logs the requests without the photo or its result', () => {
  expect(logText).toContain('/skin/analyze');
  expect(logText.length).toBeLessThan(5000);
  expect(logText).not.toMatch(/Buffer|fitzpatrick/);
});
