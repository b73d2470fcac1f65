import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAppState } from '../AppStateContext';
import type { SyncState } from './createSync';

export interface SyncStatus extends SyncState {
  unsyncedCount: number;
}

export function useSyncStatus(): SyncStatus {
  const { records, sync } = useAppState();
  const syncState = useStore(
    sync.store,
    useShallow((state) => state),
  );
  const unsyncedCount = useSyncExternalStore(records.subscribe, sync.getUnsyncedCount);
  return { ...syncState, unsyncedCount };
}
