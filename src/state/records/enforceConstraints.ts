import type { UserData } from './createUserData';
import { deleteRecord, patchRecord } from './recordEdits';

const CONSTRAINED_TYPES = ['plan', 'planForecast', 'restDay', 'checkIn'];

function deleteRecordsOfDeletedPlans(userData: UserData): void {
  const isPlanDeleted = (planId: string) =>
    userData.getTable('plan').getEntry(planId)?.record.fields === null;

  for (const { id } of userData.getValues('planForecast')) {
    if (isPlanDeleted(id)) deleteRecord(userData, 'planForecast', id);
  }
  for (const type of ['restDay', 'checkIn'] as const) {
    for (const { id, planId } of userData.getValues(type)) {
      if (isPlanDeleted(planId)) deleteRecord(userData, type, id);
    }
  }
}

function abandonOlderActivePlans(userData: UserData): void {
  const activePlans = userData.getValues('plan').filter(({ status }) => status === 'active');
  for (const { id } of activePlans.slice(0, -1)) {
    patchRecord(userData, 'plan', id, { status: 'abandoned' });
  }
}

/** The skin reports of both stay, so the day's highest redness still applies. */
function deleteOlderCheckInsOfSameDay(userData: UserData): void {
  const latestIds = new Map<string, string>();
  for (const { id, planId, date } of userData.getValues('checkIn')) {
    const olderId = latestIds.get(`${planId} ${date}`);
    if (olderId !== undefined) deleteRecord(userData, 'checkIn', olderId);
    latestIds.set(`${planId} ${date}`, id);
  }
}

/**
 * Restores the rules that span records after a local edit or a merge. Every phone orders records
 * alike, so each makes the same corrections.
 */
export function enforceConstraints(userData: UserData, changedTypes: string[]): void {
  if (!changedTypes.some((type) => CONSTRAINED_TYPES.includes(type))) return;
  deleteRecordsOfDeletedPlans(userData);
  abandonOlderActivePlans(userData);
  deleteOlderCheckInsOfSameDay(userData);
}
