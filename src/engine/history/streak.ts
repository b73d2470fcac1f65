import { DAY_MS } from '../time';
import type { DailyTotal } from './dailyTotals';

export interface Streak {
  current: number;
  best: number;
  /** Element n − 1 is the date on which a streak first reached n days. */
  milestoneDates: string[];
}

/** Days since the Unix epoch. A date-only string parses as UTC, whatever the phone's time zone. */
function toEpochDay(date: string): number {
  return Date.parse(date) / DAY_MS;
}

/** `dailyTotals` must be in date order. Rest dates bridge a streak without adding to it. */
export function calculateStreak(
  dailyTotals: readonly DailyTotal[],
  restDates: ReadonlySet<string>,
  today: string,
): Streak {
  const restDays = new Set([...restDates].map(toEpochDay));
  const isBridged = (startDay: number, endDay: number) => {
    let day = startDay + 1;
    while (day < endDay && restDays.has(day)) day += 1;
    return day >= endDay;
  };

  const milestoneDates: string[] = [];
  let dayCount = 0;
  let lastDay = -Infinity;
  for (const { date, countsForStreak } of dailyTotals) {
    if (!countsForStreak) continue;
    const day = toEpochDay(date);
    dayCount = isBridged(lastDay, day) ? dayCount + 1 : 1;
    lastDay = day;
    if (dayCount > milestoneDates.length) milestoneDates.push(date);
  }
  return {
    current: isBridged(lastDay, toEpochDay(today)) ? dayCount : 0,
    best: milestoneDates.length,
    milestoneDates,
  };
}
