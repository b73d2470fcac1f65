import { expect, test, vi } from 'vitest';

import {
  buildCheckIn,
  buildPlan,
  buildPlanForecast,
  buildSessionLog,
  buildSkinReport,
} from '../../../test/sync/buildRecords';
import { addPhoto, buildSignIn, createPhone, getHistory } from '../../../test/sync/createPhone';
import { activatePlan } from './activatePlan';
import { deleteCheckIn } from './deleteCheckIn';
import { deletePhoto } from './deletePhoto';
import { deletePlan } from './deletePlan';
import { exportUserData } from './exportUserData';

async function createPhoneWithPlan() {
  const phone = await createPhone({ signIn: buildSignIn() });
  const plan = buildPlan();
  const checkIn = buildCheckIn(plan.id);
  addPhoto(phone, checkIn.photoId);
  await activatePlan(phone, plan, buildPlanForecast(plan));
  await phone.records.saveRecords({
    checkIn: [checkIn],
    restDay: [{ id: 'rest', planId: plan.id, date: plan.startDate, createdAt: plan.createdAt }],
    skinReport: [buildSkinReport({ planId: plan.id })],
    sessionLog: [buildSessionLog()],
  });
  return {
    phone,
    plan,
    checkIn,
    history: getHistory(phone),
    photos: phone.services.photoStore.photos,
  };
}

test('deleting a photo keeps its check-in', async () => {
  const { phone, checkIn, photos } = await createPhoneWithPlan();

  await deletePhoto(phone, checkIn.photoId!);

  expect(phone.records.getRecords('checkIn')).toEqual([{ ...checkIn, photoId: null }]);
  expect(photos.size).toBe(0);
});

test('deleting a check-in deletes its photo and keeps its skin report', async () => {
  const { phone, checkIn, history, photos } = await createPhoneWithPlan();

  await deleteCheckIn(phone, checkIn.id);

  expect(getHistory(phone)).toEqual({ ...history, checkIn: [] });
  expect(photos.size).toBe(0);
});

test('a photo deletion that fails is reported and retried', async () => {
  const { phone, checkIn, photos } = await createPhoneWithPlan();
  vi.spyOn(phone.services.photoStore, 'deletePhoto').mockRejectedValueOnce(new Error('EBUSY'));

  await expect(deleteCheckIn(phone, checkIn.id)).rejects.toThrow('EBUSY');
  await phone.services.clock.advanceTime(5000);

  expect(photos.size).toBe(0);
});

test('deleting a plan keeps only its session logs and skin reports', async () => {
  const { phone, plan, history, photos } = await createPhoneWithPlan();

  await deletePlan(phone, plan.id);

  expect(getHistory(phone)).toEqual({
    ...history,
    plan: [],
    planForecast: [],
    checkIn: [],
    restDay: [],
  });
  expect(photos.size).toBe(0);
});

test('activating a plan abandons the previous one', async () => {
  const { phone, plan } = await createPhoneWithPlan();
  const nextPlan = buildPlan();

  await activatePlan(phone, nextPlan, buildPlanForecast(nextPlan));

  expect(phone.records.getRecords('plan')).toEqual([{ ...plan, status: 'abandoned' }, nextPlan]);
});

test('the export holds every record and no token', async () => {
  const { phone, history } = await createPhoneWithPlan();

  await exportUserData(phone);

  const [{ fileName, content }] = phone.services.system.sharedFiles;
  expect(fileName).toBe('sunpace-2027-06-15.json');
  expect(JSON.parse(content).records).toEqual(history);
  expect(content).not.toContain(phone.account.store.getState().token);
});
