import {
  addDaysToDate,
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
} from '../../src/engine/time';
import type { Forecast, ForecastHour, SunTimes } from '../../src/schemas/forecast';

/** The UV at a whole local `hour` (0 to 23) of the forecast's day `dayIndex`. */
export type UvFunction = (hour: number, dayIndex: number) => number;

export interface ForecastOptions extends Partial<Omit<Forecast, 'hours' | 'sunrise' | 'sunset'>> {
  /** The first local date. */
  startDate?: string;
  dayCount?: number;
  utcOffsetMinutes?: number;
  /** From the instant `time` on, the location has this offset. */
  clockChange?: { time: string; utcOffsetMinutes: number };
  uv?: UvFunction;
  /** Defaults to `uv`. */
  clearSkyUv?: UvFunction;
  tempC?: number;
  dataSource?: ForecastHour['dataSource'];
}

export const DEFAULT_START_DATE = '2027-06-07';
const SUNRISE_HOUR = 6;
const SUNSET_HOUR = 18;

/** `uv` at every hour from sunrise (06:00) to sunset (18:00), and 0 at night. */
export function createConstantUv(uv: number): UvFunction {
  return (hour) => (hour >= SUNRISE_HOUR && hour <= SUNSET_HOUR ? uv : 0);
}

/** Rises from 0 at sunrise to `peakUv` at noon and returns to 0 at sunset. */
export function createBellUv(peakUv: number): UvFunction {
  return (hour) => {
    if (hour <= SUNRISE_HOUR || hour >= SUNSET_HOUR) return 0;
    const phase = (Math.PI * (hour - SUNRISE_HOUR)) / (SUNSET_HOUR - SUNRISE_HOUR);
    return Math.round(peakUv * Math.sin(phase) ** 2 * 100) / 100;
  };
}

/** The given UV at the listed local hours, and 0 at the others. */
export function createHourlyUv(uvByHour: Record<number, number>): UvFunction {
  return (hour) => uvByHour[hour] ?? 0;
}

/** One function per day. The last one also covers all later days. */
export function createDailyUv(dailyFunctions: UvFunction[]): UvFunction {
  return (hour, dayIndex) =>
    dailyFunctions[Math.min(dayIndex, dailyFunctions.length - 1)]?.(hour, dayIndex) ?? 0;
}

/** The instant, in epoch milliseconds, of a local date and `HH:MM` time. */
export function parseLocalTime(date: string, time: string, utcOffsetMinutes = 0): number {
  return Date.parse(`${date}T${time}:00Z`) - utcOffsetMinutes * MINUTE_MS;
}

/** By default: 15 days from `DEFAULT_START_DATE` in UTC with a peak UV of 5, fetched at 00:00. */
export function buildForecast({
  startDate = DEFAULT_START_DATE,
  dayCount = 15,
  utcOffsetMinutes = 0,
  clockChange,
  uv = createBellUv(5),
  clearSkyUv = uv,
  tempC = 27,
  dataSource = 'forecast',
  ...overrides
}: ForecastOptions = {}): Forecast {
  const startTime = parseLocalTime(startDate, '00:00', utcOffsetMinutes);
  const hours: ForecastHour[] = [];
  for (let timeMs = startTime; ; timeMs += HOUR_MS) {
    const isAfterChange = clockChange && timeMs >= Date.parse(clockChange.time);
    const offset = isAfterChange ? clockChange.utcOffsetMinutes : utcOffsetMinutes;
    const dayIndex = countDaysBetween(startDate, getLocalDate(timeMs, offset));
    if (dayIndex >= dayCount) break;
    const hour = Number(getLocalTime(timeMs, offset).slice(0, 2));
    hours.push({
      time: toInstant(timeMs),
      utcOffsetMinutes: offset,
      uv: uv(hour, dayIndex),
      clearSkyUv: clearSkyUv(hour, dayIndex),
      tempC,
      dataSource,
    });
  }

  const findHourTime = (hour: number, date: string) =>
    hours.find(
      (point) =>
        Date.parse(point.time) + point.utcOffsetMinutes * MINUTE_MS ===
        Date.parse(date) + hour * HOUR_MS,
    )?.time ?? null;
  const sunTimes =
    overrides.sunTimes ??
    Array.from({ length: dayCount }, (_, dayIndex): SunTimes => {
      const date = addDaysToDate(startDate, dayIndex);
      const sunrise = findHourTime(SUNRISE_HOUR, date);
      return { date, sunrise, sunset: findHourTime(SUNSET_HOUR, date), polarState: null };
    });

  return {
    lat: 36.72,
    lon: -4.42,
    label: 'Málaga, Spain',
    timeZone: 'UTC',
    fetchedAt: toInstant(startTime),
    sunrise: sunTimes[0]?.sunrise ?? null,
    sunset: sunTimes[0]?.sunset ?? null,
    hours,
    ...overrides,
    sunTimes,
  };
}
