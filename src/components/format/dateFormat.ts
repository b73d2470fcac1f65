import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween } from '../../engine/time';

const DATE_PATTERNS = {
  weekday: 'EEE',
  fullWeekday: 'EEEE',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEE d MMM',
  dayMonthYear: 'd MMM yyyy',
  full: 'EEEE d MMMM',
  monthYear: 'MMMM yyyy',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats a `YYYY-MM-DD` date. */
export function formatDate(date: string, style: DateStyle = 'weekdayDayMonth'): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Yesterday", "Today", "Tomorrow" or the date in `style`. */
export function formatRelativeDate(date: string, today: string, style?: DateStyle): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatDate(date, style);
}
