import { describe, expect, test } from 'vitest';

import { derivePlanDays } from '../../../../src/engine/plan/derivePlanDays';
import { createPlanForecast } from '../../../../src/engine/plan/planForecast';
import { refreshPlanForecast } from '../../../../src/engine/plan/refreshPlanForecast';
import { IMPORT_TEST_TIME, setUpImportTest } from '../../../../test/helpers/gfs/setUpImportTest';
import { createShortwaveField } from '../../../../test/helpers/gfs/writeGfsRun';

const context = setUpImportTest();
const { loadRun, fetchHour, fetchForecast } = context;

async function fetchCloudFactor(hourOffset) {
  const { uv, clearSkyUv } = await fetchHour(hourOffset);
  return uv / clearSkyUv;
}

describe('cloud', () => {
  test('a lone step covers the hours since the last 6-hour boundary', async () => {
    await loadRun({ stepHours: [12], fields: { shortwave: createShortwaveField(() => 0.5) } });
    const { hours, modelRun } = await fetchForecast();
    const forecastHours = hours.filter((hour) => hour.dataSource === 'forecast');
    expect(forecastHours.map(({ time }) => Number(time.slice(11, 13)))).toEqual([
      6, 7, 8, 9, 10, 11, 12,
    ]);
    expect(await fetchCloudFactor(10)).toBeCloseTo(0.5 ** 0.7, 2);
    expect(modelRun).toEqual({ runTime: '2027-06-15T00:00:00.000Z', isSynthetic: false });
  });

  test('3-hourly running means are de-averaged', async () => {
    const ratios = { 2: 0.9, 3: 0.2, 4: 0.6, 5: 0.3 };
    const shortwave = createShortwaveField((hour) => ratios[Math.floor(hour / 3)] ?? 1);
    await loadRun({ stepHours: [0, 3, 6, 9, 12, 15, 18], fields: { shortwave } });
    expect(await fetchCloudFactor(8)).toBeCloseTo(0.9 ** 0.7, 2);
    expect(await fetchCloudFactor(10)).toBeCloseTo(0.2 ** 0.7, 2);
    expect(await fetchCloudFactor(13)).toBeCloseTo(0.6 ** 0.7, 2);
    expect(await fetchCloudFactor(16)).toBeCloseTo(0.3 ** 0.7, 2);
  });

  test('hourly running means are de-averaged', async () => {
    const shortwave = createShortwaveField((hour) => (hour === 9 || hour === 10 ? 0.2 : 1));
    await loadRun({ stepHours: [7, 8, 9, 10, 11, 12], fields: { shortwave } });
    expect(await fetchCloudFactor(8)).toBeCloseTo(1, 2);
    expect(await fetchCloudFactor(9)).toBeCloseTo((1 + 0.2 ** 0.7) / 2, 2);
    expect(await fetchCloudFactor(10)).toBeCloseTo(0.2 ** 0.7, 2);
  });

  test('uv never exceeds clearSkyUv', async () => {
    await loadRun({ fields: { shortwave: createShortwaveField(() => 1.2) } });
    expect(await fetchCloudFactor(11)).toBe(1);
  });
});

describe('clear-sky UV', () => {
  test.each([
    ['thin ozone', { ozoneDu: 220 }],
    ['snow', { snowDepthM: ({ lat }) => (lat < -20 ? NaN : 0.3) }],
  ])('rises with %s', async (_cause, fields) => {
    await loadRun();
    const baseline = await fetchHour(12);
    await loadRun({ fields });
    expect((await fetchHour(12)).clearSkyUv).toBeGreaterThan(baseline.clearSkyUv * 1.25);
  });

  test.each([
    ['before the first step', 10, { stepHours: [36] }],
    ['after the last step', 36, { stepHours: [12] }],
    ['without shortwave', 10, { stepHours: [12], fields: { shortwave: NaN } }],
  ])('keeps the snow in an estimated hour %s', async (_case, hourOffset, options) => {
    const baseline = await fetchHour(hourOffset);
    await loadRun({ ...options, fields: { ...options.fields, snowDepthM: 0.3 } });
    const hour = await fetchHour(hourOffset);
    expect(hour.dataSource).toBe('estimate');
    expect(hour.clearSkyUv / baseline.clearSkyUv).toBeCloseTo(1.26, 1);
  });

  test.each([
    ['the model terrain on an ice sheet far above the nearest town', 66, -45, 1.14],
    ['the town in a town below the model terrain', 43.7, 7.27, 1],
    ['sea level at sea', 0, 0, 1],
  ])('uses the elevation of %s', async (_case, lat, lon, expectedGain) => {
    await loadRun();
    const baseline = await fetchHour(12, { lat, lon });
    await loadRun({ fields: { orographyM: 3000 } });
    const { clearSkyUv } = await fetchHour(12, { lat, lon });
    expect(clearSkyUv / baseline.clearSkyUv).toBeCloseTo(expectedGain, 1);
  });

  test('reads missing snow depth as no snow', async () => {
    await loadRun();
    const baseline = await fetchHour(12);
    await loadRun({ fields: { snowDepthM: NaN } });
    expect(await fetchHour(12)).toEqual(baseline);
  });
});

describe('temperature', () => {
  test('is the instant at 2 m, linear between steps', async () => {
    await loadRun({ fields: { tempK: ({ stepHour }) => 283.15 + stepHour } });
    expect((await fetchHour(10)).tempC).toBe(20);
  });

  test('is corrected from the model terrain to the elevation of the point', async () => {
    await loadRun({ fields: { tempK: 283.15, orographyM: 1000 } });
    expect((await fetchHour(10)).tempC).toBe(16.5);
  });

  // The field is 20 °C plus a tenth of the latitude, with 30 °C at 0° and 10 °C at 180°.
  test.each([
    [0, -7.5, 25],
    [0, 7.5, 25],
    [0, -1e-7, 30],
    [-7.5, 3.75, 26.75],
    [-45, 180, 5.5],
    [-45, -180, 5.5],
    [30, 176.25, 15.5],
    [30, -176.25, 15.5],
    [90, 90, 29],
    [-90, 90, 11],
  ])('is interpolated at latitude %f, longitude %f', async (lat, lon, expectedTempC) => {
    const tempK = (sample) => 293.15 + sample.lat / 10 + ({ 0: 10, 180: -10 }[sample.lon] ?? 0);
    await loadRun({ stepHours: [12], fields: { tempK } });
    const { tempC } = await fetchHour(12, { lat, lon });
    expect(Math.abs(tempC - expectedTempC)).toBeLessThan(0.11);
  });
});

test('a plan made before a cloudier run is updated after it', async () => {
  const nowMs = Date.parse(IMPORT_TEST_TIME);
  const plan = {
    id: 'plan-1',
    profileId: 'profile-1',
    profile: { fitzpatrick: 3, tanLevel: 2 },
    destination: { label: 'Open sea', lat: 0, lon: 0 },
    startDate: '2027-06-16',
    days: 3,
    targetShade: 5,
    prefersAfternoon: false,
    status: 'active',
    createdAt: IMPORT_TEST_TIME,
  } as const;
  const records = { plan, skinReports: [], restDays: [], sessionLogs: [], nowMs };
  const listStatuses = (planForecast) =>
    derivePlanDays({ ...records, planForecast }).map((day) => day.status);
  await loadRun({ stepHours: [36, 42] });
  const planForecast = createPlanForecast({ plan, forecast: await fetchForecast(), nowMs });

  const shortwave = createShortwaveField(() => 0.05);
  await loadRun({ runName: '2027061506', stepHours: [30, 36], fields: { shortwave } });
  const forecast = await fetchForecast();
  const updatedPlanForecast = refreshPlanForecast({ ...records, planForecast, forecast });

  expect(listStatuses(planForecast)).toEqual(['pending', 'pending', 'pending']);
  expect(listStatuses(updatedPlanForecast)).toEqual(['rest', 'pending', 'pending']);
});
