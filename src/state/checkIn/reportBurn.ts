import { toInstant } from '../../engine/time';
import type { AppState } from '../createAppState';
import { getActivePlan } from '../plan/getActivePlan';

export const BURN_REDNESS = 2;

/** Stores redness that the user reports without a photo. It needs no connection or subscription. */
export function reportBurn(
  { services, records }: AppState,
  date: string,
  redness = BURN_REDNESS,
): Promise<void> {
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
  return records.saveRecords({ skinReport: [report] });
}
