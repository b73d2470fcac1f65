import { expect, test } from 'vitest';

import { isNearby } from './isNearby';

test('two districts of one city are nearby', () => {
  expect(isNearby({ lat: 51.51, lon: -0.13 }, { lat: 51.46, lon: -0.3 })).toBe(true);
});

test('two cities 80 km apart are not nearby', () => {
  expect(isNearby({ lat: 51.51, lon: -0.13 }, { lat: 50.83, lon: -0.14 })).toBe(false);
});

test('points on either side of the antimeridian are nearby', () => {
  expect(isNearby({ lat: -16.8, lon: 179.95 }, { lat: -16.8, lon: -179.95 })).toBe(true);
});
