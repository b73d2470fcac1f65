import { toInstant } from '../../engine/time';
import type { PlanDay } from '../../schemas/plan';
import type { AppState } from '../createAppState';

export function saveRestDay({ records, services }: AppState, { planId, date }: PlanDay) {
  const createdAt = toInstant(services.clock.getTime());
  return records.saveRecords({ restDay: [{ id: services.createId(), planId, date, createdAt }] });
}

/** Deletes every record of the date, since two phones can each have saved one. */
export function deleteRestDay({ records }: AppState, { planId, date }: PlanDay) {
  const restDays = records
    .getRecords('restDay')
    .filter((restDay) => restDay.planId === planId && restDay.date === date);
  return records.deleteRecords({ restDay: restDays.map(({ id }) => id) });
}
