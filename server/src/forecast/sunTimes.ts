import { getTimes } from 'suncalc';

import type { Coordinates } from '../../../src/schemas/common';
import type { SunTimes } from '../../../src/schemas/forecast';

/**
 * The sunrise and sunset of the solar day that contains `middayMs`, so a sunset after midnight
 * stays with its date. A day on which the sun only rises or only sets borders the polar day and
 * counts as part of it.
 */
export function calculateSunTimes(
  { lat, lon }: Coordinates,
  date: string,
  middayMs: number,
): SunTimes {
  const { sunrise, sunset, alwaysDown } = getTimes(new Date(middayMs), lat, lon);
  if (!sunrise || !sunset) {
    return { date, sunrise: null, sunset: null, polarState: alwaysDown ? 'night' : 'day' };
  }
  return { date, sunrise: toWholeSecond(sunrise), sunset: toWholeSecond(sunset), polarState: null };
}

function toWholeSecond(time: Date): string {
  return new Date(Math.round(time.getTime() / 1000) * 1000).toISOString();
}
