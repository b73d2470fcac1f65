import { expect, test } from 'vitest';

import { setUpImportTest } from '../../test/helpers/gfs/setUpImportTest';

const context = setUpImportTest();
const CANCUN = { lat: 21.17, lon: -86.85 };

const sendRequest = (method, payload?) =>
  context.testServer.server.inject({ method, url: '/dev/forecast-run', payload });

async function fetchNoonCloudFactors() {
  const { hours } = await context.fetchForecast(CANCUN);
  return [0, 1, 2, 3, 4].map((dayOffset) => {
    const { uv, clearSkyUv } = hours[dayOffset * 24 + 12]!;
    return Math.round((uv / clearSkyUv) * 10) / 10;
  });
}

test('the run is labelled synthetic and covers every hour from now on', async () => {
  await sendRequest('PUT');
  const { modelRun, hours, fetchedAt } = await context.fetchForecast(CANCUN);
  expect(modelRun).toEqual({ runTime: '2027-06-15T09:00:00.000Z', isSynthetic: true });
  expect(hours.filter((hour) => hour.time >= fetchedAt && hour.dataSource !== 'forecast')).toEqual(
    [],
  );
});

test('the default run has clear, cloudy and overcast days', async () => {
  await sendRequest('PUT');
  expect(await fetchNoonCloudFactors()).toEqual([1, 0.6, 1, 0.2, 1]);
});

test('the body chooses the overcast days', async () => {
  await sendRequest('PUT', { overcastDayOffsets: [0, 2] });
  expect(await fetchNoonCloudFactors()).toEqual([0.2, 1, 0.2, 1, 1]);
});

test('DELETE removes the synthetic run and leaves an imported one', async () => {
  await context.loadRun();
  await sendRequest('PUT');
  expect((await sendRequest('DELETE')).statusCode).toBe(204);
  expect((await context.fetchForecast()).modelRun?.isSynthetic).toBe(false);
});
