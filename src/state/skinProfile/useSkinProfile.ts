import { useSyncExternalStore } from 'react';

import type { SkinProfile } from '../../schemas/skin';
import { useAppState } from '../AppStateContext';
import { getSkinProfile } from './getSkinProfile';

export function useSkinProfile(): SkinProfile | null {
  const { records } = useAppState();
  return useSyncExternalStore(records.subscribe, () => getSkinProfile(records));
}
