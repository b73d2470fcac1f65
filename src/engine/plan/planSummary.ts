import type { PlanDay } from '../../schemas/plan';
import type { SessionLog } from '../../schemas/session';

/** `totalMinutes` is the front plus back time that ran, partial sessions included. */
export function summarizePlan(planDays: readonly PlanDay[], sessionLogs: readonly SessionLog[]) {
  const planDayIds = new Set<string | null>(planDays.map(({ id }) => id));
  const totalSeconds = sessionLogs
    .filter(({ planDayId }) => planDayIds.has(planDayId))
    .reduce((total, { frontSec, backSec }) => total + frontSec + backSec, 0);
  return {
    doneDayCount: planDays.filter(({ status }) => status === 'done').length,
    sessionDayCount: planDays.filter(({ status }) => status !== 'rest').length,
    totalMinutes: Math.round(totalSeconds / 60),
  };
}
