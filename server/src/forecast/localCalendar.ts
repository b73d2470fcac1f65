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
  middayMs: number;
}

export interface LocalCalendar {
  days: LocalDay[];
  /** Every whole local hour of `days`. */
  hours: LocalHour[];
}

const FORECAST_DAY_COUNT = 15;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Building a calendar costs more than the rest of a forecast, so all 450 zones fit in here. */
const calendarCache = new LRUCache<string, LocalCalendar>({ max: 600 });

function buildCalendar(timeZone: string, firstDate: string): LocalCalendar {
  const days: LocalDay[] = [];
  const hours: LocalHour[] = [];
  const endDate = addDaysToDate(firstDate, FORECAST_DAY_COUNT);
  let timeMs = Date.parse(firstDate) - MAX_UTC_OFFSET_MS;
  for (;;) {
    const utcOffsetMinutes = tzOffset(timeZone, new Date(timeMs));
    const utcOffsetMs = utcOffsetMinutes * MINUTE_MS;
    const date = getLocalDate(timeMs, utcOffsetMinutes);
    if (date >= endDate) return { days, hours };
    // Not zero at the start in a zone such as +05:45, and after a 30-minute clock change.
    const msPastHour = (timeMs + utcOffsetMs) % HOUR_MS;
    if (msPastHour === 0 && date >= firstDate) {
      hours.push({ timeMs, time: toInstant(timeMs), utcOffsetMinutes });
      if (date !== days.at(-1)?.date) {
        days.push({ date, middayMs: Date.parse(date) + 12 * HOUR_MS - utcOffsetMs });
      }
    }
    timeMs += HOUR_MS - msPastHour;
  }
}

/** The 15 local days from the one that contains `nowMs`. */
export function getLocalCalendar(timeZone: string, nowMs: number): LocalCalendar {
  const today = getLocalDate(nowMs, tzOffset(timeZone, new Date(nowMs)));
  const cacheKey = `${timeZone} ${today}`;
  const calendar = calendarCache.get(cacheKey) ?? buildCalendar(timeZone, today);
  calendarCache.set(cacheKey, calendar);
  return calendar;
}
