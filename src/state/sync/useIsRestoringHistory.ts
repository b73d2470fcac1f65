import { useStore } from 'zustand';

import { useAppState } from '../AppStateContext';

/** True during the account's first sync on this phone. */
export function useIsRestoringHistory(): boolean {
  return useStore(
    useAppState().sync.store,
    ({ isSyncing, lastSyncedAt }) => isSyncing && lastSyncedAt === null,
  );
}
