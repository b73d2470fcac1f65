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
import { loadForecastCache, type ForecastCache } from './forecast/loadForecastCache';
import { loadDeviceLocation, type DeviceLocation } from './location/loadDeviceLocation';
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
  forecastCache: ForecastCache;
  deviceLocation: DeviceLocation;
  writeQueue: WriteQueue;
  /** Starts locating, sync and entitlement checks. The returned function stops them. */
  start: () => Unsubscribe;
}

/** Loads the stored state without a network request. Rejects only if storage cannot be read. */
export async function createAppState(services: Services): Promise<AppState> {
  const writeQueue = createWriteQueue(services);
  const [preferences, credentials, forecastCache, deviceLocation] = await Promise.all([
    loadPreferences(services.storage, writeQueue),
    loadCredentials(services),
    loadForecastCache(services.storage, writeQueue),
    loadDeviceLocation(services, writeQueue),
  ]);
  const userId = credentials.user?.id ?? null;
  const userDataStore = await createUserDataStore(services, writeQueue, userId);

  const api = createApiClient(services, {
    getToken: () => account.store.getState().token,
    onTokenRejected: (token) => account.expireToken(token),
    onAccountDeleted: (token) => account.eraseDeletedAccount(token),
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
  account.store.subscribe(({ user }, { user: previousUser }) => {
    if (previousUser && user?.id !== previousUser.id) {
      forecastCache.removeDistantForecasts(deviceLocation.store.getState().coordinates);
    }
  });
  const start = () =>
    combineUnsubscribes([deviceLocation.start(), sync.start(), entitlement.start()]);

  return {
    services,
    api,
    records,
    account,
    entitlement,
    preferences,
    sync,
    forecastCache,
    deviceLocation,
    writeQueue,
    start,
  };
}
