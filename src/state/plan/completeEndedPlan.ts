import type { AppState } from '../createAppState';
import { getPlanSnapshot } from './getPlanSnapshot';

/** Stores the status "completed" on the active plan once its last date has ended. */
export async function completeEndedPlan({ records, services }: AppState): Promise<void> {
  const plan = records.getRecords('plan').find(({ status }) => status === 'active');
  if (plan && getPlanSnapshot(records, plan, services.clock.getTime())?.status === 'completed') {
    await records.updateRecord('plan', plan.id, { status: 'completed' });
  }
}
