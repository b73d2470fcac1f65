import { createPlanForecast } from '../../engine/plan/planForecast';
import { getLatestTanLevel } from '../../engine/plan/planStart';
import { toInstant } from '../../engine/time';
import type { Plan, PlanForecast } from '../../schemas/plan';
import type { SkinProfile } from '../../schemas/skin';
import type { AppState } from '../createAppState';
import { activatePlan } from '../history/activatePlan';
import { completeEndedPlan } from './completeEndedPlan';
import { fetchDestinationForecast } from './fetchDestinationForecast';
import { getActivePlan } from './getActivePlan';

export type PlanChoices = Pick<
  Plan,
  'destination' | 'startDate' | 'days' | 'targetShade' | 'prefersAfternoon'
>;

/** The records of a plan that the server has accepted and the user has not yet started. */
export interface PlanDraft {
  plan: Plan;
  planForecast: PlanForecast;
}

/**
 * The days in the response ignore the user's skin reports, so a draft's days are derived on the
 * phone, as those of a stored plan are.
 */
export async function createPlanDraft(
  appState: AppState,
  skinProfile: SkinProfile,
  choices: PlanChoices,
): Promise<PlanDraft> {
  const { api, records, services } = appState;
  const { destination, ...requestFields } = choices;
  const planId = services.createId();
  const profile = {
    fitzpatrick: skinProfile.fitzpatrick,
    tanLevel: getLatestTanLevel(skinProfile, records.getRecords('checkIn')),
  };
  const forecast = await fetchDestinationForecast(appState, destination);
  await api.createPlan({ ...requestFields, planId, profile, forecast });

  const nowMs = services.clock.getTime();
  const plan: Plan = {
    ...choices,
    id: planId,
    profileId: skinProfile.id,
    profile,
    status: 'active',
    createdAt: toInstant(nowMs),
  };
  return { plan, planForecast: createPlanForecast({ plan, forecast, nowMs }) };
}

/** Makes `draft` the active plan. Calling it again after a failed write is safe. */
export async function startPlan(appState: AppState, draft: PlanDraft): Promise<void> {
  const { records, services } = appState;
  const nowMs = services.clock.getTime();
  const previousPlan = getActivePlan(records, nowMs)?.plan;
  const replacement = { status: 'abandoned', replacedAt: toInstant(nowMs) } as const;
  // The edits apply in one tick, so no observer sees the user without a plan.
  await Promise.all([
    previousPlan && previousPlan.id !== draft.plan.id
      ? records.updateRecord('plan', previousPlan.id, replacement)
      : completeEndedPlan(appState),
    activatePlan(appState, draft.plan, draft.planForecast),
  ]);
}
