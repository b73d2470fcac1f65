import { useStore } from 'zustand';

import { useAppState } from '../AppStateContext';
import type { DeviceLocationState } from './loadDeviceLocation';

export function useDeviceLocation(): DeviceLocationState {
  return useStore(useAppState().deviceLocation.store);
}
