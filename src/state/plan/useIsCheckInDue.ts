import { getCheckInAvailability } from '../../engine/checkIn/checkInAvailability';
import { useRecords } from '../records/useRecords';
import type { PlanSnapshot } from './getPlanSnapshot';

export function useIsCheckInDue({ plan, todayDate }: PlanSnapshot): boolean {
  return getCheckInAvailability(plan, useRecords('checkIn'), todayDate) === 'available';
}
