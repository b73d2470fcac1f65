import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { useAlertAccess } from '../../state/alerts/useAlertAccess';
import { useAppState } from '../../state/AppStateContext';
import { ignoreError } from '../../state/createTaskQueue';
import { type PlanDraft, startPlan } from '../../state/plan/planDraft';

/** Stores `draft` and opens Plan Detail. */
export function useStartPlan(draft: PlanDraft) {
  const appState = useAppState();
  const router = useRouter();
  const { promptForPermission } = useAlertAccess();
  return useMutation({
    mutationFn: async () => {
      // iOS refuses to schedule reminders until it has permission. A plan works without them.
      await promptForPermission().catch(ignoreError);
      await startPlan(appState, draft);
    },
    onSuccess: () => router.dismissTo('/plan'),
  });
}
