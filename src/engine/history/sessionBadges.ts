import type { SessionLog } from '../../schemas/session';
import { type BadgeProgress, countOccurrences, createBadgeProgress } from './badgeProgress';
import { type DailyTotal, getSessionSeconds } from './dailyTotals';
import type { Streak } from './streak';

const MINUTES_PER_DAY = 24 * 60;
const EARLY_BIRD_END_MINUTE = 9 * 60;
export const STREAK_TARGET_DAYS = 7;

/** Progress of the running sum of `field` toward `target` units of size `unitSize`. */
function accumulateField(
  dailyTotals: readonly DailyTotal[],
  field: 'seconds' | 'sessionCount' | 'spfSessionCount',
  target: number,
  unitSize = 1,
): BadgeProgress {
  let sum = 0;
  for (const total of dailyTotals) {
    sum += total[field];
    if (sum >= target * unitSize) return createBadgeProgress(target, target, total.date);
  }
  return createBadgeProgress(Math.floor(sum / unitSize), target, null);
}

/** Reads the time from the ISO text, which is cheaper than parsing a date per record. */
function getLocalStartMinute({ startedAt, utcOffsetMinutes }: SessionLog): number {
  const utcMinute = Number(startedAt.slice(11, 13)) * 60 + Number(startedAt.slice(14, 16));
  return (utcMinute + utcOffsetMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function measureSessionBadges(
  sessionLogs: readonly SessionLog[],
  dailyTotals: readonly DailyTotal[],
  streak: Streak,
) {
  const earlyDates = sessionLogs
    .filter((log) => getSessionSeconds(log) > 0 && getLocalStartMinute(log) < EARLY_BIRD_END_MINUTE)
    .map(({ date }) => date);
  const streakDate = streak.milestoneDates[STREAK_TARGET_DAYS - 1] ?? null;
  return {
    first_session: accumulateField(dailyTotals, 'sessionCount', 1),
    early_bird: countOccurrences(earlyDates, 1),
    spf_hero: accumulateField(dailyTotals, 'spfSessionCount', 10),
    streak_7: createBadgeProgress(streak.current, STREAK_TARGET_DAYS, streakDate),
    minutes_60: accumulateField(dailyTotals, 'seconds', 60, 60),
    minutes_300: accumulateField(dailyTotals, 'seconds', 300, 60),
  };
}
