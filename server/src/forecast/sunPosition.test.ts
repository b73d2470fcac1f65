import fc from 'fast-check';
import { getPosition } from 'suncalc';
import { expect, test } from 'vitest';

import { calculateSunDistanceAu, createCosZenithCurve } from './sunPosition';

test("the zenith angle agrees with SunCalc's altitude wherever refraction is small", () => {
  const points = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const times = fc
    .integer({ min: 0, max: 10_000_000 })
    .map((minute) => Date.UTC(2020, 0, 1, 0, minute));
  fc.assert(
    fc.property(points, times, (point, timeMs) => {
      const { altitude } = getPosition(new Date(timeMs), point.lat, point.lon);
      fc.pre(altitude > 15);
      const expectedCosine = Math.sin((altitude * Math.PI) / 180);
      expect(createCosZenithCurve(point)(timeMs)).toBeCloseTo(expectedCosine, 2);
    }),
    { seed: 1 },
  );
});

test('the sun is nearest in January and farthest in July', () => {
  expect(calculateSunDistanceAu(Date.UTC(2027, 0, 3))).toBeCloseTo(0.9833, 3);
  expect(calculateSunDistanceAu(Date.UTC(2027, 6, 5))).toBeCloseTo(1.0167, 3);
});
