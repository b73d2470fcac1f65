import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAppState } from '../AppStateContext';
import type { EntitlementState } from './createEntitlementManager';

export function useEntitlement(): EntitlementState {
  return useStore(
    useAppState().entitlement.store,
    useShallow((state) => state),
  );
}
