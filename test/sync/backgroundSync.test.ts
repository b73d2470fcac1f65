import { expect, onTestFinished, test, vi } from 'vitest';

import { MINUTE_MS, SECOND_MS } from '../../src/engine/time';
import { buildSessionLog, buildStoredRecord } from './buildRecords';
import { buildSignIn, createPhone, restartPhone, syncInOrder } from './createPhone';
import { setUpSyncServer } from './setUpSyncServer';

const { createSignedInPhone, createPhonePair } = setUpSyncServer();

function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 30_000 });
}

async function startSync(phone) {
  onTestFinished(phone.sync.start());
  await phone.sync.syncRecords();
}

test('an edit is uploaded a second later', async () => {
  const phone = await createSignedInPhone();
  await startSync(phone);

  await phone.records.saveRecords({ sessionLog: [buildSessionLog()] });
  await phone.services.clock.advanceTime(SECOND_MS);

  await waitUntil(() => phone.sync.getUnsyncedCount() === 0);
  expect((await phone.api.pullRecords(0)).records).toHaveLength(1);
});

test('an offline edit is uploaded when the connection returns', async () => {
  const phone = await createSignedInPhone();
  phone.services.connectivity.setOnline(false);
  await phone.records.saveRecords({ sessionLog: [buildSessionLog()] });
  await startSync(phone);
  expect(phone.sync.store.getState()).toMatchObject({
    error: 'needsConnection',
    lastSyncedAt: null,
  });

  phone.services.connectivity.setOnline(true);

  await waitUntil(() => phone.sync.store.getState().error === null);
  expect(phone.sync.getUnsyncedCount()).toBe(0);
});

test("another phone's edit arrives on return to the foreground", async () => {
  const [phoneA, phoneB] = await createPhonePair();
  await startSync(phoneB);
  phoneB.services.appLifecycle.setForeground(false);
  const sessionLog = buildSessionLog();
  await phoneA.records.saveRecords({ sessionLog: [sessionLog] });
  await phoneA.sync.syncRecords();

  phoneB.services.appLifecycle.setForeground(true);

  expect(await waitUntil(() => phoneB.records.getRecords('sessionLog')[0])).toEqual(sessionLog);
});

test('a failing server is retried at doubling intervals', async () => {
  const requestTimes = [];
  const phone = await createPhone({
    signIn: buildSignIn(),
    now: 0,
    fetch: async () => {
      requestTimes.push(phone.services.clock.getTime() / SECOND_MS);
      return Response.json({ code: 'service_unavailable', message: '' }, { status: 503 });
    },
  });
  onTestFinished(phone.sync.start());

  await phone.services.clock.advanceTime(MINUTE_MS);

  expect(requestTimes).toEqual([0, 5, 15, 35]);
  expect(phone.sync.store.getState().error).toBe('server');
});

test("the echo of a phone's own upload leaves its arrays unchanged", async () => {
  const phone = await createSignedInPhone();
  await phone.records.saveRecords({ sessionLog: [buildSessionLog()] });
  const sessionLogs = phone.records.getRecords('sessionLog');

  await phone.sync.syncRecords();

  expect(phone.records.getRecords('sessionLog')).toBe(sessionLogs);
});

test('a download that cannot be stored is downloaded again after a restart', async () => {
  const [phoneA, phoneB] = await createPhonePair();
  await phoneA.records.saveRecords({ sessionLog: [buildSessionLog()] });
  phoneB.services.storage.isFull = true;
  await syncInOrder(phoneA, phoneB);
  expect(phoneB.sync.store.getState().error).toBe('storage');

  phoneB.services.storage.isFull = false;
  const restartedPhone = await restartPhone(phoneB);
  await restartedPhone.sync.syncRecords();

  expect(restartedPhone.records.getRecords('sessionLog')).toHaveLength(1);
});

test('a record that was damaged on the phone returns from the account', async () => {
  const phone = await createSignedInPhone();
  const sessionLog = buildSessionLog();
  await phone.records.saveRecords({ sessionLog: [sessionLog] });
  await phone.sync.syncRecords();
  phone.services.storage.entries.set(`user/${phone.userId}/records/sessionLog/0`, '{"type":"ses');

  const restartedPhone = await restartPhone(phone);
  await restartedPhone.sync.syncRecords();

  expect(restartedPhone.records.getRecords('sessionLog')).toEqual([sessionLog]);
});

test('a record that the server refuses stays unsynced and blocks no other', async () => {
  const phone = await createSignedInPhone();
  const fields = { text: 'x'.repeat(20_000) };
  const line = { type: 'note', id: 'a', formatVersion: 1, ordinal: 1, fields, isUnsynced: true };
  phone.services.storage.entries.set(`user/${phone.userId}/records/note/0`, JSON.stringify(line));
  const restartedPhone = await restartPhone(phone);
  await restartedPhone.records.saveRecords({ sessionLog: [buildSessionLog()] });

  await restartedPhone.sync.syncRecords();

  expect(restartedPhone.sync.getUnsyncedCount()).toBe(1);
  expect(restartedPhone.sync.store.getState().error).toBe('rejected');
  expect((await phone.api.pullRecords(0)).records).toMatchObject([{ type: 'sessionLog' }]);
});

test('an edit keeps the fields that a later release added', async () => {
  const phone = await createSignedInPhone();
  const sessionLog = buildSessionLog();
  const record = buildStoredRecord('sessionLog', sessionLog);
  await phone.api.pushRecords([{ ...record, fields: { ...record.fields, surface: 'sand' } }]);
  await phone.sync.syncRecords();

  await phone.records.saveRecords({ sessionLog: [{ ...sessionLog, reapplyCount: 1 }] });
  await phone.sync.syncRecords();

  const { records } = await phone.api.pullRecords(0);
  expect(records).toMatchObject([{ fields: { surface: 'sand', reapplyCount: 1 } }]);
});
