import type { SkinReport } from '../../schemas/checkIn';
import { MILD_REDNESS } from './skinReports';

/** A skin report as the rules of one plan see it. */
export interface PlanReport extends Pick<SkinReport, 'date' | 'redness' | 'evenness' | 'tanLevel'> {
  timeMs: number;
  /** False for a report from outside the plan. Its rest days and holds apply, and nothing else. */
  isDuringPlan: boolean;
  /** True for a merged report whose redness replaced an earlier redness 1 of its date. */
  replacesMildRedness?: boolean;
}

function getHigherScore(left: number | null, right: number | null): number | null {
  return left === null || right === null ? (left ?? right) : Math.max(left, right);
}

function mergeReports(earlier: PlanReport, later: PlanReport): PlanReport {
  const { redness, isDuringPlan } = later.redness > earlier.redness ? later : earlier;
  const evenness = getHigherScore(earlier.evenness, later.evenness);
  const tanLevel = getHigherScore(earlier.tanLevel, later.tanLevel);
  const isRepeat =
    redness === earlier.redness && evenness === earlier.evenness && tanLevel === earlier.tanLevel;
  if (isRepeat) return earlier;
  const replacesMildRedness =
    earlier.replacesMildRedness || (earlier.redness === MILD_REDNESS && redness > MILD_REDNESS);
  return { ...later, redness, isDuringPlan, evenness, tanLevel, replacesMildRedness };
}

/**
 * One report a date, in date order, with the date's highest scores, since each score lowers
 * exposure as it rises. A report from outside the plan contributes only its redness.
 */
export function mergeReportsByDate(reports: readonly PlanReport[]): PlanReport[] {
  const reportByDate = new Map<string, PlanReport>();
  for (const report of [...reports].sort((left, right) => left.timeMs - right.timeMs)) {
    const later = report.isDuringPlan ? report : { ...report, evenness: null, tanLevel: null };
    const earlier = reportByDate.get(report.date);
    reportByDate.set(report.date, earlier ? mergeReports(earlier, later) : later);
  }
  return [...reportByDate.values()].sort((left, right) => left.date.localeCompare(right.date));
}
