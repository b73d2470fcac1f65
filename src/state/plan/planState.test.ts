import { describe, expect, it } from 'vitest';

import { buildForecast, createBellUv, createDailyUv } from '../../../test/helpers/buildForecast';
import { createPlanScenario, type PlanScenario } from '../../../test/helpers/createPlanScenario';
import { buildSignIn, createPhone } from '../../../test/sync/createPhone';
import { collectRestDates } from '../../engine/history/historyRecords';
import { getActivePlan } from './getActivePlan';
import { getHistoryRecords } from './getHistoryRecords';
import { getPlanDays } from './getPlanDays';
import { startPlan } from './planDraft';

async function storeScenario({ records }: PlanScenario, nowMs: number) {
  const phone = await createPhone({ signIn: buildSignIn(), now: nowMs });
  await phone.records.saveRecords({
    plan: [records.plan],
    planForecast: [records.planForecast],
    sessionLog: records.sessionLogs,
    skinReport: records.skinReports,
    restDay: records.restDays,
  });
  return phone;
}

describe('getActivePlan', () => {
  it('returns the same object until a day ends', async () => {
    const scenario = createPlanScenario();
    const { records } = await storeScenario(scenario, scenario.getTime(1, '09:00'));
    const morningPlan = getActivePlan(records, scenario.getTime(1, '09:00'));

    expect(getActivePlan(records, scenario.getTime(1, '23:59'))).toBe(morningPlan);
    expect(getActivePlan(records, scenario.getTime(2, '00:00'))?.today?.dayIndex).toBe(1);
  });

  it('keeps a result while another caller asks for a different date', async () => {
    const scenario = createPlanScenario();
    const { records } = await storeScenario(scenario, scenario.getTime(1, '09:00'));
    const eveningPlan = getActivePlan(records, scenario.getTime(1, '23:59'));

    getActivePlan(records, scenario.getTime(2, '00:00'));

    expect(getActivePlan(records, scenario.getTime(1, '23:59'))).toBe(eveningPlan);
  });

  it('is null after the last date', async () => {
    const scenario = createPlanScenario();
    const { records } = await storeScenario(scenario, scenario.getTime(1, '09:00'));

    expect(getActivePlan(records, scenario.getTime(6, '00:00'))).toBeNull();
  });
});

describe('getHistoryRecords', () => {
  it('has the days of getPlanDays, apart from the dose limit', async () => {
    const scenario = createPlanScenario({ days: 7 });
    scenario.addReport(0, { redness: 2, planId: null });
    scenario.addSession(2);
    scenario.addRestDay(3);
    scenario.addReport(4, { redness: 1 });
    const nowMs = scenario.getTime(5, '09:00');
    const { records } = await storeScenario(scenario, nowMs);
    const listOutcomes = (days: ReturnType<typeof getPlanDays>) =>
      days.map(({ status, restReason, frontMin }) => [status, restReason, frontMin]);

    expect(listOutcomes(getHistoryRecords(records, nowMs).planDays)).toEqual(
      listOutcomes(getPlanDays(records, scenario.records.plan, nowMs)),
    );
  });

  it('does not derive a plan again for a session outside it', async () => {
    const scenario = createPlanScenario();
    const nowMs = scenario.getTime(9, '12:00');
    const { records } = await storeScenario(scenario, nowMs);
    const [firstDay] = getHistoryRecords(records, nowMs).planDays;

    scenario.addSession(9, { planDayId: null });
    await records.saveRecords({ sessionLog: scenario.records.sessionLogs });

    expect(getHistoryRecords(records, nowMs).planDays[0]).toBe(firstDay);
  });
});

describe('startPlan', () => {
  /** Day 1 is done, day 2 is replaced at noon, and the later days are too weak. */
  async function replacePlan() {
    const uv = createDailyUv([createBellUv(6), createBellUv(6), createBellUv(1)]);
    const scenario = createPlanScenario({ forecast: buildForecast({ uv }) });
    scenario.addSession(1);
    const phone = await storeScenario(scenario, scenario.getTime(2, '12:00'));
    const draft = createPlanScenario({ id: 'plan-2', startDate: scenario.getDate(8) }).records;
    await startPlan(phone, draft);
    return { records: phone.records, laterMs: scenario.getTime(7, '12:00') };
  }

  it('keeps only the days that the replaced plan reached', async () => {
    const { records, laterMs } = await replacePlan();
    const days = getPlanDays(records, records.getRecords('plan')[0]!, laterMs);

    expect(days.map(({ status }) => status)).toEqual(['done']);
  });

  it('keeps the replaced plan’s later rest days out of the streak, even once its successor is deleted', async () => {
    const { records, laterMs } = await replacePlan();
    await records.deleteRecords({ plan: ['plan-2'] });
    const history = getHistoryRecords(records, laterMs);

    expect(history.planDays).toHaveLength(1);
    expect(collectRestDates(history).size).toBe(0);
  });

  it('completes a previous plan that has already ended', async () => {
    const scenario = createPlanScenario();
    const phone = await storeScenario(scenario, scenario.getTime(6, '09:00'));

    await startPlan(
      phone,
      createPlanScenario({ id: 'plan-2', startDate: scenario.getDate(6) }).records,
    );

    expect(phone.records.getRecords('plan').map(({ status }) => status)).toEqual([
      'completed',
      'active',
    ]);
  });
});
