import type { z } from 'zod';

import type { Unsubscribe } from '../../services/types';
import type { UserDataStore } from './createUserDataStore';
import { decodeLocalValue, encodeLocalValue, type LocalValueMigrations } from './localValueFormat';
import { commitAfterRender, quarantineLines } from './unreadableRecords';

/** A value of the current user that stays on this phone and is erased with the account. */
export interface LocalValue<Value> {
  /** Null if unset, or unreadable and set aside. The same object until the value changes. */
  getValue: () => Value | null;
  /** Applies at once and resolves when the value is on disk. Null removes it. */
  setValue: (value: Value | null) => Promise<void>;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** `name` is part of a storage key and holds no slash. */
export function createLocalValue<Value>(
  userDataStore: UserDataStore,
  name: string,
  schema: z.ZodType<Value>,
  migrations: LocalValueMigrations = [],
): LocalValue<Value> {
  let cachedText: string | undefined;
  let cachedValue: Value | null = null;

  function getValue(): Value | null {
    const userData = userDataStore.getCurrentData();
    const text = userData.localTexts.get(name);
    if (text !== cachedText) {
      cachedText = text;
      cachedValue = text ? decodeLocalValue(text, schema, migrations) : null;
      if (text && cachedValue === null) {
        quarantineLines(userData, [text]);
        void commitAfterRender(userData);
      }
    }
    return cachedValue;
  }

  return {
    getValue,
    async setValue(value) {
      const userData = userDataStore.getCurrentData();
      const envelope = value === null ? null : encodeLocalValue(schema.parse(value), migrations);
      userData.setLocalValue(name, envelope);
      await userData.commitChanges();
    },
    subscribe(listener) {
      let lastValue = getValue();
      return userDataStore.subscribe(() => {
        if (getValue() === lastValue) return;
        lastValue = getValue();
        listener();
      });
    },
  };
}
