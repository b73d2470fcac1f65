import { createStore } from 'zustand/vanilla';

import { devicePreferencesSchema, type DevicePreferences } from '../../schemas/settings';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import type { WriteQueue } from '../storage/createWriteQueue';
import { readStoredValue } from '../storage/readStoredValue';

const PREFERENCES_KEY = 'device/preferences';

export type Preferences = Awaited<ReturnType<typeof loadPreferences>>;

export async function loadPreferences(storage: KeyValueStorage, writeQueue: WriteQueue) {
  const storedPreferences = await readStoredValue(
    storage,
    PREFERENCES_KEY,
    devicePreferencesSchema,
  );
  const store = createStore(() => storedPreferences ?? devicePreferencesSchema.parse({}));

  return {
    store,
    updatePreferences(patch: Partial<DevicePreferences>): Promise<void> {
      store.setState(patch);
      writeQueue.queueValue(PREFERENCES_KEY, JSON.stringify(store.getState()));
      return writeQueue.flushWrites();
    },
  };
}
