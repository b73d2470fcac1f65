import { describe, expect, it } from 'vitest';

import { SESSION_START_MS } from '../../../test/helpers/buildActiveSession';
import { buildForecast, createBellUv, createConstantUv } from '../../../test/helpers/buildForecast';
import { createPlanScenario } from '../../../test/helpers/createPlanScenario';
import { DAY_MS, MINUTE_MS } from '../time';
import { createUvCurve, interpolateValue } from '../uvCurve';
import { convertPlanForecast, mergeStrongestUv, type LocationForecast } from './locationForecast';
import { resolveSessionLocation, type SessionLocationInput } from './sessionLocation';

const HOME = { label: 'London', lat: 51.51, lon: -0.13 };
const BEACH = { label: 'Agadir', lat: 30.42, lon: -9.6 };
const HOME_FORECAST = buildForecast({ ...HOME, uv: createConstantUv(3) });
const BEACH_FORECAST = buildForecast({ ...BEACH, uv: createConstantUv(9) });

function getUv({ hours }: Pick<LocationForecast, 'hours'>, timeMs = SESSION_START_MS) {
  return interpolateValue(createUvCurve(hours), 'clearSkyUv', timeMs);
}

function resolveLocation(overrides: Partial<SessionLocationInput>) {
  const location = resolveSessionLocation({
    nowMs: SESSION_START_MS,
    phonePosition: null,
    isPhonePositionCurrent: true,
    chosenCity: null,
    destination: null,
    forecasts: [HOME_FORECAST, BEACH_FORECAST],
    selectedSource: null,
    ...overrides,
  });
  return location.status === 'resolved' ? { ...location, uv: getUv(location.forecast) } : location;
}

describe('with a current position', () => {
  it('uses the destination when the chosen city is still home', () => {
    expect(
      resolveLocation({ phonePosition: BEACH, chosenCity: HOME, destination: BEACH }),
    ).toMatchObject({ label: 'Agadir', uv: 9, isAtDestination: true, strongerCityLabel: null });
  });

  it('does not count home toward a plan for elsewhere', () => {
    expect(resolveLocation({ phonePosition: HOME, destination: BEACH })).toMatchObject({
      label: 'London',
      uv: 3,
      isAtDestination: false,
    });
  });

  it('allows for a sunnier chosen city and names it', () => {
    expect(resolveLocation({ phonePosition: HOME, chosenCity: BEACH })).toMatchObject({
      label: 'London',
      uv: 9,
      strongerCityLabel: 'Agadir',
    });
  });

  it('counts a beach 60 km from the destination, offline too', () => {
    const phonePosition = { lat: BEACH.lat + 0.55, lon: BEACH.lon };
    expect(resolveLocation({ phonePosition, destination: BEACH })).toMatchObject({
      uv: 9,
      isAtDestination: true,
    });
  });

  it('never falls back on the forecast of home', () => {
    expect(
      resolveLocation({ phonePosition: BEACH, chosenCity: HOME, forecasts: [HOME_FORECAST] }),
    ).toMatchObject({ status: 'noUvData', location: { source: 'phone' } });
  });

  it('needs no forecast for a chosen city elsewhere', () => {
    expect(
      resolveLocation({ phonePosition: BEACH, chosenCity: HOME, forecasts: [BEACH_FORECAST] }),
    ).toMatchObject({ label: 'Agadir', uv: 9 });
  });

  it('has no UV data once the forecast has run out', () => {
    expect(
      resolveLocation({ phonePosition: HOME, nowMs: SESSION_START_MS + 20 * DAY_MS }),
    ).toMatchObject({ status: 'noUvData' });
  });
});

describe('with a position from before a flight', () => {
  const evidence = { phonePosition: HOME, isPhonePositionCurrent: false, destination: BEACH };

  it('asks where the user is', () => {
    expect(resolveLocation(evidence)).toEqual({
      status: 'ambiguous',
      options: [
        { source: 'phone', label: 'London' },
        { source: 'destination', label: 'Agadir' },
      ],
    });
  });

  it('asks even if it is the only known location', () => {
    expect(resolveLocation({ ...evidence, destination: null })).toEqual({
      status: 'ambiguous',
      options: [{ source: 'phone', label: 'London' }],
    });
  });

  it.each([
    ['phone', 3, false],
    ['destination', 9, true],
  ] as const)('uses the answer %s with its own UV %i', (selectedSource, uv, isAtDestination) => {
    expect(resolveLocation({ ...evidence, selectedSource })).toMatchObject({ uv, isAtDestination });
  });

  it('needs no forecast for the location that the user has left', () => {
    expect(
      resolveLocation({ ...evidence, selectedSource: 'destination', forecasts: [BEACH_FORECAST] }),
    ).toMatchObject({ label: 'Agadir', uv: 9 });
  });
});

it('does not ask when the chosen city is the destination', () => {
  expect(resolveLocation({ chosenCity: BEACH, destination: BEACH })).toMatchObject({
    isAtDestination: true,
  });
});

it('reports that no location is known', () => {
  expect(resolveLocation({})).toEqual({ status: 'noUvData', location: null });
});

it('is never below a forecast whose hours fall on the half hour', () => {
  const shiftedForecast = buildForecast({ utcOffsetMinutes: 90, uv: createBellUv(10) });
  const merged = mergeStrongestUv(HOME_FORECAST, [shiftedForecast]);
  for (let minute = -240; minute <= 480; minute += 10) {
    const timeMs = SESSION_START_MS + minute * MINUTE_MS;
    expect(getUv(merged, timeMs)).toBeGreaterThanOrEqual(getUv(shiftedForecast, timeMs) - 1e-9);
  }
});

it('restores the UV and the offset of the destination from a plan', () => {
  const forecast = buildForecast({ utcOffsetMinutes: -300, uv: createBellUv(6) });
  const { hours } = convertPlanForecast(createPlanScenario({ forecast }).records.planForecast);
  const { time, utcOffsetMinutes, clearSkyUv } = forecast.hours[12]!;
  expect(hours[12]).toMatchObject({ time, utcOffsetMinutes, clearSkyUv });
});

it('restores the daytime offset of a date on which the clocks change', () => {
  const clockChange = { time: '2027-06-08T01:00:00Z', utcOffsetMinutes: 60 };
  const forecast = buildForecast({ utcOffsetMinutes: 120, clockChange });
  const { hours } = convertPlanForecast(createPlanScenario({ forecast }).records.planForecast);
  expect(hours.find(({ time }) => time.startsWith('2027-06-08T11'))?.utcOffsetMinutes).toBe(60);
});
