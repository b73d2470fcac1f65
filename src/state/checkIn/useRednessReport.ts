import { useMutation } from '@tanstack/react-query';

import { useAppState } from '../AppStateContext';
import { reportBurn } from './reportBurn';
import { trackPlanChanges } from './trackPlanChanges';

/** Reports redness on `date` without a photo. `result` holds what that changed in the plan. */
export function useRednessReport(date: string) {
  const appState = useAppState();
  const { data, isIdle, mutate } = useMutation({
    mutationFn: async (redness: number) => ({
      redness,
      changes: await trackPlanChanges(appState, () => reportBurn(appState, date, redness)),
    }),
  });
  return {
    result: data,
    submitReport(redness: number) {
      if (isIdle) mutate(redness);
    },
  };
}
