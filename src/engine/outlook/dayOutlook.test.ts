import { describe, expect, test } from 'vitest';

import {
  buildForecast,
  createBellUv,
  createHourlyUv,
  type ForecastOptions,
} from '../../../test/helpers/buildForecast';
import { getLocalTime } from '../time';
import { createUvCurve } from '../uvCurve';
import { findPeakWindows, getDayOutlook, getGoldenHours, type TimeRange } from './dayOutlook';

function getFirstOutlook(options: ForecastOptions) {
  const forecast = buildForecast(options);
  return getDayOutlook(createUvCurve(forecast.hours), forecast.sunTimes[0]!)!;
}

function formatRanges(ranges: TimeRange[]) {
  return ranges.map(
    ({ startMs, endMs }) => `${getLocalTime(startMs, 0)}-${getLocalTime(endMs, 0)}`,
  );
}

describe('findPeakWindows', () => {
  test('returns every run at UV 6 or more', () => {
    const { curve } = getFirstOutlook({
      uv: createHourlyUv({ 10: 5, 11: 6, 12: 5, 13: 5, 14: 8, 15: 5 }),
    });
    expect(formatRanges(findPeakWindows(curve))).toEqual(['10:30-11:35', '13:10-14:55']);
  });

  test('returns none when UV rounds to 5 at most', () => {
    expect(findPeakWindows(getFirstOutlook({ uv: createBellUv(5.4) }).curve)).toEqual([]);
  });
});

describe('getGoldenHours', () => {
  const date = '2027-12-01';

  test('returns the hour after sunrise and the hour before sunset', () => {
    const sunTimes = {
      date,
      sunrise: `${date}T07:12:00Z`,
      sunset: `${date}T17:40:00Z`,
      polarState: null,
    };
    expect(formatRanges(getGoldenHours(sunTimes))).toEqual(['07:12-08:12', '16:40-17:40']);
  });

  test('merges the two on a day shorter than two hours', () => {
    const sunTimes = {
      date,
      sunrise: `${date}T11:00:00Z`,
      sunset: `${date}T12:30:00Z`,
      polarState: null,
    };
    expect(formatRanges(getGoldenHours(sunTimes))).toEqual(['11:00-12:30']);
  });

  test('returns none in polar day', () => {
    expect(getGoldenHours({ date, sunrise: null, sunset: null, polarState: 'day' })).toEqual([]);
  });
});

describe('getDayOutlook', () => {
  test('reports the peak with and without cloud', () => {
    expect(getFirstOutlook({ uv: createBellUv(4), clearSkyUv: createBellUv(9) })).toMatchObject({
      peakUv: 4,
      clearSkyPeakUv: 9,
    });
  });

  test('covers 25 hours on the date when clocks go back', () => {
    const { curve } = getFirstOutlook({
      startDate: '2027-10-31',
      utcOffsetMinutes: 120,
      clockChange: { time: '2027-10-31T01:00:00Z', utcOffsetMinutes: 60 },
    });
    expect(curve).toHaveLength(26);
  });
});
