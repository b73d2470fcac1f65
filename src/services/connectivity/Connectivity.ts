import type { Unsubscribe } from '../types';

export interface Connectivity {
  isOnline: () => boolean;
  addChangeListener: (listener: (isOnline: boolean) => void) => Unsubscribe;
}
