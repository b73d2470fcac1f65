import { expect, test } from 'vitest';

import { createAppState } from '../../src/state/createAppState';
import { getSettings } from '../../src/state/settings/getSettings';
import { updateSettings } from '../../src/state/settings/updateSettings';
import { getSkinProfile } from '../../src/state/skinProfile/getSkinProfile';
import { buildSessionLog, buildSkinProfile, buildSkinReport, CANCUN, MALAGA } from './buildRecords';
import { createFaultyNetwork } from './createFaultyNetwork';
import {
  addPhoto,
  buildSignIn,
  createPhone,
  getHistory,
  restartPhone,
  syncInOrder,
} from './createPhone';
import { setUpSyncServer } from './setUpSyncServer';

const { getServer, createSignedInPhone, createPhonePair } = setUpSyncServer();

function getUserKeys({ services: { storage } }) {
  return [...storage.entries.keys()].filter((key) => key.includes('user'));
}

function scheduleReminder({ services: { notifier, clock } }) {
  const content = { id: 'morning', title: 'Check in', body: '', route: '/', category: 'reminder' };
  return notifier.scheduleNotification({ ...content, triggerTime: clock.getTime() + 60_000 });
}

test('a second user on the phone sees and uploads nothing of the first', async () => {
  const phone = await createSignedInPhone();
  await phone.records.saveRecords({ sessionLog: [buildSessionLog()] });
  await updateSettings(phone, { manualLocation: CANCUN });
  await scheduleReminder(phone);

  await phone.account.signOut();
  expect(Object.values(getHistory(phone)).flat()).toEqual([]);
  await phone.account.completeSignIn(await getServer().signIn());
  await phone.sync.syncRecords();

  expect(Object.values(getHistory(phone)).flat()).toEqual([]);
  expect((await phone.api.pullRecords(0)).records).toEqual([]);
  expect(phone.services.notifier.getPendingNotifications()).toEqual([]);
});

test('unsynced records wait through sign-out and a restart for the next sign-in', async () => {
  const [phoneA, phoneB] = await createPhonePair();
  const sessionLog = buildSessionLog();
  await phoneA.records.saveRecords({ sessionLog: [sessionLog] });
  await phoneA.account.signOut();

  const restartedPhone = await restartPhone(phoneA);
  await restartedPhone.account.completeSignIn(await getServer().signIn({ email: phoneA.email }));
  await syncInOrder(restartedPhone, phoneB);

  expect(phoneB.records.getRecords('sessionLog')).toEqual([sessionLog]);
});

test("a change of user during a sync sends none of the first user's records to the second", async () => {
  const network = createFaultyNetwork();
  const [signIn, secondSignIn] = [await getServer().signIn(), await getServer().signIn()];
  const phone = await createPhone({ signIn, apiBaseUrl: getServer().url, fetch: network.fetch });
  await phone.records.saveRecords({
    sessionLog: Array.from({ length: 150 }, () => buildSessionLog()),
  });
  network.inFlightActions.push(() => phone.account.completeSignIn(secondSignIn));

  await phone.sync.syncRecords();

  expect((await phone.api.pullRecords(0)).records).toEqual([]);
});

test('an expired token asks for sign-in and keeps unsynced records for it', async () => {
  const [phoneA, phoneB] = await createPhonePair();
  const sessionLog = buildSessionLog();
  await phoneA.records.saveRecords({ sessionLog: [sessionLog] });
  await getServer().server.inject({
    method: 'POST',
    url: '/auth/sign-out',
    headers: phoneA.headers,
  });

  await phoneA.sync.syncRecords();
  expect(phoneA.account.store.getState()).toMatchObject({
    user: { id: phoneA.userId },
    token: null,
  });
  expect(phoneA.sync.getUnsyncedCount()).toBe(1);

  await phoneA.account.completeSignIn(await getServer().signIn({ email: phoneA.email }));
  await syncInOrder(phoneA, phoneB);
  expect(phoneB.records.getRecords('sessionLog')).toEqual([sessionLog]);
});

test('a token that an earlier install left in the Keychain is not used', async () => {
  const { services } = await createSignedInPhone();
  services.storage.entries.clear();

  const { account } = await createAppState(services);

  expect(account.store.getState()).toEqual({ user: null, token: null });
});

test("a visitor's data moves into a new account", async () => {
  const phone = await createPhone({ apiBaseUrl: getServer().url });
  await updateSettings(phone, { manualLocation: CANCUN });
  await phone.records.saveRecords({
    skinProfile: [buildSkinProfile()],
    skinReport: [buildSkinReport()],
  });
  const guestHistory = getHistory(phone);
  const signIn = await getServer().signIn();

  await phone.account.completeSignIn(signIn);
  const secondPhone = await createSignedInPhone(signIn.user.email!);
  await syncInOrder(phone, secondPhone);
  await phone.account.signOut();

  expect(getHistory(secondPhone)).toEqual(guestHistory);
  expect(Object.values(getHistory(await restartPhone(phone))).flat()).toEqual([]);
});

test("a visitor's settings fill in, and do not overwrite, the account's", async () => {
  const accountPhone = await createSignedInPhone();
  await updateSettings(accountPhone, { manualLocation: MALAGA });
  await accountPhone.sync.syncRecords();
  const phone = await createPhone({ apiBaseUrl: getServer().url });
  await updateSettings(phone, { manualLocation: null });
  await updateSettings(phone, { manualLocation: CANCUN, voiceOn: false });

  await phone.account.completeSignIn(await getServer().signIn({ email: accountPhone.email }));
  await phone.sync.syncRecords();

  expect(getSettings(phone.records)).toMatchObject({ manualLocation: MALAGA, voiceOn: false });
});

/** A visitor who picked `fitzpatrick` signs in to an account whose latest profile is type IV. */
async function signInWithVisitorType(fitzpatrick) {
  const accountPhone = await createSignedInPhone();
  await accountPhone.records.saveRecords({
    skinProfile: [buildSkinProfile({ fitzpatrick: 1 }), buildSkinProfile({ fitzpatrick: 4 })],
  });
  const visitorPhone = await createPhone({ apiBaseUrl: getServer().url });
  await visitorPhone.records.saveRecords({
    skinProfile: [buildSkinProfile({ fitzpatrick: 1 }), buildSkinProfile({ fitzpatrick })],
  });
  const signIn = await getServer().signIn({ email: accountPhone.email });
  await visitorPhone.account.completeSignIn(signIn);
  await syncInOrder(accountPhone, visitorPhone, accountPhone);
  return [accountPhone, visitorPhone];
}

const getSkinType = ({ records }) => getSkinProfile(records)?.fitzpatrick;

test.each([
  [2, 2],
  [5, 4],
])("a visitor's type %i and the account's type 4 give type %i", async (visitorType, expected) => {
  const phones = await signInWithVisitorType(visitorType);

  expect(phones.map(getSkinType)).toEqual([expected, expected]);
});

test("a profile saved after sign-in replaces the visitor's lighter one", async () => {
  const phones = await signInWithVisitorType(2);

  await phones[0].records.saveRecords({ skinProfile: [buildSkinProfile({ fitzpatrick: 3 })] });
  await syncInOrder(...phones);

  expect(phones.map(getSkinType)).toEqual([3, 3]);
});

test('deleting the account erases its rows, records, local values, photos and alerts', async () => {
  const phone = await createSignedInPhone();
  await phone.records.saveRecords({ sessionLog: [buildSessionLog()] });
  await phone.sync.syncRecords();
  await scheduleReminder(phone);
  addPhoto(phone, 'selfie');

  await phone.account.deleteAccount();

  const { secureStorage, photoStore, notifier } = phone.services;
  const { rows } = await getServer().database.$client.query(
    'select id from sync_records where user_id = $1',
    [phone.userId],
  );
  expect(rows).toEqual([]);
  expect([...getUserKeys(phone), ...secureStorage.entries, ...photoStore.photos]).toEqual([]);
  expect(notifier.getPendingNotifications()).toEqual([]);
});

test('deleting the account erases records that were not read since the launch', async () => {
  const phone = await createSignedInPhone();
  await phone.records.saveRecords({ sessionLog: [buildSessionLog()] });

  await (await restartPhone(phone)).account.deleteAccount();

  const keys = [...phone.services.storage.entries.keys()];
  expect(keys.filter((key) => key.includes(phone.userId))).toEqual([]);
});

test('a sync in flight stores nothing after the account is deleted', async () => {
  const network = createFaultyNetwork();
  const phoneA = await createSignedInPhone();
  await phoneA.records.saveRecords({ sessionLog: [buildSessionLog()] });
  await phoneA.sync.syncRecords();
  const signIn = await getServer().signIn({ email: phoneA.email });
  const phoneB = await createPhone({ signIn, apiBaseUrl: getServer().url, fetch: network.fetch });
  network.inFlightActions.push(phoneB.account.deleteAccount);

  await phoneB.sync.syncRecords();

  expect(getUserKeys(phoneB)).toEqual([]);
});

test('deleting the account offline fails and erases nothing', async () => {
  const phone = await createSignedInPhone();
  await phone.records.saveRecords({ sessionLog: [buildSessionLog()] });
  phone.services.connectivity.setOnline(false);

  await expect(phone.account.deleteAccount()).rejects.toMatchObject({ kind: 'offline' });

  expect((await restartPhone(phone)).records.getRecords('sessionLog')).toHaveLength(1);
});

test('a deletion whose response was lost succeeds when it is repeated', async () => {
  const network = createFaultyNetwork();
  const signIn = await getServer().signIn();
  const phone = await createPhone({ signIn, apiBaseUrl: getServer().url, fetch: network.fetch });
  await phone.records.saveRecords({ sessionLog: [buildSessionLog()] });
  network.faults.push('dropResponse');
  await expect(phone.account.deleteAccount()).rejects.toMatchObject({ kind: 'offline' });

  await phone.account.deleteAccount();

  expect(getUserKeys(phone)).toEqual([]);
});

test("another phone erases a deleted account's records and photos at its next sync", async () => {
  const [phoneA, phoneB] = await createPhonePair();
  await phoneB.records.saveRecords({ sessionLog: [buildSessionLog()] });
  addPhoto(phoneB, 'selfie');
  await phoneA.account.deleteAccount();

  await phoneB.sync.syncRecords();

  await expect.poll(() => getUserKeys(phoneB)).toEqual([]);
  expect([...phoneB.services.photoStore.photos]).toEqual([]);
});

test('a phone keeps its records when the server has lost the account', async () => {
  const { user } = await getServer().signIn();
  const signIn = buildSignIn(user.email!);
  const phone = await createPhone({ signIn, apiBaseUrl: getServer().url });
  await phone.records.saveRecords({ sessionLog: [buildSessionLog()] });
  await phone.sync.syncRecords();

  await phone.account.completeSignIn(await getServer().signIn({ email: user.email! }));

  expect(getUserKeys(phone)).toContain(`user/${signIn.user.id}/records/sessionLog/0`);
});
