import type { Unsubscribe } from '../../../src/services/types';

export interface Emitter<Value> {
  addListener: (listener: (value: Value) => void) => Unsubscribe;
  emitValue: (value: Value) => void;
  hasListeners: () => boolean;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitValue(value) {
      for (const listener of [...listeners]) listener(value);
    },
    hasListeners: () => listeners.size > 0,
  };
}
