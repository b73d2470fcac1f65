import type { AppState } from '../createAppState';

/** Also deletes its check-ins, photos, forecast and rest days. Session logs and skin reports stay. */
export function deletePlan({ records }: AppState, planId: string): Promise<void> {
  return records.deleteRecords({ plan: [planId] });
}
