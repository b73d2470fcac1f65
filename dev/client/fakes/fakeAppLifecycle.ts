import type { AppLifecycle } from '../../../src/services/appLifecycle/AppLifecycle';
import { createEmitter } from './emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground: (isForeground: boolean) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    addChangeListener: changes.addListener,
    setForeground(newValue) {
      if (newValue === isForeground) return;
      isForeground = newValue;
      changes.emitValue(isForeground);
    },
  };
}
