import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';

import { parseRunTime } from '../../../server/src/forecast/import/gfsLayout';
import { importRun } from '../../../server/src/forecast/import/importRun';
import { createDirectorySource } from '../../../server/src/forecast/import/sources/directorySource';
import { forecastRuns } from '../../../server/src/forecast/tables';
import type { Forecast } from '../../../src/schemas/forecast';
import { createTestServer, type TestServer } from '../createTestServer';
import { type GfsRunOptions, writeGfsRun } from './writeGfsRun';

export const RUN_NAME = '2027061500';
export const IMPORT_TEST_TIME = '2027-06-15T10:00:00.000Z';

/** On the equator at 0°, at sea level: local time is UTC and the sun is up from 06 to 18. */
const DEFAULT_POINT = { lat: 0, lon: 0 };

/** Gives each test of a file an empty store, an empty source directory and a reset clock. */
export function setUpImportTest() {
  const context = {
    testServer: undefined as unknown as TestServer,
    directory: '',

    writeRun: (options: Partial<GfsRunOptions> = {}) =>
      writeGfsRun(context.directory, { runName: RUN_NAME, stepHours: [9, 12], ...options }),

    /** Imports the named run, or with null the newest complete one. */
    importDirectory: (runName: string | null = RUN_NAME) =>
      importRun(context.testServer.database, createDirectorySource(context.directory), {
        runTimeMs: runName === null ? undefined : parseRunTime(runName)!,
      }),

    async loadRun(options: Partial<GfsRunOptions> = {}) {
      context.writeRun(options);
      await context.importDirectory(options.runName);
    },

    async fetchForecast({ lat, lon } = DEFAULT_POINT) {
      const response = await context.testServer.server.inject(`/forecast?lat=${lat}&lon=${lon}`);
      return response.json<Forecast>();
    },

    /** The hour that is `hourOffset` hours after the time of `RUN_NAME`. */
    async fetchHour(hourOffset: number, point = DEFAULT_POINT) {
      const time = new Date(parseRunTime(RUN_NAME)! + hourOffset * 3_600_000).toISOString();
      return (await context.fetchForecast(point)).hours.find((hour) => hour.time === time)!;
    },

    async listStoredRunTimes() {
      const runs = await context.testServer.database.select().from(forecastRuns);
      return runs.map(({ runTime }) => runTime.toISOString()).sort();
    },
  };

  beforeAll(async () => {
    context.testServer = await createTestServer();
  });
  beforeEach(async () => {
    context.directory = mkdtempSync(path.join(tmpdir(), 'sunpace-gfs-'));
    context.testServer.clock.setTime(Date.parse(IMPORT_TEST_TIME), 0);
    await context.testServer.database.delete(forecastRuns);
  });
  afterEach(() => rmSync(context.directory, { recursive: true }));
  afterAll(() => context.testServer.close());
  return context;
}
