import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAppState } from '../AppStateContext';
import type { SyncState } from './createSync';

export function useSyncStatus(): SyncState {
  return useStore(
    useAppState().sync.store,
    useShallow((state) => state),
  );
}
