import type { Connectivity } from '../../../src/services/connectivity/Connectivity';
import type { Services } from '../../../src/services/Services';
import { createEmitter } from './emitter';

export interface FakeConnectivity extends Connectivity {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeConnectivity(isInitiallyOnline = true): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isOnline = isInitiallyOnline;
  return {
    isOnline: () => isOnline,
    addChangeListener: changes.addListener,
    setOnline(newValue) {
      if (newValue === isOnline) return;
      isOnline = newValue;
      changes.emitValue(isOnline);
    },
  };
}

/** Rejects, as the phone's `fetch` does, while `connectivity` is offline. */
export function createOfflineAwareFetch(
  fetch: Services['fetch'],
  connectivity: Connectivity,
): Services['fetch'] {
  return async (url, init) => {
    if (!connectivity.isOnline()) throw new TypeError('Network request failed');
    return fetch(url, init);
  };
}
