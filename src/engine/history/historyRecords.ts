import type { CheckIn, SkinReport } from '../../schemas/checkIn';
import type { Plan, PlanDay } from '../../schemas/plan';
import type { SessionLog } from '../../schemas/session';
import { BURN_REDNESS } from '../checkIn/skinReports';
import { addDaysToDate } from '../time';

export interface HistoryRecords {
  sessionLogs: readonly SessionLog[];
  plans: readonly Plan[];
  /** The days of all plans. Of an abandoned plan, only the days before it was replaced. */
  planDays: readonly PlanDay[];
  checkIns: readonly CheckIn[];
  skinReports: readonly SkinReport[];
}

/** Plan rest days, and the two rest days after each burn, with or without a plan. */
export function collectRestDates({ planDays, skinReports }: HistoryRecords): Set<string> {
  const restDates = new Set<string>();
  for (const { date, status } of planDays) {
    if (status === 'rest') restDates.add(date);
  }
  for (const { date, redness } of skinReports) {
    if (redness >= BURN_REDNESS) restDates.add(date).add(addDaysToDate(date, 1));
  }
  return restDates;
}
