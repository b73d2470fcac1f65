import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { FakePosition } from './fakes/fakeLocation';
import type { PhotoSource } from './launchOptions';
import { SYSTEM_CLOCK_ORIGIN, type ClockOrigin } from './scaledClock';

export const DEV_SETTINGS_KEY = 'dev-settings';

/** The camera operation that fails. */
export type CameraFault = 'start' | 'capture';

/** What the dev panel has set. A null `location` or `photo` leaves the host's own in place. */
export interface DevSettings {
  clockOrigin: ClockOrigin;
  isOffline: boolean;
  isLocked: boolean;
  location: FakePosition | null;
  photo: PhotoSource | null;
  cameraFault: CameraFault | null;
  hasAppliedLaunchOptions: boolean;
}

export const useDevSettings = create<DevSettings>()(
  persist(
    (): DevSettings => ({
      clockOrigin: SYSTEM_CLOCK_ORIGIN,
      isOffline: false,
      isLocked: false,
      location: null,
      photo: null,
      cameraFault: null,
      hasAppliedLaunchOptions: false,
    }),
    { name: DEV_SETTINGS_KEY, storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
