import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { MINUTE_MS } from '../../engine/time';
import { useAppState } from '../AppStateContext';
import { ignoreError } from '../createTaskQueue';
import { useRecords } from '../records/useRecords';
import { useCurrentTime } from '../useCurrentTime';
import { useIsOnline } from '../useIsOnline';
import { completeEndedPlan } from './completeEndedPlan';
import { refreshActivePlan } from './refreshActivePlan';
import { useActivePlan } from './useActivePlan';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

/** Keeps the active plan on its destination's latest forecast, and completes it when it ends. */
export function usePlanMaintenance(): void {
  const appState = useAppState();
  const planForecasts = useRecords('planForecast');
  const activePlanId = useActivePlan()?.plan.id;
  const intervalIndex = Math.floor(useCurrentTime(REFRESH_INTERVAL_MS) / REFRESH_INTERVAL_MS);

  useQuery({
    queryKey: ['planRefresh', activePlanId, intervalIndex],
    queryFn: () => refreshActivePlan(appState).then(() => null),
    enabled: useIsOnline() && activePlanId !== undefined,
    staleTime: Infinity,
    gcTime: 0,
  });

  // `planForecasts` changes when sync delivers a plan that has already ended.
  useEffect(() => {
    // The write queue retries a failed write and reports it.
    completeEndedPlan(appState).catch(ignoreError);
  }, [appState, activePlanId, planForecasts]);
}
