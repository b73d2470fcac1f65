import { expect, test } from 'vitest';

import { calculateClearSkyUv, calculateCloudFactor } from './solarRadiation';

const OVERHEAD_SUN = { cosZenith: 1, sunDistanceAu: 1, ozoneDu: 300, elevationM: 0, snowDepthM: 0 };
const calculateGain = (change) =>
  calculateClearSkyUv({ ...OVERHEAD_SUN, ...change }) / calculateClearSkyUv(OVERHEAD_SUN);

test('an overhead sun through 300 DU gives UV 11.8', () => {
  expect(calculateClearSkyUv(OVERHEAD_SUN)).toBeCloseTo(11.8, 1);
});

test('UV is 0 with the sun below the horizon', () => {
  expect(calculateGain({ cosZenith: -0.01 })).toBe(0);
});

test('UV rises by 5 percent per kilometre', () => {
  expect(calculateGain({ elevationM: 2000 })).toBeCloseTo(1.1);
});

test('full snow cover raises UV by 26 percent', () => {
  expect(calculateGain({ snowDepthM: 1 })).toBeCloseTo(1.26);
});

test.each([
  [1.3, 1],
  [0.5, 0.616],
])('a shortwave ratio of %f gives a cloud factor of %f', (ratio, expectedFactor) => {
  expect(calculateCloudFactor(ratio)).toBeCloseTo(expectedFactor, 3);
});
