import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import {
  IMPORT_TEST_TIME,
  RUN_NAME,
  setUpImportTest,
} from '../../../../../test/helpers/gfs/setUpImportTest';
import { startFileServer } from '../../../../../test/helpers/gfs/startFileServer';
import { findNewestCompleteRun } from '../findRun';
import { getStepPath, listPublishedStepHours, parseRunTime } from '../gfsLayout';
import { importRun } from '../importRun';
import { createHttpSource } from './httpSource';

const context = setUpImportTest();
const runTimeMs = parseRunTime(RUN_NAME)!;
const STEP_URL_PATH = '/gfs.20270615/00/atmos/gfs.t00z.pgrb2.15p00.f012';

async function startSource(intercept?) {
  const fileServer = await startFileServer(context.directory, intercept);
  onTestFinished(fileServer.close);
  const options = { nowMs: Date.parse(IMPORT_TEST_TIME), retryDelayMs: 1 };
  const source = createHttpSource(`${fileServer.url}/`, options);
  const importHttp = () =>
    importRun(context.testServer.database, source, { runTimeMs, resolution: '15p00' });
  return { ...fileServer, source, importHttp };
}

test('an import over HTTP stores the same forecast as one from a directory', async () => {
  await context.loadRun({ stepHours: [0, 3, 6, 9, 12] });
  const expectedForecast = await context.fetchForecast();
  await (await startSource()).importHttp();
  expect(await context.fetchForecast()).toEqual(expectedForecast);
});

test('only the four needed messages of a step are downloaded, by byte range', async () => {
  context.writeRun();
  const { requests, importHttp } = await startSource();
  await importHttp();
  const ranges = requests.filter(({ url }) => url === STEP_URL_PATH).map(({ range }) => range);
  expect(ranges).toEqual(Array(4).fill(expect.stringMatching(/^bytes=[1-9]\d*-\d*$/)));
});

test('the newest complete run is found by probing, with its hourly steps at 0.25°', async () => {
  const run = { runTimeMs, resolution: '0p25' };
  const newerRun = { runTimeMs: parseRunTime('2027061506')!, resolution: '0p25' };
  const stepHours = listPublishedStepHours('0p25');
  const indexUrls = [
    ...stepHours.map((stepHour) => `/${getStepPath(run, stepHour)}.idx`),
    ...stepHours.slice(0, -1).map((stepHour) => `/${getStepPath(newerRun, stepHour)}.idx`),
  ];
  const { source } = await startSource((request, reply) =>
    reply.code(indexUrls.includes(request.url) ? 200 : 403).send(),
  );
  const foundRun = await findNewestCompleteRun(source);
  expect(foundRun).toMatchObject(run);
  expect(foundRun.stepHours).toHaveLength(209);
});

test.each([
  ['a 503 response', (reply) => reply.code(503).send()],
  [
    'a connection lost in the body',
    (reply) => {
      reply.hijack().raw.writeHead(206, { 'content-length': 1000 });
      reply.raw.write('GRIB', () => reply.raw.destroy());
      return reply;
    },
  ],
])('%s is retried', async (_fault, sendFault) => {
  context.writeRun();
  let faultCount = 0;
  const { importHttp } = await startSource((request, reply) =>
    request.url === STEP_URL_PATH && faultCount++ < 3 ? sendFault(reply) : undefined,
  );
  await importHttp();
  expect((await context.fetchHour(11)).dataSource).toBe('forecast');
});

test('retries end after five attempts, with the URL in the error', async () => {
  context.writeRun();
  const indexUrlPath = `${STEP_URL_PATH}.idx`;
  const { url, requests, importHttp } = await startSource((request, reply) =>
    request.url === indexUrlPath ? reply.code(500).send() : undefined,
  );
  await expect(importHttp()).rejects.toThrow(`${url}${indexUrlPath}: HTTP 500`);
  expect(requests.filter((request) => request.url === indexUrlPath)).toHaveLength(5);
});

test('a server that ignores byte ranges is refused', async () => {
  context.writeRun();
  const { importHttp } = await startSource((request, reply) =>
    request.url === STEP_URL_PATH ? reply.send('the whole file') : undefined,
  );
  await expect(importHttp()).rejects.toThrow(/f012: HTTP 200 instead of 206/);
});

test.each([
  ['a truncated file', (path) => truncateSync(path, readFileSync(path).length - 10), /truncated/],
  ['a file shorter than its index', (path) => truncateSync(path, 100), /HTTP 416/],
  ['an index without its file', (path) => rmSync(path), /does not have/],
  [
    'a malformed index',
    (path) => writeFileSync(`${path}.idx`, '<html>'),
    /\.idx file is malformed/,
  ],
  [
    'an index with wrong offsets',
    (path) => writeFileSync(`${path}.idx`, '1:5:d=1:SNOD:surface:anl:'),
    /not GRIB2/,
  ],
])('%s is named and the previous run keeps serving', async (_fault, damageFile, expectedReason) => {
  await context.loadRun();
  const expectedForecast = await context.fetchForecast();
  damageFile(context.writeRun({ fields: { ozoneDu: 250 } })[1]);
  const { url, importHttp } = await startSource();

  const error = await importHttp().catch((rejection) => rejection);

  expect(error.message).toContain(`${url}${STEP_URL_PATH}: `);
  expect(error.message).toMatch(expectedReason);
  expect(await context.fetchForecast()).toEqual(expectedForecast);
});
