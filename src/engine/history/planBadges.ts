import type { Plan, PlanLength } from '../../schemas/plan';
import { getPlanEndDate } from '../plan/planCalendar';
import { MAX_TARGET_SHADE } from '../plan/planStart';
import { countDaysBetween, getLocalDate } from '../time';
import { type BadgeProgress, countOccurrences, createBadgeProgress } from './badgeProgress';
import type { HistoryRecords } from './historyRecords';

function collectPlanIds({ planDays }: HistoryRecords, status: 'done' | 'skipped'): Set<string> {
  return new Set(planDays.filter((day) => day.status === status).map(({ planId }) => planId));
}

/** The badge is dated on the plan's last date. Progress is the past days of an eligible plan. */
function measureCompletion(
  unskippedPlans: readonly Plan[],
  donePlanIds: ReadonlySet<string>,
  dayCount: PlanLength,
  today: string,
): BadgeProgress {
  const plans = unskippedPlans
    .filter(({ id, days }) => days === dayCount && donePlanIds.has(id))
    .sort((left, right) => (left.startDate < right.startDate ? -1 : 1));
  const completedPlan = plans.find(
    (plan) => plan.status === 'completed' || getPlanEndDate(plan) < today,
  );
  if (completedPlan) return createBadgeProgress(dayCount, dayCount, getPlanEndDate(completedPlan));
  const pastDayCount = plans[0] ? countDaysBetween(plans[0].startDate, today) : 0;
  return createBadgeProgress(Math.max(0, pastDayCount), dayCount, null);
}

/** Progress is the tan level in the latest plan. */
function measureTargetShade({ plans, checkIns }: HistoryRecords): BadgeProgress {
  const targetsByPlanId = new Map(plans.map(({ id, targetShade }) => [id, targetShade]));
  const reachedDates = checkIns
    .filter(({ planId, tanLevel }) => tanLevel >= (targetsByPlanId.get(planId) ?? Infinity))
    .map(({ date }) => date);
  const { earnedDate } = countOccurrences(reachedDates, 1);

  const latestPlan = plans.reduce<Plan | null>(
    (latest, plan) => (latest && latest.createdAt > plan.createdAt ? latest : plan),
    null,
  );
  if (!latestPlan) return createBadgeProgress(0, MAX_TARGET_SHADE, earnedDate);
  const initialLevel = latestPlan.profile.tanLevel;
  const level = checkIns
    .filter(({ planId }) => planId === latestPlan.id)
    .reduce((highest, { tanLevel }) => Math.max(highest, tanLevel), initialLevel);
  return {
    ...createBadgeProgress(level, latestPlan.targetShade, earnedDate),
    fraction: Math.min(
      1,
      (level - initialLevel) / Math.max(1, latestPlan.targetShade - initialLevel),
    ),
  };
}

export function measurePlanBadges(
  records: HistoryRecords,
  today: string,
  utcOffsetMinutes: number,
) {
  const skippedPlanIds = collectPlanIds(records, 'skipped');
  const donePlanIds = collectPlanIds(records, 'done');
  const unskippedPlans = records.plans.filter(
    ({ id, status }) => status !== 'abandoned' && !skippedPlanIds.has(id),
  );
  const firstCreationDates = records.plans
    .map(({ createdAt }) => createdAt)
    .sort()
    .slice(0, 1)
    .map((createdAt) => getLocalDate(Date.parse(createdAt), utcOffsetMinutes));
  const checkInDates = records.checkIns.map(({ date }) => date);
  return {
    first_plan: countOccurrences(firstCreationDates, 1),
    target_shade: measureTargetShade(records),
    plan_3_done: measureCompletion(unskippedPlans, donePlanIds, 3, today),
    plan_5_done: measureCompletion(unskippedPlans, donePlanIds, 5, today),
    plan_7_done: measureCompletion(unskippedPlans, donePlanIds, 7, today),
    check_ins_5: countOccurrences(checkInDates, 5),
  };
}
