import { expect, test } from 'vitest';

import { activatePlan } from '../../src/state/history/activatePlan';
import { deleteCheckIn } from '../../src/state/history/deleteCheckIn';
import { deletePhoto } from '../../src/state/history/deletePhoto';
import { deletePlan } from '../../src/state/history/deletePlan';
import { getSettings } from '../../src/state/settings/getSettings';
import { updateSettings } from '../../src/state/settings/updateSettings';
import { getSkinProfile } from '../../src/state/skinProfile/getSkinProfile';
import {
  buildCheckIn,
  buildPlan,
  buildPlanForecast,
  buildSessionLog,
  buildSkinProfile,
  buildSkinReport,
} from './buildRecords';
import { addPhoto, getHistory, syncInOrder } from './createPhone';
import { setUpSyncServer } from './setUpSyncServer';

const { createPhonePair } = setUpSyncServer();

/** Both phones hold a plan and a check-in whose photo is on phone A. */
async function createSyncedPair() {
  const [phoneA, phoneB] = await createPhonePair();
  const plan = buildPlan();
  const checkIn = buildCheckIn(plan.id);
  addPhoto(phoneA, checkIn.photoId);
  await activatePlan(phoneA, plan, buildPlanForecast(plan));
  await phoneA.records.saveRecords({ checkIn: [checkIn] });
  await syncInOrder(phoneA, phoneB);
  return { phoneA, phoneB, plan, checkIn };
}

test('a new phone gets the history without a subscription, and no photo', async () => {
  const { phoneA, phoneB, checkIn } = await createSyncedPair();

  expect(getHistory(phoneB)).toEqual(getHistory(phoneA));
  expect(phoneB.records.getRecords('checkIn')).toEqual([checkIn]);
  expect(phoneB.services.photoStore.photos.size).toBe(0);
});

test('a history of several pages arrives whole', async () => {
  const [phoneA, phoneB] = await createPhonePair();
  const sessionLogs = Array.from({ length: 1100 }, () => buildSessionLog());
  await phoneA.records.saveRecords({ sessionLog: sessionLogs });

  await syncInOrder(phoneA, phoneB);

  expect(phoneB.records.getRecords('sessionLog')).toEqual(sessionLogs);
});

test('a check-in deleted on phone A stays deleted when phone B syncs first', async () => {
  const { phoneA, phoneB, checkIn } = await createSyncedPair();
  await deleteCheckIn(phoneA, checkIn.id);

  await syncInOrder(phoneB, phoneA, phoneB);

  expect(phoneA.records.getRecords('checkIn')).toEqual([]);
  expect(phoneB.records.getRecords('checkIn')).toEqual([]);
});

test('a concurrent edit does not undo a deletion', async () => {
  const { phoneA, phoneB, checkIn } = await createSyncedPair();
  await deleteCheckIn(phoneA, checkIn.id);
  await deletePhoto(phoneB, checkIn.photoId!);

  await syncInOrder(phoneA, phoneB, phoneA);

  expect(phoneA.records.getRecords('checkIn')).toEqual([]);
  expect(phoneB.records.getRecords('checkIn')).toEqual([]);
});

test('a photo is removed when another phone deletes its check-in', async () => {
  const { phoneA, phoneB, checkIn } = await createSyncedPair();
  await deleteCheckIn(phoneB, checkIn.id);

  await syncInOrder(phoneB, phoneA);

  expect(phoneA.services.photoStore.photos.size).toBe(0);
});

test('a forecast refresh does not bring back a deleted plan', async () => {
  const { phoneA, phoneB, plan } = await createSyncedPair();
  await deletePlan(phoneA, plan.id);
  await phoneB.records.saveRecords({ plan: [plan], planForecast: [buildPlanForecast(plan, 5)] });

  await syncInOrder(phoneA, phoneB, phoneA);

  expect(getHistory(phoneA)).toMatchObject({ plan: [], planForecast: [], checkIn: [] });
  expect(getHistory(phoneB)).toEqual(getHistory(phoneA));
});

test('a forecast refresh does not reactivate a plan that another phone abandoned', async () => {
  const { phoneA, phoneB, plan } = await createSyncedPair();
  await phoneA.records.updateRecord('plan', plan.id, { status: 'abandoned' });
  await phoneB.records.saveRecords({ plan: [plan], planForecast: [buildPlanForecast(plan, 5)] });

  await syncInOrder(phoneA, phoneB, phoneA);

  expect(getHistory(phoneA)).toMatchObject({
    plan: [{ status: 'abandoned' }],
    planForecast: [buildPlanForecast(plan, 5)],
  });
});

test('concurrent changes to different settings both survive', async () => {
  const [phoneA, phoneB] = await createPhonePair();
  await updateSettings(phoneA, { voiceOn: false });
  await updateSettings(phoneB, { temperatureUnit: 'fahrenheit' });

  await syncInOrder(phoneA, phoneB, phoneA);

  expect(getSettings(phoneA.records)).toMatchObject({
    voiceOn: false,
    temperatureUnit: 'fahrenheit',
  });
  expect(getSettings(phoneB.records)).toEqual(getSettings(phoneA.records));
});

test('two plans started concurrently leave one active', async () => {
  const [phoneA, phoneB] = await createPhonePair();
  await phoneA.records.saveRecords({ plan: [buildPlan()] });
  await phoneB.records.saveRecords({ plan: [buildPlan()] });

  await syncInOrder(phoneA, phoneB, phoneA);

  const statuses = phoneA.records.getRecords('plan').map(({ status }) => status);
  expect(statuses).toEqual(['abandoned', 'active']);
  expect(getHistory(phoneB)).toEqual(getHistory(phoneA));
});

test('two check-ins for one plan day leave one, and both skin reports', async () => {
  const { phoneA, phoneB, plan } = await createSyncedPair();
  const date = '2027-06-16';
  for (const phone of [phoneA, phoneB]) {
    await phone.records.saveRecords({
      checkIn: [buildCheckIn(plan.id, { date })],
      skinReport: [buildSkinReport({ date })],
    });
  }

  await syncInOrder(phoneA, phoneB, phoneA);

  expect(phoneA.records.getRecords('checkIn').filter((item) => item.date === date)).toHaveLength(1);
  expect(phoneA.records.getRecords('skinReport')).toHaveLength(2);
  expect(getHistory(phoneB)).toEqual(getHistory(phoneA));
});

test('the later skin profile counts although its phone has an earlier clock', async () => {
  const [phoneA, phoneB] = await createPhonePair();
  const laterProfile = buildSkinProfile({ fitzpatrick: 4, createdAt: '2020-01-01T00:00:00.000Z' });
  await phoneA.records.saveRecords({ skinProfile: [buildSkinProfile()] });
  await syncInOrder(phoneA, phoneB);
  await phoneB.records.saveRecords({ skinProfile: [laterProfile] });

  await syncInOrder(phoneB, phoneA);

  expect(getSkinProfile(phoneA.records)).toEqual(laterProfile);
});

test('of two concurrent skin profiles the lighter type counts', async () => {
  const [phoneA, phoneB] = await createPhonePair();
  await phoneA.records.saveRecords({
    skinProfile: [buildSkinProfile({ id: 'a', fitzpatrick: 2 })],
  });
  await phoneB.records.saveRecords({
    skinProfile: [buildSkinProfile({ id: 'b', fitzpatrick: 5 })],
  });

  await syncInOrder(phoneA, phoneB, phoneA);

  expect(getSkinProfile(phoneA.records)?.fitzpatrick).toBe(2);
  expect(getSkinProfile(phoneB.records)?.fitzpatrick).toBe(2);
});
