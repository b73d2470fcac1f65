import { listPlanReminders, type PlanReminder } from '../../engine/plan/planReminders';
import { useEntitlement } from '../entitlement/useEntitlement';
import { useRecords } from '../records/useRecords';
import { useDoseRecords } from '../session/useDoseRecords';
import { useSettings } from '../settings/useSettings';
import { useActivePlan } from './useActivePlan';
import { useRunningSession } from './useRunningSession';

/** The active plan's reminders. There are none without a subscription. */
export function usePlanReminders(): PlanReminder[] {
  const activePlan = useActivePlan();
  const checkIns = useRecords('checkIn');
  const doseRecords = useDoseRecords();
  const settings = useSettings();
  const { isEntitled } = useEntitlement();
  const runningPlanDayId = useRunningSession()?.planDayId ?? null;
  if (!activePlan || !isEntitled) return [];
  return listPlanReminders({ ...activePlan, checkIns, doseRecords, settings, runningPlanDayId });
}
