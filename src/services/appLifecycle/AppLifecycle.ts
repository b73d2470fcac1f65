import type { Unsubscribe } from '../types';

export interface AppLifecycle {
  isForeground: () => boolean;
  addChangeListener: (listener: (isForeground: boolean) => void) => Unsubscribe;
}
