import type { CreatePlanRequest, PlanDay } from '../../schemas/plan';
import { toInstant } from '../time';
import { derivePlanDays } from './derivePlanDays';
import { createPlanForecast } from './planForecast';

/** The days of a new plan, before any report or session. `request` must be valid. */
export function createPlanDays(request: CreatePlanRequest, nowMs: number): PlanDay[] {
  const { planId, forecast, prefersAfternoon = false, ...fields } = request;
  const plan = { ...fields, id: planId, prefersAfternoon, createdAt: toInstant(nowMs) };
  const planForecast = createPlanForecast({ plan, forecast, nowMs });
  return derivePlanDays({
    plan,
    planForecast,
    skinReports: [],
    restDays: [],
    sessionLogs: [],
    nowMs,
  });
}
