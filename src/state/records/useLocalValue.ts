import { useSyncExternalStore } from 'react';

import type { LocalValue } from './createLocalValue';

/** `localValue` must be created once, not on each render. */
export function useLocalValue<Value>(localValue: LocalValue<Value>): Value | null {
  return useSyncExternalStore(localValue.subscribe, localValue.getValue);
}
