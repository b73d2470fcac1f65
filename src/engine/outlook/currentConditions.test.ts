import { describe, expect, test } from 'vitest';

import {
  buildForecast,
  createBellUv,
  createConstantUv,
  createHourlyUv,
  DEFAULT_START_DATE,
  type ForecastOptions,
  parseLocalTime,
} from '../../../test/helpers/buildForecast';
import { addDaysToDate, HOUR_MS, toInstant } from '../time';
import { createUvCurve } from '../uvCurve';
import { getCurrentConditions } from './currentConditions';

function getConditionsAt(time: string, options: ForecastOptions, ageMs = 0) {
  const nowMs = parseLocalTime(DEFAULT_START_DATE, time);
  const forecast = buildForecast({ fetchedAt: toInstant(nowMs - ageMs), ...options });
  return getCurrentConditions(forecast, createUvCurve(forecast.hours), nowMs)!;
}

describe('verdict', () => {
  test.each([
    [2.4, 'low', 'yes', 'tooWeak'],
    [2.5, 'moderate', 'yes', 'moderate'],
    [7.4, 'high', 'yes', 'high'],
    [7.5, 'veryHigh', 'caution', 'veryHigh'],
    [10.4, 'veryHigh', 'caution', 'veryHigh'],
    [10.5, 'extreme', 'no', 'extreme'],
    [15.3, 'extreme', 'no', 'extreme'],
  ])('UV %d is in the %s band with the answer %s', (uv, band, answer, reason) => {
    expect(getConditionsAt('12:00', { uv: createConstantUv(uv) })).toMatchObject({
      band,
      verdict: { answer, reason },
    });
  });

  test('is no at midnight, where UV is 0 whatever the daily peak', () => {
    expect(getConditionsAt('00:00', { uv: createBellUv(4) })).toMatchObject({
      uv: 0,
      verdict: { answer: 'no', reason: 'night' },
    });
  });

  test('is yes in polar day', () => {
    const sunTimes = [
      { date: DEFAULT_START_DATE, sunrise: null, sunset: null, polarState: 'day' as const },
    ];
    expect(getConditionsAt('23:00', { sunTimes }).verdict?.answer).toBe('yes');
  });

  test('is no in polar night', () => {
    const sunTimes = [
      { date: DEFAULT_START_DATE, sunrise: null, sunset: null, polarState: 'night' as const },
    ];
    expect(getConditionsAt('12:00', { sunTimes, uv: () => 0 }).verdict?.answer).toBe('no');
  });

  test('remains until the forecast is 3 hours old', () => {
    expect(getConditionsAt('12:00', {}, 3 * HOUR_MS - 1).verdict).not.toBeNull();
  });

  test('is absent once the forecast is 3 hours old', () => {
    expect(getConditionsAt('12:00', {}, 3 * HOUR_MS).verdict).toBeNull();
  });
});

describe('next time at UV 3 to 6', () => {
  test('is the first 5-minute mark that rounds to 6 after a very high noon', () => {
    const conditions = getConditionsAt('12:00', { uv: createHourlyUv({ 12: 9, 13: 7, 14: 5 }) });
    expect(conditions.nextModerateTimeMs).toBe(parseLocalTime(DEFAULT_START_DATE, '13:20'));
  });

  test('is on the next date after sunset', () => {
    const conditions = getConditionsAt('20:00', { uv: createHourlyUv({ 9: 2, 10: 4 }) });
    expect(conditions.nextModerateTimeMs).toBe(
      parseLocalTime(addDaysToDate(DEFAULT_START_DATE, 1), '09:15'),
    );
  });

  test('is null when UV stays below 3', () => {
    expect(getConditionsAt('20:00', { uv: createBellUv(1) }).nextModerateTimeMs).toBeNull();
  });
});

test('UV is linear between two hours', () => {
  expect(getConditionsAt('09:20', { uv: createHourlyUv({ 9: 3, 10: 6 }) }).uv).toBeCloseTo(4);
});

test('a forecast that does not reach the current time gives no conditions', () => {
  expect(getConditionsAt('12:00', { startDate: '2027-05-01' })).toBeNull();
});
