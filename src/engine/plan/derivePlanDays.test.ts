import { beforeEach, describe, expect, it } from 'vitest';

import { buildForecast, createHourlyUv } from '../../../test/helpers/buildForecast';
import {
  createPlanScenario,
  listFrontMinutes,
  type PlanScenario,
} from '../../../test/helpers/createPlanScenario';
import { comparePlanDays } from './comparePlanDays';

const PARTIAL_SESSION = { isDone: false, completed: false, backSec: 0 };

let scenario: PlanScenario;

function listPercentages(dayNumber, time = '09:00') {
  const days = scenario.deriveDays(dayNumber, time);
  return days.map((day) =>
    ['rest', 'skipped'].includes(day.status) ? day.status : day.exposurePercent,
  );
}

function listDayNumbersWithReason(dayNumber, reason) {
  const days = scenario
    .deriveDays(dayNumber)
    .filter((day) => day.adjustmentReasons.includes(reason));
  return days.map((day) => day.dayIndex + 1);
}

beforeEach(() => {
  scenario = createPlanScenario({ days: 7 });
  scenario.addSession(1);
});

describe('missed and rest days', () => {
  it('skips a pending day after its date without advancing the ramp', () => {
    expect(listPercentages(3)).toEqual([60, 'skipped', 75, 90, 100, 100, 100]);
    expect(listDayNumbersWithReason(3, 'missedDay')).toEqual([3, 4]);
  });

  it('rests on a chosen day without advancing the ramp', () => {
    scenario.addRestDay(2);
    expect(listPercentages(3)).toEqual([60, 'rest', 75, 90, 100, 100, 100]);
    expect(scenario.deriveDays(3)[1].restReason).toBe('chosen');
  });

  it('does not advance the ramp after a partial session', () => {
    scenario.addSession(2, PARTIAL_SESSION);
    expect(listPercentages(3)).toEqual([60, 'skipped', 75, 90, 100, 100, 100]);
  });

  it('does not count a session without a plan as done', () => {
    scenario.addSession(2, { planDayId: null });
    expect(scenario.deriveDays(2, '12:00')[1].status).toBe('pending');
  });
});

describe('burns', () => {
  it('keeps the percentages after the rest days have passed', () => {
    scenario.addReport(2, { redness: 2 });
    expect(listPercentages(4)).toEqual([60, 'rest', 'rest', 80, 80, 80, 80]);
  });

  it('applies the highest redness of a date once', () => {
    for (const redness of [2, 3, 1, 2, 0]) scenario.addReport(2, { redness });
    expect(listPercentages(2)).toEqual([60, 'rest', 'rest', 80, 80, 80, 80]);
  });

  it('does not raise a day that redness 1 lowered earlier on the same date', () => {
    scenario.addReport(2, { redness: 1 });
    scenario.addReport(2, { redness: 2 }, '08:00');
    expect(listPercentages(2)).toEqual([60, 'rest', 'rest', 75, 80, 80, 80]);
  });

  it('leaves today done when the burn follows its session', () => {
    scenario.addReport(1, { redness: 2 }, '19:00');
    expect(listPercentages(1, '20:00')).toEqual([60, 'rest', 72, 80, 80, 80, 80]);
  });

  it('compounds burns on two dates', () => {
    scenario.addReport(2, { redness: 2 });
    scenario.addReport(4, { redness: 2 });
    expect(listPercentages(4)).toEqual([60, 'rest', 'rest', 'rest', 'rest', 64, 64]);
  });

  it('does not advance the ramp on a burn rest day that the user had chosen as rest', () => {
    scenario.addRestDay(2);
    scenario.addReport(2, { redness: 2 }, '08:30');
    expect(listPercentages(2)).toEqual([60, 'rest', 'rest', 72, 80, 80, 80]);
  });

  it('counts a burn without a plan id that is reported during the plan', () => {
    scenario.addReport(2, { redness: 2, planId: null, evenness: null, tanLevel: null });
    expect(listPercentages(2)).toEqual([60, 'rest', 'rest', 80, 80, 80, 80]);
  });

  it('starts a new plan at 60 percent after the rest days of an earlier burn', () => {
    scenario = createPlanScenario();
    scenario.addReport(1, { redness: 2, planId: 'plan-0' }, '04:00');
    scenario.addReport(1, { redness: 2 }, '08:00');
    expect(listPercentages(1)).toEqual(['rest', 'rest', 60, 75, 90]);
  });

  it('rests on the first day after a burn on the day before the plan', () => {
    scenario = createPlanScenario();
    scenario.addReport(0, { redness: 2, planId: null });
    expect(listPercentages(1)).toEqual(['rest', 60, 75, 90, 100]);
  });

  it('marks the two session days after a burn as dose limited', () => {
    scenario.addReport(2, { redness: 2 });
    expect(listDayNumbersWithReason(2, 'doseLimited')).toEqual([4, 5]);
  });
});

describe('redness 1', () => {
  it('names the hold and the recovery ramp', () => {
    scenario.addReport(2, { redness: 1 });
    expect(listDayNumbersWithReason(2, 'rednessHold')).toEqual([2, 3]);
    expect(listDayNumbersWithReason(2, 'recoveryRamp')).toEqual([4, 5]);
  });

  it('holds at the last session before a burn', () => {
    scenario.addReport(2, { redness: 2 });
    scenario.addReport(4, { redness: 1 });
    expect(listPercentages(4)).toEqual([60, 'rest', 'rest', 60, 60, 75, 80]);
  });

  it('has its percentages reduced by a later burn', () => {
    scenario.addReport(2, { redness: 1 });
    scenario.addSession(2);
    scenario.addReport(3, { redness: 2 });
    expect(listPercentages(3)).toEqual([60, 60, 'rest', 'rest', 72, 80, 80]);
  });

  it('does not recover on rest or skipped days', () => {
    scenario.addSession(2);
    scenario.addReport(3, { redness: 1 });
    scenario.addSession(3);
    scenario.addRestDay(4);
    expect(listPercentages(6)).toEqual([60, 75, 75, 'rest', 'skipped', 90, 100]);
  });

  it('holds tomorrow at the earlier session when it follows the session of today', () => {
    scenario.addSession(2);
    scenario.addReport(2, { redness: 1 }, '19:00');
    expect(listPercentages(2, '20:00')).toEqual([60, 75, 60, 75, 90, 100, 100]);
  });

  it('keeps the hold of a done day when a burn follows on the same date', () => {
    scenario.addReport(2, { redness: 1 });
    scenario.addSession(2);
    scenario.addReport(2, { redness: 2 }, '19:00');
    expect(listPercentages(2, '20:00').slice(0, 3)).toEqual([60, 60, 'rest']);
  });
});

describe('target shade', () => {
  it('stays capped when a later check-in reads below the target', () => {
    scenario.addReport(2, { tanLevel: 6 });
    scenario.addSession(2);
    scenario.addReport(3, { tanLevel: 5, evenness: 0 });
    expect(scenario.deriveDays(3).map((day) => day.backMin)).toEqual(Array(7).fill(12));
  });

  it('is reduced further by a burn', () => {
    scenario.addReport(1, { tanLevel: 6 });
    scenario.addReport(2, { tanLevel: 6, redness: 2 });
    expect(listPercentages(2)).toEqual([60, 'rest', 'rest', 48, 48, 48, 48]);
  });

  it('ignores the tan level reported for another plan', () => {
    scenario.addReport(1, { tanLevel: 9, planId: 'plan-0' }, '04:00');
    expect(listPercentages(2)).toEqual([60, 75, 90, 100, 100, 100, 100]);
  });
});

describe('uneven tone', () => {
  it.each([{ evenness: 3 }, { evenness: 0, redness: 1 }])('ends with the report %o', (scores) => {
    scenario.addReport(2, { evenness: 1 });
    scenario.addSession(2);
    scenario.addReport(3, scores);
    expect(listDayNumbersWithReason(3, 'unevenTone')).toEqual([2]);
  });

  it('does not raise the back on the day after redness', () => {
    scenario.addReport(2, { redness: 1 });
    scenario.addReport(3, { evenness: 1 });
    expect(listDayNumbersWithReason(3, 'unevenTone')).toEqual([4, 5, 6, 7]);
  });

  it('does not raise the back on a day with a partial session', () => {
    scenario.addSession(2, PARTIAL_SESSION);
    scenario.addReport(2, { evenness: 1 }, '11:00');
    expect(scenario.deriveDays(2, '12:00')[1]).toMatchObject({ frontMin: 15, backMin: 15 });
  });

  it('raises the back only as far as the window allows', () => {
    scenario = createPlanScenario({ forecast: buildForecast({ uv: createHourlyUv({ 10: 8 }) }) });
    scenario.addReport(1, { evenness: 0 });
    const [day] = scenario.deriveDays();
    expect(day).toMatchObject({
      windowStart: '09:20',
      windowEnd: '09:45',
      frontMin: 12,
      backMin: 13,
    });
  });
});

it('lists each changed day with its new reasons', () => {
  const beforeDays = scenario.deriveDays(2);
  scenario.addReport(2, { redness: 1 });
  const changes = comparePlanDays(beforeDays, scenario.deriveDays(2));
  expect(listFrontMinutes(changes.map((change) => change.before))).toEqual([15, 18, 20, 20]);
  expect(listFrontMinutes(changes.map((change) => change.after))).toEqual([12, 12, 15, 18]);
  expect(changes[3].addedReasons).toEqual(['recoveryRamp']);
});
