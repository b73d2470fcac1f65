import type { SunTimes } from '../schemas/forecast';
import { DAY_MS } from './time';

/**
 * When the daylight around `timeMs` ends, or null at night. `date` is the local date at `timeMs`.
 * Every date is searched because a sunset can fall after midnight. Polar day has no sunset, so its
 * daylight is taken to last another 24 hours.
 */
export function getDaylightEndTime(
  sunTimes: readonly SunTimes[],
  date: string,
  timeMs: number,
): number | null {
  for (const day of sunTimes) {
    if (day.polarState === 'day' && day.date === date) return timeMs + DAY_MS;
    if (day.sunrise === null || day.sunset === null) continue;
    const sunsetTime = Date.parse(day.sunset);
    if (timeMs >= Date.parse(day.sunrise) && timeMs < sunsetTime) return sunsetTime;
  }
  return null;
}
