import { createStore } from 'zustand/vanilla';

import { SECOND_MS, toInstant } from '../../engine/time';
import type { StoredRecord } from '../../schemas/records';
import { ApiRequestError, isConnectionError } from '../../services/api/ApiRequestError';
import type { ApiClient } from '../../services/api/createApiClient';
import type { CancelTimer } from '../../services/clock/Clock';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/types';
import type { Account } from '../account/createAccount';
import { addResumeListener, combineUnsubscribes } from '../addResumeListener';
import { createRetryTimer } from '../createRetryTimer';
import { createTaskQueue } from '../createTaskQueue';
import type { UserDataStore } from '../records/createUserDataStore';
import { exchangeRecords } from './exchangeRecords';
import { getSyncProgress, updateSyncProgress } from './syncProgress';

/** Edits within this time of the first share one request. */
const EDIT_DELAY_MS = SECOND_MS;

export interface SyncState {
  isSyncing: boolean;
  lastSyncedAt: string | null;
  /** "rejected": the server refused some records and stored the rest. */
  error: 'needsConnection' | 'server' | 'storage' | 'rejected' | null;
}

interface SyncDependencies {
  services: Services;
  api: ApiClient;
  account: Account;
  userDataStore: UserDataStore;
}

export type Sync = ReturnType<typeof createSync>;

function classifyError(error: unknown): SyncState['error'] {
  if (isConnectionError(error)) return 'needsConnection';
  return error instanceof ApiRequestError ? 'server' : 'storage';
}

export function createSync({ services, api, account, userDataStore }: SyncDependencies) {
  const { clock, connectivity } = services;
  const enqueueTask = createTaskQueue();
  const retryTimer = createRetryTimer(clock, () => void syncRecords());
  let queuedRun: Promise<void> | null = null;
  let isStarted = false;

  /** Records whose latest edit the account does not hold. 0 for a signed-out visitor. */
  function getUnsyncedCount(): number {
    const userData = userDataStore.getCurrentData();
    return userData.userId === null ? 0 : userData.getUnsyncedCount();
  }

  const getLastSyncedAt = () => getSyncProgress(userDataStore.getCurrentData()).lastSyncedAt;
  const store = createStore<SyncState>(() => ({
    isSyncing: false,
    lastSyncedAt: getLastSyncedAt(),
    error: null,
  }));
  userDataStore.subscribe(() => store.setState({ lastSyncedAt: getLastSyncedAt() }));
  account.store.subscribe(() => store.setState({ error: null }));

  async function runSync() {
    queuedRun = null;
    const { token } = account.store.getState();
    if (token === null) return;
    const userData = userDataStore.getCurrentData();
    const rejectedRecords = new Set<StoredRecord>();
    const isSameToken = () => account.store.getState().token === token;
    const assertSameToken = () => {
      if (!isSameToken()) throw new Error('the token changed during the sync');
    };

    store.setState({ isSyncing: true });
    try {
      await exchangeRecords({ api, userData, rejectedRecords, assertSameToken });
      assertSameToken();
      updateSyncProgress(userData, { lastSyncedAt: toInstant(clock.getTime()) });
      await userData.commitChanges();
      store.setState({ error: rejectedRecords.size > 0 ? 'rejected' : null });
      retryTimer.cancelRetry();
    } catch (error) {
      if (!isSameToken()) return;
      store.setState({ error: classifyError(error) });
      const retryAfterSeconds = error instanceof ApiRequestError ? error.retryAfterSeconds : null;
      if (isStarted && connectivity.isOnline()) {
        retryTimer.scheduleRetry((retryAfterSeconds ?? 0) * SECOND_MS);
      }
    } finally {
      store.setState({ isSyncing: false });
    }
  }

  /** Resolves after a run that started after this call. Never rejects: `store` holds the error. */
  function syncRecords(): Promise<void> {
    queuedRun ??= enqueueTask(runSync);
    return queuedRun;
  }

  /** Syncs now, after edits, on sign-in, on return to the foreground and on reconnection. */
  function start(): Unsubscribe {
    let cancelEditTimer: CancelTimer | null = null;
    let unsyncedCount = getUnsyncedCount();
    const stopWatchingEdits = userDataStore.subscribe(() => {
      const previousCount = unsyncedCount;
      unsyncedCount = getUnsyncedCount();
      const hasNewEdit = unsyncedCount > previousCount;
      if (!hasNewEdit || cancelEditTimer || retryTimer.isRetrying()) return;
      cancelEditTimer = clock.scheduleCallback(clock.getTime() + EDIT_DELAY_MS, () => {
        cancelEditTimer = null;
        void syncRecords();
      });
    });
    isStarted = true;
    void syncRecords();

    return combineUnsubscribes([
      stopWatchingEdits,
      addResumeListener(services, account, () => void syncRecords()),
      retryTimer.cancelRetry,
      () => {
        isStarted = false;
        cancelEditTimer?.();
      },
    ]);
  }

  return { store, getUnsyncedCount, syncRecords, start };
}
