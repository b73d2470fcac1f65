import type { SessionLog } from '../../schemas/session';

/** The sessions of one date. Sessions with no front or back time are left out of history figures. */
export interface DailyTotal {
  date: string;
  seconds: number;
  sessionCount: number;
  spfSessionCount: number;
  /** True if a session was completed or done. */
  countsForStreak: boolean;
}

export interface HistoryTotals {
  totalMinutes: number;
  sessionCount: number;
  spfSessionCount: number;
  /** From 0 to 1; null without sessions. */
  spfRate: number | null;
}

export function getSessionSeconds({ frontSec, backSec }: SessionLog): number {
  return frontSec + backSec;
}

export function toWholeMinutes(seconds: number): number {
  return Math.floor(seconds / 60);
}

/** One entry per date with a session, in date order. */
export function calculateDailyTotals(sessionLogs: readonly SessionLog[]): DailyTotal[] {
  const totalsByDate = new Map<string, DailyTotal>();
  for (const log of sessionLogs) {
    const seconds = getSessionSeconds(log);
    if (seconds === 0) continue;
    const total = totalsByDate.get(log.date) ?? {
      date: log.date,
      seconds: 0,
      sessionCount: 0,
      spfSessionCount: 0,
      countsForStreak: false,
    };
    total.seconds += seconds;
    total.sessionCount += 1;
    if (log.spfApplied) total.spfSessionCount += 1;
    if (log.completed || log.isDone) total.countsForStreak = true;
    totalsByDate.set(log.date, total);
  }
  return [...totalsByDate.values()].sort((left, right) => (left.date < right.date ? -1 : 1));
}

export function sumDailyTotals(dailyTotals: readonly DailyTotal[]): HistoryTotals {
  let seconds = 0;
  let sessionCount = 0;
  let spfSessionCount = 0;
  for (const total of dailyTotals) {
    seconds += total.seconds;
    sessionCount += total.sessionCount;
    spfSessionCount += total.spfSessionCount;
  }
  return {
    totalMinutes: toWholeMinutes(seconds),
    sessionCount,
    spfSessionCount,
    spfRate: sessionCount === 0 ? null : spfSessionCount / sessionCount,
  };
}
