import type { CheckInContext, SkinReport } from '../../schemas/checkIn';
import type { Plan } from '../../schemas/plan';
import { addDaysToDate, countDaysBetween } from '../time';

/** A check-in or a skin report. */
type TanRecord = Pick<SkinReport, 'planId' | 'date' | 'tanLevel' | 'createdAt'>;
type TanPlan = Pick<Plan, 'id' | 'profile' | 'startDate'>;

export interface TanLevelPoint {
  date: string;
  tanLevel: number;
}

/** One point a date in date order. The start date has the profile's level unless it was measured. */
export function getTanLevelSeries(plan: TanPlan, records: readonly TanRecord[]): TanLevelPoint[] {
  const tanLevelByDate = new Map([[plan.startDate, plan.profile.tanLevel]]);
  const planRecords = records
    .filter((record) => record.planId === plan.id)
    .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
  for (const { date, tanLevel } of planRecords) {
    if (tanLevel !== null) tanLevelByDate.set(date, tanLevel);
  }
  return [...tanLevelByDate]
    .map(([date, tanLevel]) => ({ date, tanLevel }))
    .sort((left, right) => left.date.localeCompare(right.date));
}

export function getCurrentTanLevel(plan: TanPlan, records: readonly TanRecord[]): number {
  return getTanLevelSeries(plan, records).at(-1)?.tanLevel ?? plan.profile.tanLevel;
}

/** The first date of the plan that `context.planDays` belong to. */
export function getContextStartDate({ planDays: [firstDay], date }: CheckInContext): string {
  return firstDay ? addDaysToDate(firstDay.date, -firstDay.dayIndex) : date;
}

/** Limits the rise since the last earlier check-in, else the profile, to 1 a day, or 0 if red. */
export function limitTanLevel(context: CheckInContext, tanLevel: number, redness: number): number {
  const previous = context.previousCheckIns
    .filter((checkIn) => checkIn.date < context.date)
    .sort((left, right) => left.date.localeCompare(right.date))
    .at(-1) ?? { date: getContextStartDate(context), tanLevel: context.profile.tanLevel };
  const maxRise = redness > 0 ? 0 : Math.max(1, countDaysBetween(previous.date, context.date));
  return Math.min(tanLevel, previous.tanLevel + maxRise);
}
