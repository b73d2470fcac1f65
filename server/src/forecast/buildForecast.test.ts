import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getCurrentConditions } from '../../../src/engine/outlook/currentConditions';
import { getLocalDate, getLocalTime } from '../../../src/engine/time';
import { createUvCurve } from '../../../src/engine/uvCurve';
import { forecastSchema } from '../../../src/schemas/forecast';
import { buildForecast } from './buildForecast';
import { resolveLocation } from './resolveLocation';

const TROMSO = { lat: 69.65, lon: 18.96 };
const MADRID = { lat: 40.42, lon: -3.7 };

const buildEstimate = (point, now) => buildForecast(resolveLocation(point), null, Date.parse(now));
const getDate = (hour) => getLocalDate(Date.parse(hour.time), hour.utcOffsetMinutes);
const getTime = (hour) => getLocalTime(Date.parse(hour.time), hour.utcOffsetMinutes);
const listTimesOn = (forecast, date) =>
  forecast.hours.filter((hour) => getDate(hour) === date).map(getTime);

function getConditions(point, now) {
  const forecast = buildEstimate(point, now);
  return getCurrentConditions(forecast, createUvCurve(forecast.hours), Date.parse(now))!;
}

describe('sun times', () => {
  test('Tromsø has polar day and a yes verdict at noon on 21 June', () => {
    const now = '2027-06-21T10:00Z';
    expect(buildEstimate(TROMSO, now).sunTimes[0]).toEqual({
      date: '2027-06-21',
      sunrise: null,
      sunset: null,
      polarState: 'day',
    });
    expect(getConditions(TROMSO, now).verdict?.answer).toBe('yes');
  });

  test('Tromsø has polar night and a no verdict at noon on 21 December', () => {
    const now = '2027-12-21T11:00Z';
    expect(buildEstimate(TROMSO, now).sunTimes[0]?.polarState).toBe('night');
    expect(getConditions(TROMSO, now).verdict?.answer).toBe('no');
  });

  test.each(['05', '07'])('noon is daylight at the edge of the polar day in month %s', (month) => {
    for (let day = 14; day <= 28; day++) {
      expect(getConditions(TROMSO, `2027-${month}-${day}T10:00Z`).daylightEndMs).not.toBeNull();
    }
  });

  test('Reykjavik has daylight at 23:30 on 21 June and a sunset just after midnight', () => {
    const [reykjavik, now] = [{ lat: 64.15, lon: -21.94 }, '2027-06-21T23:30Z'];
    expect(buildEstimate(reykjavik, now).sunset).toMatch(/^2027-06-22T00:0/);
    expect(getConditions(reykjavik, now).daylightEndMs).not.toBeNull();
  });

  test.each([
    ['Nadi', -17.8, 177.42, 720],
    ['Apia', -13.83, -171.77, 780],
    ['Kiritimati', 1.87, -157.43, 840],
  ])('sunrise and sunset in %s fall on the local date', (_name, lat, lon, utcOffsetMinutes) => {
    const { sunrise, sunset } = buildEstimate({ lat, lon }, '2027-10-26T22:00Z');
    expect(getLocalDate(Date.parse(sunrise!), utcOffsetMinutes)).toBe('2027-10-27');
    expect(getLocalDate(Date.parse(sunset!), utcOffsetMinutes)).toBe('2027-10-27');
  });
});

describe('local hours', () => {
  test('Madrid has 25 hours on the day of the October clock change and 24 after it', () => {
    const forecast = buildEstimate(MADRID, '2027-10-29T10:00Z');
    const changeDayTimes = listTimesOn(forecast, '2027-10-31');
    expect(changeDayTimes).toHaveLength(25);
    expect(changeDayTimes.slice(1, 5)).toEqual(['01:00', '02:00', '02:00', '03:00']);
    expect(forecast.hours.at(-1)).toMatchObject({
      time: '2027-11-12T22:00:00.000Z',
      utcOffsetMinutes: 60,
    });
  });

  test.each([
    ['Goa', 15.54, 73.76, '2027-06-14T18:30:00.000Z'],
    ['Kathmandu', 27.7, 85.32, '2027-06-14T18:15:00.000Z'],
    ["St John's", 47.56, -52.71, '2027-06-15T02:30:00.000Z'],
  ])('hours in %s start at local midnight', (_name, lat, lon, expectedTime) => {
    expect(buildEstimate({ lat, lon }, '2027-06-15T10:00Z').hours[0]?.time).toBe(expectedTime);
  });

  test('hours stay whole across the 30-minute clock change of Lord Howe Island', () => {
    const forecast = buildEstimate({ lat: -31.53, lon: 159.07 }, '2027-10-01T00:00Z');
    expect(listTimesOn(forecast, '2027-10-03').slice(0, 3)).toEqual(['00:00', '01:00', '03:00']);
  });

  test('a day whose midnight is skipped starts at 01:00', () => {
    const santiago = buildEstimate({ lat: -33.45, lon: -70.65 }, '2024-09-08T15:00Z');
    expect(getTime(santiago.hours[0])).toBe('01:00');
  });
});

describe('estimate', () => {
  test('UV is 0 at midnight on a day with a peak of 4', () => {
    const now = '2027-03-09T23:00Z';
    const peakUv = Math.max(
      ...buildEstimate(MADRID, now)
        .hours.slice(0, 24)
        .map(({ uv }) => uv),
    );
    expect(Math.round(peakUv)).toBe(4);
    expect(getConditions(MADRID, now).uv).toBe(0);
  });

  test('typical temperature is higher by day than by night, and in summer than in winter', () => {
    const july = buildEstimate(MADRID, '2027-07-15T10:00Z').hours;
    const january = buildEstimate(MADRID, '2027-01-15T10:00Z').hours;
    expect(july[17]!.tempC).toBeGreaterThan(july[7]!.tempC + 5);
    expect(july[17]!.tempC).toBeGreaterThan(january[16]!.tempC + 12);
  });

  test('any point and time gives a valid estimate of 15 local days', () => {
    const createDegrees = (limit) =>
      fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);
    const points = fc.record({ lat: createDegrees(90), lon: createDegrees(180) });
    const times = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });
    fc.assert(
      fc.property(points, times, (point, nowMs) => {
        const forecast = forecastSchema.parse(buildForecast(resolveLocation(point), null, nowMs));
        const dates = [...new Set(forecast.hours.map(getDate))];
        expect(dates).toHaveLength(15);
        expect(forecast.sunTimes.map(({ date }) => date)).toEqual(dates);
        expect(forecast.hours.every((hour) => getTime(hour).endsWith(':00'))).toBe(true);
        expect(forecast.hours.every(({ uv, clearSkyUv }) => uv === clearSkyUv && uv < 25)).toBe(
          true,
        );
        expect(forecast.hours.every(({ tempC }) => tempC > -80 && tempC < 55)).toBe(true);
        expect(forecast.nearestCity?.label).toBe(forecast.label);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
