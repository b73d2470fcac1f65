import { toInstant } from '../../engine/time';
import type { AppState } from '../createAppState';
import { ignoreError } from '../createTaskQueue';
import { getActivePlan } from '../plan/getActivePlan';

/**
 * Stores redness that the user reports without a photo, a connection or a subscription. It applies
 * at once, even if its write fails: the write queue shows the failure and retries.
 */
export function reportRedness(
  { services, records }: AppState,
  date: string,
  redness: number,
): void {
  const nowMs = services.clock.getTime();
  const report = {
    id: services.createId(),
    planId: getActivePlan(records, nowMs)?.plan.id ?? null,
    date,
    redness,
    evenness: null,
    tanLevel: null,
    createdAt: toInstant(nowMs),
  };
  records.saveRecords({ skinReport: [report] }).catch(ignoreError);
}
