import { readdirSync, readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { createSessionStorage } from '../../src/state/session/createSessionStorage';
import { createPhone, getHistory, restartPhone } from './createPhone';

/** One snapshot of a phone's storage per format. The `entries` of a released one never change. */
const SNAPSHOT_DIRECTORY = new URL('./storedFormats/', import.meta.url);

test.each(readdirSync(SNAPSHOT_DIRECTORY))('the storage in %s opens whole', async (fileName) => {
  const snapshot = JSON.parse(readFileSync(new URL(fileName, SNAPSHOT_DIRECTORY), 'utf8'));
  const emptyPhone = await createPhone();
  await emptyPhone.services.storage.multiSet(Object.entries(snapshot.entries));

  const phone = await restartPhone(emptyPhone);

  expect(getHistory(phone)).toMatchObject(snapshot.expectedHistory);
  expect(phone.preferences.store.getState().themeMode).toBe('dark');
  expect(phone.entitlement.store.getState().isEntitled).toBe(true);
  expect(createSessionStorage(phone.records).getValue()?.session.events).toHaveLength(3);
});
