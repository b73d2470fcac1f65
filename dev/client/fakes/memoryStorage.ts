import type { KeyValueStorage, SecureStorage } from '../../../src/services/storage/KeyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** While true, every write rejects, as on a full disk. */
  isFull: boolean;
}

export function createMemoryStorage(entries = new Map<string, string>()): MemoryStorage {
  const storage: MemoryStorage = {
    entries,
    isFull: false,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null] as const),
    async multiSet(newEntries) {
      if (storage.isFull) throw new Error('database or disk is full');
      for (const [key, value] of newEntries) entries.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) entries.delete(key);
    },
  };
  return storage;
}

export interface MemorySecureStorage extends SecureStorage {
  entries: Map<string, string>;
}

export function createMemorySecureStorage(
  entries = new Map<string, string>(),
): MemorySecureStorage {
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    async setItem(key, value) {
      // expo-secure-store rejects any other character in a key.
      if (!/^[\w.-]+$/.test(key)) throw new Error(`invalid secure storage key: ${key}`);
      entries.set(key, value);
    },
    removeItem: async (key) => void entries.delete(key),
  };
}
