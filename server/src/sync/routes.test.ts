import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createTestServer, type TestServer } from '../../../test/helpers/createTestServer';
import { buildSessionLog, buildStoredRecord } from '../../../test/sync/buildRecords';
import { MAX_ACCOUNT_RECORD_COUNT, MAX_PAGE_BYTES } from './limits';
import { syncAccounts } from './tables';

let testServer: TestServer;
beforeAll(async () => {
  testServer = await createTestServer();
});
afterAll(() => testServer.close());

const buildRecord = (overrides = {}) => buildStoredRecord('sessionLog', buildSessionLog(overrides));
const buildUnknownRecord = (fields) => ({ ...buildRecord(), type: 'note', fields });

async function createClient() {
  const { headers, userId } = await testServer.signIn({ entitlement: 'none' });
  const { server } = testServer;
  return {
    userId,
    pushRecords: (records) =>
      server.inject({ method: 'PUT', url: '/sync', headers, body: { records } }),
    pullPage: async (cursor = 0) =>
      (await server.inject({ url: `/sync?cursor=${cursor}`, headers })).json(),
  };
}

test.each(['GET', 'PUT'] as const)('%s /sync needs a token', async (method) => {
  expect((await testServer.server.inject({ method, url: '/sync' })).statusCode).toBe(401);
});

test("a known id neither reads, overwrites nor deletes another user's record", async () => {
  const [owner, otherUser] = [await createClient(), await createClient()];
  const record = buildRecord();
  const edit = { ...buildRecord({ id: record.id, frontSec: 1 }), revisions: { frontSec: 9 } };
  await owner.pushRecords([record]);

  expect((await otherUser.pullPage()).records).toEqual([]);
  await otherUser.pushRecords([edit]);
  expect((await otherUser.pullPage()).records).toEqual([edit]);
  await otherUser.pushRecords([{ ...record, fields: null }]);

  expect((await owner.pullPage()).records).toEqual([record]);
});

test('a repeated upload adds no change', async () => {
  const client = await createClient();
  const records = [buildRecord()];
  await client.pushRecords(records);
  const { cursor } = await client.pullPage();

  await client.pushRecords(records);

  expect(await client.pullPage(cursor)).toEqual({ records: [], cursor, hasMore: false });
});

test('a deletion holds against the creation that arrives after it', async () => {
  const client = await createClient();
  const record = buildRecord();

  await client.pushRecords([{ ...record, fields: null }]);
  await client.pushRecords([record]);

  expect((await client.pullPage()).records).toEqual([{ ...record, fields: null }]);
});

test('two copies of a record in one upload are merged', async () => {
  const client = await createClient();
  const record = buildRecord();
  const edit = { ...buildRecord({ id: record.id, frontSec: 1 }), revisions: { frontSec: 1 } };

  await client.pushRecords([edit, record]);

  expect((await client.pullPage()).records).toEqual([edit]);
});

test.each([
  ['a non-object', 7, 'invalid_record'],
  ['an invalid id', { ...buildRecord(), id: 'a b' }, 'invalid_record'],
  ['an invalid field', { ...buildRecord(), fields: { frontSec: -1 } }, 'invalid_record'],
  [
    'deep nesting',
    buildUnknownRecord({ list: JSON.parse('['.repeat(50) + ']'.repeat(50)) }),
    'invalid_record',
  ],
  ['an oversized record', buildUnknownRecord({ text: 'é'.repeat(9000) }), 'record_too_large'],
])('%s is rejected and the rest is stored', async (_name, badRecord, code) => {
  const client = await createClient();
  const goodRecords = [buildRecord(), buildRecord()];

  const response = await client.pushRecords([goodRecords[0], badRecord, goodRecords[1]]);

  expect(response.json().rejections).toMatchObject([{ index: 1, code }]);
  expect((await client.pullPage()).records).toEqual(goodRecords);
});

test('an unknown type, a later format version and any text are kept intact', async () => {
  const client = await createClient();
  const records = [
    buildUnknownRecord({ text: "\u0000 \ud800 '); --" }),
    { ...buildRecord(), formatVersion: 99, fields: { sides: [840, 840] } },
  ];

  await client.pushRecords(records);

  expect((await client.pullPage()).records).toEqual(records);
});

test('an upload of more than 100 records answers 400', async () => {
  const client = await createClient();
  const response = await client.pushRecords(Array.from({ length: 101 }, () => buildRecord()));
  expect(response.statusCode).toBe(400);
});

test('an upload over 1 MiB answers 413', async () => {
  const client = await createClient();
  expect((await client.pushRecords(['x'.repeat(1024 * 1024)])).statusCode).toBe(413);
});

test('a full account refuses new records and accepts deletions', async () => {
  const client = await createClient();
  const record = buildRecord();
  await client.pushRecords([record]);
  await testServer.database
    .update(syncAccounts)
    .set({ recordCount: MAX_ACCOUNT_RECORD_COUNT })
    .where(eq(syncAccounts.userId, client.userId));

  const response = await client.pushRecords([buildRecord(), { ...record, fields: null }]);

  expect(response.json().rejections).toMatchObject([{ index: 0, code: 'account_full' }]);
  expect((await client.pullPage()).records).toEqual([{ ...record, fields: null }]);
});

test('large records are paged by size', async () => {
  const client = await createClient();
  const records = Array.from({ length: 30 }, () =>
    buildUnknownRecord({ text: 'x'.repeat(15_000) }),
  );
  await client.pushRecords(records);

  const firstPage = await client.pullPage();
  const secondPage = await client.pullPage(firstPage.cursor);

  expect(JSON.stringify(firstPage.records).length).toBeLessThan(MAX_PAGE_BYTES);
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect([...firstPage.records, ...secondPage.records]).toEqual(records);
});

test('a cursor that advances during concurrent uploads skips none of them', async () => {
  const client = await createClient();
  const batches = Array.from({ length: 40 }, (_, index) =>
    Array.from({ length: index % 2 === 0 ? 60 : 1 }, () => buildRecord()),
  );
  const pulledIds = [];
  let page = { records: [], cursor: 0, hasMore: false };
  let isUploading = true;

  const uploads = Promise.all(
    [0, 10, 20, 30].map(async (startIndex) => {
      for (const batch of batches.slice(startIndex, startIndex + 10))
        await client.pushRecords(batch);
    }),
  ).finally(() => (isUploading = false));
  for (let isLastPull = false; !isLastPull || page.hasMore;) {
    isLastPull = !isUploading;
    page = await client.pullPage(page.cursor);
    pulledIds.push(...page.records.map(({ id }) => id));
  }
  await uploads;

  expect(pulledIds.sort()).toEqual(batches.flatMap((batch) => batch.map(({ id }) => id)).sort());
});
