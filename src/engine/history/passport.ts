import { type BadgeCode, badgeCodeSchema, type BadgeUnlock } from '../../schemas/badge';
import { getLocalDate, toInstant } from '../time';
import type { BadgeProgress } from './badgeProgress';
import { calculateDailyTotals, type HistoryTotals, sumDailyTotals } from './dailyTotals';
import { collectRestDates, type HistoryRecords } from './historyRecords';
import { measurePlanBadges } from './planBadges';
import { measureSessionBadges } from './sessionBadges';
import { calculateStreak } from './streak';

export interface PassportInput extends HistoryRecords {
  badgeUnlocks: readonly BadgeUnlock[];
  nowMs: number;
  /** The offset that decides today's date. */
  utcOffsetMinutes: number;
}

export interface BadgeStatus extends Omit<BadgeProgress, 'earnedDate'> {
  code: BadgeCode;
  /** Null while locked. */
  unlockDate: string | null;
}

export interface PassportSummary extends HistoryTotals {
  currentStreak: number;
  bestStreak: number;
  /** All 12, in the order of `badgeCodeSchema`. */
  badges: BadgeStatus[];
  /** The locked badge with the highest `fraction`; null once all are unlocked. */
  closestBadge: BadgeStatus | null;
  /** Earned badges that have no stored unlock yet. The caller stores them. */
  newUnlocks: BadgeUnlock[];
}

function getEarliestUnlockDates(badgeUnlocks: readonly BadgeUnlock[]): Map<BadgeCode, string> {
  const datesByCode = new Map<BadgeCode, string>();
  for (const { code, date } of badgeUnlocks) {
    const otherDate = datesByCode.get(code);
    if (!otherDate || date < otherDate) datesByCode.set(code, date);
  }
  return datesByCode;
}

function createBadgeStatus(
  code: BadgeCode,
  { earnedDate, ...progress }: BadgeProgress,
  storedDate: string | undefined,
): BadgeStatus {
  const unlockDate = storedDate ?? earnedDate;
  if (unlockDate === null) return { ...progress, code, unlockDate };
  return { code, unlockDate, current: progress.target, target: progress.target, fraction: 1 };
}

function findClosestBadge(badges: readonly BadgeStatus[]): BadgeStatus | null {
  return badges
    .filter(({ unlockDate }) => unlockDate === null)
    .reduce<BadgeStatus | null>(
      (closest, badge) => (closest && closest.fraction >= badge.fraction ? closest : badge),
      null,
    );
}

export function summarizePassport(input: PassportInput): PassportSummary {
  const today = getLocalDate(input.nowMs, input.utcOffsetMinutes);
  const dailyTotals = calculateDailyTotals(input.sessionLogs);
  const streak = calculateStreak(dailyTotals, collectRestDates(input), today);
  const progressByCode: Record<BadgeCode, BadgeProgress> = {
    ...measureSessionBadges(input.sessionLogs, dailyTotals, streak),
    ...measurePlanBadges(input, today, input.utcOffsetMinutes),
  };
  const storedDates = getEarliestUnlockDates(input.badgeUnlocks);
  const badges = badgeCodeSchema.options.map((code) =>
    createBadgeStatus(code, progressByCode[code], storedDates.get(code)),
  );
  // The id is derived, so two phones that earn a badge from the same history store one record.
  const newUnlocks = badges.flatMap(({ code, unlockDate: date }) =>
    date === null || storedDates.has(code)
      ? []
      : [{ id: `${code}:${date}`, code, date, unlockedAt: toInstant(input.nowMs) }],
  );
  return {
    ...sumDailyTotals(dailyTotals),
    currentStreak: streak.current,
    bestStreak: streak.best,
    badges,
    closestBadge: findClosestBadge(badges),
    newUnlocks,
  };
}
