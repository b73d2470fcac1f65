import { copyFileSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { RUN_NAME, setUpImportTest } from '../../../../test/helpers/gfs/setUpImportTest';
import { forecastTiles } from '../tables';
import { parseRunTime, THREE_HOURLY_STEP_HOURS } from './gfsLayout';
import { importRun } from './importRun';
import { createDirectorySource } from './sources/directorySource';

const context = setUpImportTest();
const { writeRun, loadRun, importDirectory, fetchForecast, listStoredRunTimes } = context;

const NEXT_RUN_NAME = '2027061506';
const COMPLETE_RUN = { stepHours: THREE_HOURLY_STEP_HOURS, spacingDegrees: 45 };
const countTileRows = () => context.testServer.database.$count(forecastTiles);

function editFile(filePath, edit) {
  const bytes = readFileSync(filePath);
  edit(bytes);
  writeFileSync(filePath, bytes);
}

describe('run selection', () => {
  test('the newest complete run is imported, and only once', async () => {
    writeRun({ ...COMPLETE_RUN, runName: '2027061418' });
    writeRun(COMPLETE_RUN);
    const incompleteRunPaths = writeRun({ ...COMPLETE_RUN, runName: NEXT_RUN_NAME });
    rmSync(incompleteRunPaths[50]!);
    expect(await importDirectory(null)).toMatchObject({ isImported: true });
    expect(await importDirectory(null)).toMatchObject({ isImported: false });
    expect(await listStoredRunTimes()).toEqual(['2027-06-15T00:00:00.000Z']);
  });

  test('a source without a complete run is refused with a hint at --run', async () => {
    writeRun();
    await expect(importDirectory(null)).rejects.toThrow(/no complete run.*--run/);
  });

  test('a requested run without steps is refused with its directory', async () => {
    await expect(importDirectory()).rejects.toThrow(/no forecast steps in .*gfs.20270615.00/);
  });
});

describe('replacement', () => {
  test('a newer run drops the older one and its tiles', async () => {
    await loadRun();
    const tileCount = await countTileRows();
    await loadRun({ runName: NEXT_RUN_NAME });
    expect(await listStoredRunTimes()).toEqual(['2027-06-15T06:00:00.000Z']);
    expect(await countTileRows()).toBe(tileCount);
  });

  test('an older run does not displace a newer one', async () => {
    await loadRun({ runName: NEXT_RUN_NAME });
    const expectedForecast = await fetchForecast();
    await loadRun();
    expect(await fetchForecast()).toEqual(expectedForecast);
  });

  test('a repeated import leaves one copy of the run', async () => {
    await loadRun();
    const expectedForecast = await fetchForecast();
    await importDirectory();
    expect(await listStoredRunTimes()).toHaveLength(1);
    expect(await fetchForecast()).toEqual(expectedForecast);
  });

  test('concurrent imports leave one whole copy of the run', async () => {
    await loadRun({ fields: { tempK: ({ stepHour, lat }) => 280 + stepHour + lat / 10 } });
    const [expectedForecast, tileCount] = [await fetchForecast(), await countTileRows()];
    await Promise.all([importDirectory(), importDirectory(), importDirectory()]);
    expect(await countTileRows()).toBe(tileCount);
    expect(await fetchForecast()).toEqual(expectedForecast);
  });

  test('a failure after some tiles are written leaves the previous run', async () => {
    await loadRun();
    const expectedForecast = await fetchForecast();
    writeRun({ runName: NEXT_RUN_NAME });
    const onProgress = (phase, doneCount) => {
      if (phase === 'Storing tiles' && doneCount === 2) throw new Error('interrupted');
    };
    const source = createDirectorySource(context.directory);
    const options = { runTimeMs: parseRunTime(NEXT_RUN_NAME)!, onProgress };
    await expect(importRun(context.testServer.database, source, options)).rejects.toThrow(
      'interrupted',
    );
    expect(await fetchForecast()).toEqual(expectedForecast);
  });
});

describe('a faulty file is named and the previous run keeps serving', () => {
  const varyingOzone = { ozoneDu: ({ lat, lon }) => 300 + lat * Math.sin(lon) };
  const rewriteStep = (options) =>
    writeRun({ runName: NEXT_RUN_NAME, stepHours: [12], ...options })[0]!;
  const findLastMessage = (bytes) => bytes.lastIndexOf('GRIB');

  test.each([
    [
      'truncated in its data',
      (path) => truncateSync(path, readFileSync(path).length - 50),
      /truncated/,
    ],
    ['truncated in a header', (path) => truncateSync(path, 60), /truncated/],
    [
      'truncated between messages',
      (path) => truncateSync(path, findLastMessage(readFileSync(path))),
      /TOZNE.* is missing/,
    ],
    ['empty', (path) => truncateSync(path, 0), /is missing/],
    ['an HTML page', (path) => writeFileSync(path, '<html>Not found</html>'), /not GRIB2/],
    [
      'without an end marker',
      (path) => editFile(path, (bytes) => bytes.fill(0, bytes.length - 4)),
      /no end marker/,
    ],
    [
      'overwritten in its data',
      (path) => editFile(path, (bytes) => bytes.fill(255, bytes.length - 400, bytes.length - 200)),
      /corrupt/,
    ],
    [
      'of an unknown packing',
      (path) =>
        editFile(path, (bytes) =>
          bytes.fill(99, findLastMessage(bytes) + 152, findLastMessage(bytes) + 154),
        ),
      /corrupt/,
    ],
    [
      'of another step',
      (path) => copyFileSync(rewriteStep({ stepHours: [9] }), path),
      /hours 6-9; expected .* hours 6-12/,
    ],
    [
      'of another run',
      (path) => copyFileSync(rewriteStep({ runName: RUN_NAME }), path),
      /is for run 2027061500/,
    ],
    [
      'of another grid',
      (path) => copyFileSync(rewriteStep({ spacingDegrees: 30 }), path),
      /grid .* differs/,
    ],
    ['without shortwave', () => rewriteStep({ fields: { shortwave: null } }), /DSWRF.* is missing/],
    ['out of range', () => rewriteStep({ fields: { tempK: 900 } }), /TMP.* outside/],
  ])('%s', async (_fault, damageFile, expectedReason) => {
    await loadRun();
    const expectedForecast = await fetchForecast();
    const faultyPath = writeRun({ runName: NEXT_RUN_NAME, fields: varyingOzone })[1]!;
    damageFile(faultyPath);

    const error = await importDirectory(NEXT_RUN_NAME).catch((rejection) => rejection);

    expect(error.message).toContain(`${faultyPath}: `);
    expect(error.message).toMatch(expectedReason);
    expect(await fetchForecast()).toEqual(expectedForecast);
  });
});
