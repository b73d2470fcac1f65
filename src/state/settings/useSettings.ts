import { useSyncExternalStore } from 'react';

import type { AccountSettings } from '../../schemas/settings';
import { useAppState } from '../AppStateContext';
import { getSettings } from './getSettings';

export function useSettings(): AccountSettings {
  const { records } = useAppState();
  return useSyncExternalStore(records.subscribe, () => getSettings(records));
}
