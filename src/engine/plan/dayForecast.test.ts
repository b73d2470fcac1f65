import { expect, test } from 'vitest';

import {
  buildForecast,
  createConstantUv,
  DEFAULT_START_DATE,
} from '../../../test/helpers/buildForecast';
import { createUvCurve } from '../uvCurve';
import { calculateDayForecast, findDayCurve } from './dayForecast';

test.each([
  [6.44, 6.4],
  [6.46, 6.4],
  [6.5, 6.5],
  [6.96, 7],
])('UV %d is stored as %d, which has the same whole index', (uv, expectedUv) => {
  const curve = createUvCurve(buildForecast({ uv: createConstantUv(uv) }).hours);

  const day = calculateDayForecast(findDayCurve(curve, DEFAULT_START_DATE), {
    plan: { profile: { fitzpatrick: 3, tanLevel: 2 }, prefersAfternoon: false },
    exposurePercent: 60,
    earliestTime: 0,
  });

  expect(Math.max(...day.clearSkyUv)).toBe(expectedUv);
});
