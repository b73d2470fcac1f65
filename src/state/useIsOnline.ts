import { useSyncExternalStore } from 'react';

import { useServices } from './AppStateContext';

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.addChangeListener, connectivity.isOnline);
}
