import { describe, expect, test } from 'vitest';

import { setUpImportTest } from '../../../test/helpers/gfs/setUpImportTest';
import { createShortwaveField } from '../../../test/helpers/gfs/writeGfsRun';
import { forecastTiles } from './tables';

const context = setUpImportTest();
const sendRequest = (url) => context.testServer.server.inject(url);
const setTime = (time) => context.testServer.clock.setTime(Date.parse(time), 0);

test('without a run every hour is an estimate', async () => {
  const forecast = await context.fetchForecast({ lat: 21.17, lon: -86.85 });
  expect(forecast).toMatchObject({ label: 'Cancún, Mexico', timeZone: 'America/Cancun' });
  expect(forecast.modelRun).toBeUndefined();
  expect(forecast.hours.map((hour) => hour.dataSource)).toEqual(Array(360).fill('estimate'));
});

test.each([
  ['lon=0', 'lat'],
  ['lat=&lon=0', 'lat'],
  ['lat=91&lon=0', 'lat'],
  ['lat=0&lon=east', 'lon'],
  ['lat=0&lon=180.1', 'lon'],
  ['lat=0&lon=360', 'lon'],
  ['lat=40,4&lon=0', 'lat'],
  ['lat=NaN&lon=0', 'lat'],
  ['lat=0x10&lon=0', 'lat'],
  ['lat=1&lat=2&lon=0', 'lat'],
])('?%s is rejected with a message that names %s', async (query, parameterName) => {
  const response = await sendRequest(`/forecast?${query}`);
  expect(response.statusCode).toBe(400);
  expect(response.json().message).toContain(parameterName);
});

test.each(['lat=+1.5&lon=-.5', 'lat=1E-7&lon=-1e-7', 'lat=-90&lon=180'])(
  '?%s is accepted',
  async (query) => {
    expect((await sendRequest(`/forecast?${query}`)).statusCode).toBe(200);
  },
);

describe('run age', () => {
  test.each([
    ['2027-06-17T00:00:00Z', 'forecast'],
    ['2027-06-17T00:01:00Z', 'estimate'],
  ])('at %s the hours of the run of 15 June are of source %s', async (now, dataSource) => {
    await context.loadRun({ stepHours: [60] });
    setTime(now);
    expect((await context.fetchHour(58)).dataSource).toBe(dataSource);
  });

  test('/health reports the age of the run', async () => {
    await context.loadRun();
    expect((await sendRequest('/health')).json().forecastRun).toEqual({
      runTime: '2027-06-15T00:00:00.000Z',
      ageHours: 10,
      isSynthetic: false,
      isStale: false,
    });
  });

  test('/health marks a run older than 48 hours as stale', async () => {
    await context.loadRun();
    setTime('2027-06-18T00:00:00Z');
    expect((await sendRequest('/health')).json().forecastRun.isStale).toBe(true);
  });
});

describe('the estimate replaces', () => {
  test.each([
    ['shortwave of 60 at night', 22, { shortwave: 60 }],
    ['shortwave of 0 at noon', 11, { shortwave: 0 }],
    ['missing shortwave', 11, { shortwave: NaN }],
    ['missing ozone', 11, { ozoneDu: NaN }],
    ['missing temperature', 11, { tempK: NaN }],
    ['missing orography', 11, { orographyM: NaN }],
    ['an implausible ozone value', 11, { ozoneDu: ({ lat, lon }) => (lat || lon ? 300 : 5) }],
  ])('%s', async (_fault, hourOffset, fields) => {
    const expectedHour = await context.fetchHour(hourOffset);
    await context.loadRun({ stepHours: [12, 24], fields });
    expect(await context.fetchHour(hourOffset)).toEqual(expectedHour);
  });

  test('every hour from day 3 on when the run has no values there', async () => {
    const estimate = await context.fetchForecast();
    const shortwave = createShortwaveField((hour) => (hour < 48 ? 0.5 : NaN));
    const stepHours = Array.from({ length: 12 }, (_, index) => (index + 1) * 6);
    await context.loadRun({ stepHours, fields: { shortwave } });
    const { hours } = await context.fetchForecast();
    expect(hours.slice(0, 49).every((hour) => hour.dataSource === 'forecast')).toBe(true);
    expect(hours.slice(49)).toEqual(estimate.hours.slice(49));
  });

  test('a run that cannot be read', async () => {
    const estimate = await context.fetchForecast();
    await context.loadRun();
    await context.testServer.database
      .update(forecastTiles)
      .set({ samples: Buffer.from('damaged') });
    expect(await context.fetchForecast()).toEqual(estimate);
  });
});
