import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useAppState } from '../AppStateContext';

export interface StorageProblem {
  /** A change is in memory but not on disk. It is retried until it succeeds. */
  hasFailedWrite: boolean;
  /** Records set aside as unreadable since `dismissUnreadableRecords` was last called. */
  unreadableRecordCount: number;
  retryWrite: () => Promise<void>;
  dismissUnreadableRecords: () => void;
}

export function useStorageProblem(): StorageProblem {
  const { records, writeQueue } = useAppState();
  return {
    hasFailedWrite: useStore(writeQueue.store, (state) => state.hasFailedWrite),
    unreadableRecordCount: useSyncExternalStore(records.subscribe, records.getUnreadableCount),
    retryWrite: () => writeQueue.flushWrites().catch(() => undefined),
    dismissUnreadableRecords: records.dismissUnreadableRecords,
  };
}
