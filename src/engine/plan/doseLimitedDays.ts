import type { PlanDay } from '../../schemas/plan';
import type { SessionLog } from '../../schemas/session';
import { calculateDailyDose, type DailyDoseInput } from '../dose/dailyDose';
import { toInstant } from '../time';
import { recordAdjustments } from './adjustPlanDays';
import type { BaselineDay } from './BaselineDay';

/** Stands for a pending day's session, so that it counts as a session day for the later ones. */
function createProjectedLog(day: PlanDay, timeMs: number): SessionLog {
  return {
    id: day.id,
    planDayId: day.id,
    date: day.date,
    utcOffsetMinutes: 0,
    startedAt: toInstant(timeMs),
    endedAt: toInstant(timeMs),
    frontSec: day.frontMin * 60,
    backSec: day.backMin * 60,
    spfApplied: true,
    reapplyCount: 0,
    uvAtStart: day.windowUv,
    completed: true,
    isDone: true,
    countedDose: 0,
  };
}

/**
 * Adds `doseLimited` to the days whose daily limit is lowered by earlier redness.
 * `calculateDailyDose` alone decides which dates are session days.
 */
export function markDoseLimitedDays(
  planDays: readonly PlanDay[],
  baselineDays: readonly BaselineDay[],
  records: Omit<DailyDoseInput, 'date'>,
): PlanDay[] {
  if (records.skinReports.every(({ redness }) => redness === 0)) return [...planDays];
  const sessionLogs = [...records.sessionLogs];
  return planDays.map((day, dayIndex) => {
    const cutoffTime = baselineDays[dayIndex]?.reportCutoffTime;
    if (day.status === 'rest' || cutoffTime === undefined) return day;
    const skinReports = records.skinReports.filter(
      ({ date, redness, createdAt }) =>
        redness > 0 && date <= day.date && Date.parse(createdAt) < cutoffTime,
    );
    const dailyDose = calculateDailyDose({ ...records, sessionLogs, skinReports, date: day.date });
    if (day.status === 'pending') sessionLogs.push(createProjectedLog(day, cutoffTime));
    if (!dailyDose.isLimitedAfterRedness) return day;
    const timeMs = Math.max(...skinReports.map((report) => Date.parse(report.createdAt)));
    return recordAdjustments(day, [{ reason: 'doseLimited', timeMs }]);
  });
}
