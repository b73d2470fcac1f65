import { useStore } from 'zustand';

import type { DevicePreferences } from '../../schemas/settings';
import { useAppState } from '../AppStateContext';

export function useDevicePreferences(): DevicePreferences {
  return useStore(useAppState().preferences.store);
}
