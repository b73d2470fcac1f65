import { createApiClient, type ApiClient } from '../services/api/createApiClient';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/types';
import { createAccount, type Account } from './account/createAccount';
import { loadCredentials } from './account/credentials';
import { combineUnsubscribes } from './addResumeListener';
import {
  createEntitlementManager,
  type EntitlementManager,
} from './entitlement/createEntitlementManager';
import { loadPreferences, type Preferences } from './preferences/loadPreferences';
import { createRecordStore, type RecordStore } from './records/createRecordStore';
import { createUserDataStore } from './records/createUserDataStore';
import { createWriteQueue, type WriteQueue } from './storage/createWriteQueue';
import { createSync, type Sync } from './sync/createSync';

export interface AppState {
  services: Services;
  api: ApiClient;
  records: RecordStore;
  account: Account;
  entitlement: EntitlementManager;
  preferences: Preferences;
  sync: Sync;
  writeQueue: WriteQueue;
  /** Starts background sync and entitlement checks. The returned function stops them. */
  start: () => Unsubscribe;
}

/** Loads the stored state without a network request. Rejects only if storage cannot be read. */
export async function createAppState(services: Services): Promise<AppState> {
  const writeQueue = createWriteQueue(services);
  const [preferences, credentials] = await Promise.all([
    loadPreferences(services.storage, writeQueue),
    loadCredentials(services),
  ]);
  const userId = credentials.user?.id ?? null;
  const userDataStore = await createUserDataStore(services, writeQueue, userId);

  const api = createApiClient(services, {
    getToken: () => account.store.getState().token,
    onTokenRejected: (token) => account.expireToken(token),
    onEntitlementRequired: () => void entitlement.refreshEntitlement(),
  });
  const records = createRecordStore(userDataStore);
  const account: Account = createAccount({ services, api, userDataStore, writeQueue }, credentials);
  const entitlement: EntitlementManager = createEntitlementManager({
    services,
    api,
    account,
    records,
  });
  const sync = createSync({ services, api, account, userDataStore });
  const start = () => combineUnsubscribes([sync.start(), entitlement.start()]);

  return { services, api, records, account, entitlement, preferences, sync, writeQueue, start };
}
