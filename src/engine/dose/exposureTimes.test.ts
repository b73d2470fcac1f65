import { describe, expect, it } from 'vitest';

import {
  buildForecast,
  createConstantUv,
  createHourlyUv,
  DEFAULT_START_DATE,
  type ForecastOptions,
  parseLocalTime,
} from '../../../test/helpers/buildForecast';
import { createUvCurve } from '../uvCurve';
import { integrateDose } from './doseIntegral';
import { createExposureLog } from './exposureLog';
import { calculateTimeToBurn, calculateVitaminDTime } from './exposureTimes';

const getTime = (time: string) => parseLocalTime(DEFAULT_START_DATE, time);
const buildCurve = (options: ForecastOptions) => createUvCurve(buildForecast(options).hours);
const buildInput = (options: ForecastOptions, time = '09:00') => ({
  curve: buildCurve(options),
  fitzpatrick: 2 as const,
  nowMs: getTime(time),
  sunsetMs: getTime('18:00'),
});

describe('integrateDose', () => {
  it('follows the curve across forecast hours', () => {
    const curve = buildCurve({ uv: createHourlyUv({ 9: 2, 10: 6, 11: 2 }) });
    expect(integrateDose(curve, getTime('09:30'), getTime('10:30'))).toBeCloseTo(1.5 * 5 * 60);
  });

  it('uses the clear-sky UV under cloud', () => {
    const curve = buildCurve({ uv: createConstantUv(1), clearSkyUv: createConstantUv(6) });
    expect(integrateDose(curve, getTime('10:00'), getTime('10:10'))).toBeCloseTo(90);
  });
});

describe('calculateTimeToBurn', () => {
  it('is 20 minutes for type II at a constant UV 8', () => {
    expect(calculateTimeToBurn(buildInput({ uv: createConstantUv(8) }))).toBe(20);
  });

  it('is 41 minutes for type II as UV rises from 3 to 6 in an hour', () => {
    expect(calculateTimeToBurn(buildInput({ uv: createHourlyUv({ 9: 3, 10: 6 }) }))).toBe(41);
  });

  it('is null when sunset comes first', () => {
    expect(calculateTimeToBurn(buildInput({ uv: createConstantUv(8) }, '17:45'))).toBeNull();
  });

  it('is null after sunset', () => {
    expect(calculateTimeToBurn({ ...buildInput({}, '19:00'), sunsetMs: null })).toBeNull();
  });
});

describe('calculateVitaminDTime', () => {
  it('is 11 minutes for type II at UV 6', () => {
    expect(calculateVitaminDTime(buildInput({ uv: createConstantUv(6) }))).toBe(11);
  });
});

describe('createExposureLog', () => {
  const input = { id: 'log', curve: buildCurve({ uv: createConstantUv(6) }), durationMinutes: 15 };

  it('counts the time unprotected', () => {
    const log = createExposureLog({ ...input, startMs: getTime('10:00') });
    expect(log).toMatchObject({ date: DEFAULT_START_DATE, countedDose: 135 });
  });

  it('is null for a time without UV data', () => {
    expect(createExposureLog({ ...input, startMs: getTime('00:00') - 1 })).toBeNull();
  });
});
