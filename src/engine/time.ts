export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The resolution at which a UV curve is searched for windows. */
export const MARK_INTERVAL_MS = 5 * MINUTE_MS;

/** Every UTC offset is a multiple of this, so every local midnight is one too. */
export const UTC_OFFSET_STEP_MS = 15 * MINUTE_MS;

export function toInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** The `YYYY-MM-DD` date at `timeMs` in a zone with the given offset. */
export function getLocalDate(timeMs: number, utcOffsetMinutes: number): string {
  return toInstant(timeMs + utcOffsetMinutes * MINUTE_MS).slice(0, 10);
}

/** The `HH:MM` time at `timeMs` in a zone with the given offset. */
export function getLocalTime(timeMs: number, utcOffsetMinutes: number): string {
  return toInstant(timeMs + utcOffsetMinutes * MINUTE_MS).slice(11, 16);
}

// A date-only string parses as UTC midnight, so the phone's time zone never enters these two.

export function addDaysToDate(date: string, dayCount: number): string {
  return getLocalDate(Date.parse(date) + dayCount * DAY_MS, 0);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
