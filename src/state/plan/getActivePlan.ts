import type { RecordStore } from '../records/createRecordStore';
import { getPlanSnapshot, type PlanSnapshot } from './getPlanSnapshot';

/** The plan that is running or yet to start. Null after its last date. */
export function getActivePlan(records: RecordStore, nowMs: number): PlanSnapshot | null {
  const plan = records.getRecords('plan').find(({ status }) => status === 'active');
  const snapshot = plan && getPlanSnapshot(records, plan, nowMs);
  return snapshot?.status === 'active' ? snapshot : null;
}
