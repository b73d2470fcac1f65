import { refreshPlanForecast } from '../../engine/plan/refreshPlanForecast';
import type { AppState } from '../createAppState';
import { fetchDestinationForecast } from './fetchDestinationForecast';
import { getActivePlan } from './getActivePlan';

/** Applies the destination's latest forecast. Writes nothing unless a day changed. */
export async function refreshActivePlan(appState: AppState): Promise<void> {
  const { records, services } = appState;
  const requestedPlan = getActivePlan(records, services.clock.getTime())?.plan;
  if (!requestedPlan) return;
  const forecast = await fetchDestinationForecast(appState, requestedPlan.destination);

  // The plan or the user can change while the request is pending.
  const nowMs = services.clock.getTime();
  const activePlan = getActivePlan(records, nowMs);
  if (activePlan?.plan.id !== requestedPlan.id) return;

  const sessionLogs = records.getRecords('sessionLog');
  const planForecast = refreshPlanForecast({ ...activePlan, forecast, sessionLogs, nowMs });
  if (planForecast === activePlan.planForecast) return;
  await records.saveRecords({ planForecast: [planForecast] });
}
