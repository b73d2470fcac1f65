import { tzOffset } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';

import {
  addDaysToDate,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
} from '../../../src/engine/time';

export interface LocalHour {
  timeMs: number;
  time: string;
  utcOffsetMinutes: number;
}

export interface LocalDay {
  date: string;
  hours: LocalHour[];
}

const FORECAST_DAY_COUNT = 15;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Time-zone look-ups cost more than the rest of a forecast, so all 450 zones fit in here. */
const daysCache = new LRUCache<string, LocalDay[]>({ max: 600 });

function buildLocalDays(timeZone: string, firstDate: string): LocalDay[] {
  const days = Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex): LocalDay => {
    return { date: addDaysToDate(firstDate, dayIndex), hours: [] };
  });
  const endDate = addDaysToDate(firstDate, FORECAST_DAY_COUNT);
  let timeMs = Date.parse(firstDate) - MAX_UTC_OFFSET_MS;
  for (;;) {
    const utcOffsetMinutes = tzOffset(timeZone, new Date(timeMs));
    const date = getLocalDate(timeMs, utcOffsetMinutes);
    if (date >= endDate) return days;
    // Not zero at the start in a zone such as +05:45, and after a 30-minute clock change.
    const msPastHour = (timeMs + utcOffsetMinutes * MINUTE_MS) % HOUR_MS;
    if (msPastHour === 0) {
      const hour = { timeMs, time: toInstant(timeMs), utcOffsetMinutes };
      days.find((day) => day.date === date)?.hours.push(hour);
    }
    timeMs += HOUR_MS - msPastHour;
  }
}

/** The 15 local days from the one that contains `nowMs`, each with its whole local hours. */
export function listLocalDays(timeZone: string, nowMs: number): LocalDay[] {
  const today = getLocalDate(nowMs, tzOffset(timeZone, new Date(nowMs)));
  const cacheKey = `${timeZone} ${today}`;
  const days = daysCache.get(cacheKey) ?? buildLocalDays(timeZone, today);
  daysCache.set(cacheKey, days);
  return days;
}
