import { expect, test } from 'vitest';

import { resolveLocation } from './resolveLocation';

test('a city centre is labelled with the city, not with a district', () => {
  expect(resolveLocation({ lat: 48.86, lon: 2.35 })).toMatchObject({
    nearestCity: { label: 'Paris, France', lat: 48.85, lon: 2.35 },
    timeZone: 'Europe/Paris',
  });
});

test('a resort beside a larger city keeps its own label', () => {
  const { nearestCity } = resolveLocation({ lat: 25.79, lon: -80.13 });
  expect(nearestCity.label).toBe('Miami Beach, Florida, United States');
});

test('elevation is that of the nearest town', () => {
  expect(resolveLocation({ lat: -16.5, lon: -68.15 }).elevationM).toBeGreaterThan(3500);
});

test('the open sea has sea level, a nautical time zone and a coarse position as its city', () => {
  expect(resolveLocation({ lat: -12.34, lon: -120.12 })).toMatchObject({
    nearestCity: { label: 'Open sea, 12.5°S 120°W', lat: -12.5, lon: -120 },
    timeZone: 'Etc/GMT+8',
    elevationM: 0,
  });
});

test.each([
  [90, 'Open sea, 90°N 0°E', 'Etc/GMT'],
  [-90, 'Remote area, 90°S 0°E', 'Antarctica/McMurdo'],
])('the pole at latitude %i has a label and a time zone', (lat, label, timeZone) => {
  expect(resolveLocation({ lat, lon: 0 })).toMatchObject({ nearestCity: { label }, timeZone });
});
