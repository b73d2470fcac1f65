import { afterEach, beforeEach, expect, it } from 'vitest';

import { createTestServer, type TestServer } from '../../../test/helpers/createTestServer';
import { forecastRuns } from '../forecast/tables';

let api: TestServer;

beforeEach(async () => {
  api = await createTestServer();
});
afterEach(() => api.close());

it('is healthy without a forecast run', async () => {
  expect((await api.server.inject('/health')).json()).toEqual({ status: 'ok', forecastRun: null });
});

it("reports the forecast run's age", async () => {
  const runTime = new Date('2027-06-15T00:00:00Z');
  const grid = { stepHours: [0], columnCount: 1, rowCount: 1, westLon: 0 };
  await api.database.insert(forecastRuns).values({ runTime, isSynthetic: false, ...grid });

  const { forecastRun } = (await api.server.inject('/health')).json();

  expect(forecastRun).toMatchObject({ ageHours: 10, isStale: false });
});

it('answers HEAD', async () => {
  const response = await fetch(`${api.url}/health`, { method: 'HEAD' });
  expect(response.status).toBe(200);
});
