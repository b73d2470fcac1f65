import { describe, expect, it } from 'vitest';

import { EMPTY_DOSE_RECORDS } from '../../../test/helpers/buildActiveSession';
import {
  buildForecast,
  createConstantUv,
  createHourlyUv,
} from '../../../test/helpers/buildForecast';
import { buildExposureLog } from '../../../test/helpers/buildHistoryRecords';
import { createPlanScenario, type PlanScenario } from '../../../test/helpers/createPlanScenario';
import { buildCheckIn } from '../../../test/sync/buildRecords';
import { toInstant } from '../time';
import { listPlanReminders, type PlanReminderInput } from './planReminders';

/** The UTC time of each reminder of a day, by kind. */
function getTimes(
  scenario: PlanScenario,
  overrides: Partial<PlanReminderInput> = {},
  dayIndex = 1,
) {
  const reminders = listPlanReminders({
    ...scenario.records,
    planDays: scenario.deriveDays(),
    checkIns: [],
    doseRecords: EMPTY_DOSE_RECORDS,
    settings: { notifyMorning: true, notifySession: true },
    runningPlanDayId: null,
    ...overrides,
  });
  return Object.fromEntries(
    reminders
      .filter(({ planDay }) => planDay.dayIndex === dayIndex)
      .map(({ kind, triggerTime }) => [kind, toInstant(triggerTime).slice(11, 16)]),
  );
}

describe('listPlanReminders', () => {
  it('uses the destination’s clock', () => {
    const uv = createHourlyUv({ 10: 2.5, 11: 5, 12: 5 });
    const scenario = createPlanScenario({
      forecast: buildForecast({ utcOffsetMinutes: -300, uv }),
    });
    expect(getTimes(scenario)).toEqual({
      checkIn: '12:30',
      sunscreen: '14:45',
      windowOpen: '15:00',
    });
  });

  it('keeps the check-in at 07:30 on the day the clocks go back', () => {
    const clockChange = { time: '2027-06-08T01:00:00Z', utcOffsetMinutes: 60 };
    const forecast = buildForecast({ utcOffsetMinutes: 120, clockChange });
    expect(getTimes(createPlanScenario({ forecast })).checkIn).toBe('06:30');
  });

  it('moves the check-in ahead of an early window', () => {
    const scenario = createPlanScenario({ forecast: buildForecast({ uv: createConstantUv(5) }) });
    expect(getTimes(scenario)).toMatchObject({ checkIn: '04:45', windowOpen: '05:30' });
  });

  it('drops the check-in reminder once the day has a check-in', () => {
    const scenario = createPlanScenario();
    const checkIns = [buildCheckIn('plan-1', { date: scenario.getDate(2) })];
    expect(Object.keys(getTimes(scenario, { checkIns }))).toEqual(['sunscreen', 'windowOpen']);
  });

  it('drops the session reminders after a burn', () => {
    const scenario = createPlanScenario();
    scenario.addReport(1, { redness: 2 });
    expect(Object.keys(getTimes(scenario))).toEqual(['checkIn']);
  });

  it('drops the session reminders while the day’s session runs', () => {
    const scenario = createPlanScenario();
    const runningPlanDayId = scenario.deriveDays()[1]!.id;
    expect(Object.keys(getTimes(scenario, { runningPlanDayId }))).toEqual(['checkIn']);
  });

  it('drops the session reminders once the day’s limit is reached', () => {
    const scenario = createPlanScenario();
    const exposureLogs = [buildExposureLog(scenario.getDate(2), 240)];
    const doseRecords = { ...EMPTY_DOSE_RECORDS, exposureLogs };
    expect(Object.keys(getTimes(scenario, { doseRecords }))).toEqual(['checkIn']);
  });

  it.each([
    [{ notifyMorning: false, notifySession: true }, ['sunscreen', 'windowOpen']],
    [{ notifyMorning: true, notifySession: false }, ['checkIn']],
  ])('follows the settings %o', (settings, expectedKinds) => {
    expect(Object.keys(getTimes(createPlanScenario(), { settings }))).toEqual(expectedKinds);
  });
});
