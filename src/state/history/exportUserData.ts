import { toInstant } from '../../engine/time';
import { RECORD_TYPES } from '../../schemas/records';
import type { AppState } from '../createAppState';

/** Opens the share sheet for a JSON file of all the user's records. It holds no photo or token. */
export function exportUserData(appState: AppState): Promise<void> {
  const { services, records, account, entitlement, preferences } = appState;
  const exportedAt = toInstant(services.clock.getTime());
  const content = {
    exportedAt,
    user: account.store.getState().user,
    entitlement: entitlement.store.getState().entitlement,
    preferences: preferences.store.getState(),
    records: Object.fromEntries(RECORD_TYPES.map((type) => [type, records.getRecords(type)])),
    unreadableRecords: records.getUnreadableLines(),
  };
  const fileName = `sunpace-${exportedAt.slice(0, 10)}.json`;
  return services.system.shareJsonFile(fileName, JSON.stringify(content, null, 2));
}
