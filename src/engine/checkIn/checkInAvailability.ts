import type { CheckIn } from '../../schemas/checkIn';
import type { Plan } from '../../schemas/plan';
import { getPlanEndDate } from '../plan/planCalendar';

export type CheckInAvailability = 'available' | 'alreadyDone' | 'planNotStarted' | 'planEnded';

/** An active plan takes one check-in on each of its dates, rest days included. */
export function getCheckInAvailability(
  plan: Pick<Plan, 'id' | 'status' | 'startDate' | 'days'>,
  checkIns: readonly Pick<CheckIn, 'planId' | 'date'>[],
  date: string,
): CheckInAvailability {
  if (plan.status !== 'active' || date > getPlanEndDate(plan)) return 'planEnded';
  if (date < plan.startDate) return 'planNotStarted';
  const isDone = checkIns.some((checkIn) => checkIn.planId === plan.id && checkIn.date === date);
  return isDone ? 'alreadyDone' : 'available';
}
