import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/engine/time';
import { getSettings } from '../../src/state/settings/getSettings';
import { DEFAULT_TEST_TIME } from '../helpers/createTestServer';
import { createFaultyNetwork, NETWORK_FAULTS } from './createFaultyNetwork';
import { createPhone, getHistory, restartPhone, syncInOrder } from './createPhone';
import { createEditModel, EDIT_KINDS } from './editModel';
import { setUpSyncServer } from './setUpSyncServer';

const { getServer, createSignedInPhone } = setUpSyncServer();

const editArbitrary = fc.record({
  kind: fc.constantFrom(...EDIT_KINDS, 'addCheckIn', 'addCheckIn', 'addPlan'),
  choice: fc.nat(99),
});
const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  edits: fc.array(editArbitrary, { maxLength: 3 }),
  faults: fc.array(fc.constantFrom(...NETWORK_FAULTS), { maxLength: 3 }),
  inFlightEdit: fc.option(editArbitrary, { freq: 2 }),
  deliversDelayedRequests: fc.boolean(),
  restartsApp: fc.boolean(),
});
const skewArbitrary = fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS });
const scenarioArbitrary = fc.record({
  clockSkews: fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary),
  steps: fc.array(stepArbitrary, { minLength: 10, maxLength: 24 }),
});

async function runScenario({ clockSkews, steps }) {
  const model = createEditModel();
  const network = createFaultyNetwork();
  const signIn = await getServer().signIn();
  const phones = await Promise.all(
    clockSkews.map((skewMs) =>
      createPhone({
        signIn,
        apiBaseUrl: getServer().url,
        fetch: network.fetch,
        now: Date.parse(DEFAULT_TEST_TIME) + skewMs,
      }),
    ),
  );

  for (const { phoneIndex, edits, faults, inFlightEdit, ...step } of steps) {
    const applyEdit = (edit) => model.applyEdit(phones[phoneIndex], phoneIndex, edit);
    for (const edit of edits) await applyEdit(edit);
    network.faults.push(...faults);
    if (inFlightEdit) network.inFlightActions.push(() => applyEdit(inFlightEdit));
    await phones[phoneIndex].sync.syncRecords();
    network.faults.length = 0;
    network.inFlightActions.length = 0;
    if (step.deliversDelayedRequests) await network.deliverDelayedRequests();
    if (step.restartsApp) phones[phoneIndex] = await restartPhone(phones[phoneIndex]);
  }

  await syncInOrder(...phones);
  await network.deliverDelayedRequests();
  await syncInOrder(...phones);
  const newPhone = await createSignedInPhone(signIn.user.email!);
  await newPhone.sync.syncRecords();
  return { model, phones, newPhone };
}

function expectHistoryToMatchModel({ records }, model) {
  const getIds = (type) => records.getRecords(type).map(({ id }) => id);
  const getKeptIds = (ids) => ids.filter((id) => !model.deletedIds.has(id)).sort();
  const getDayKey = ({ planId, date }) => `${planId} ${date}`;

  expect(getIds('sessionLog').sort()).toEqual(getKeptIds(model.sessionIds));
  expect(getIds('plan').sort()).toEqual(getKeptIds(model.planIds));
  expect(getIds('planForecast').sort()).toEqual(getKeptIds(model.planIds));
  expect(getSettings(records)).toMatchObject(model.settings);
  const activePlans = records.getRecords('plan').filter(({ status }) => status === 'active');
  expect(activePlans.length).toBeLessThanOrEqual(1);

  const dayKeys = records.getRecords('checkIn').map(getDayKey);
  const isDeleted = ({ id, planId }) => model.deletedIds.has(id) || model.deletedIds.has(planId);
  const daysWithDeletion = model.checkIns.filter(isDeleted).map(getDayKey);
  const expectedDays = model.checkIns
    .map(getDayKey)
    .filter((key) => !daysWithDeletion.includes(key));
  expect(records.getRecords('checkIn').filter(isDeleted)).toEqual([]);
  expect(dayKeys).toEqual([...new Set(dayKeys)]);
  expect(dayKeys).toEqual(expect.arrayContaining(expectedDays));
}

test('three phones with skewed clocks and a faulty network end with equal, complete histories', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { model, phones, newPhone } = await runScenario(scenario);

    expectHistoryToMatchModel(newPhone, model);
    for (const phone of phones) {
      expect(getHistory(phone)).toEqual(getHistory(newPhone));
      expect(phone.sync.getUnsyncedCount()).toBe(0);
      expect(phone.sync.store.getState().error).toBeNull();
    }
    const storedPhotoKeys = phones.flatMap(({ services }) => [
      ...services.photoStore.photos.keys(),
    ]);
    const expectedPhotoKeys = newPhone.records
      .getRecords('checkIn')
      .flatMap(({ photoId }) => (photoId ? [`${newPhone.userId}/${photoId}`] : []));
    expect(storedPhotoKeys.sort()).toEqual(expectedPhotoKeys.sort());
  });

  await fc.assert(property, { seed: 20270615, numRuns: 15 });
});
