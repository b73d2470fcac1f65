import { describe, expect, it } from 'vitest';

import { buildForecast, createBellUv, createDailyUv } from '../../../test/helpers/buildForecast';
import { createPlanScenario } from '../../../test/helpers/createPlanScenario';
import { findTodayPlanDay, getPlanLocalDate, getPlanStatus, isAllRestPlan } from './planCalendar';
import { getDefaultStartDate, getMinTargetShade, getStartDateOptions } from './planStart';

describe('a plan for 7 to 11 June at UTC-5', () => {
  const scenario = createPlanScenario({ forecast: buildForecast({ utcOffsetMinutes: -300 }) });
  const { plan, planForecast } = scenario.records;

  it.each([
    ['2027-06-05T05:00:00Z', '2027-06-05'],
    ['2027-06-07T04:59:00Z', '2027-06-06'],
    ['2027-06-09T04:59:00Z', '2027-06-08'],
    ['2027-06-09T05:00:00Z', '2027-06-09'],
    ['2027-06-14T04:59:00Z', '2027-06-13'],
  ])('is at %s on the local date %s', (instant, expectedDate) => {
    expect(getPlanLocalDate(planForecast, Date.parse(instant))).toBe(expectedDate);
  });

  it('is completed from the midnight after its last date', () => {
    const endTime = Date.parse('2027-06-12T05:00:00Z');
    expect(getPlanStatus(plan, planForecast, endTime - 1)).toBe('active');
    expect(getPlanStatus(plan, planForecast, endTime)).toBe('completed');
  });

  it('stays abandoned after its last date', () => {
    const nowMs = Date.parse('2027-07-01');
    expect(getPlanStatus({ ...plan, status: 'abandoned' }, planForecast, nowMs)).toBe('abandoned');
  });

  it('finds today by the date at the destination', () => {
    const nowMs = Date.parse('2027-06-09T02:00:00Z');
    expect(findTodayPlanDay(scenario.deriveDays(), planForecast, nowMs)?.date).toBe('2027-06-08');
  });
});

it.each([
  [1, true],
  [5, false],
])('at a peak UV of %i, all rest is %s', (peakUv, expected) => {
  const scenario = createPlanScenario({ forecast: buildForecast({ uv: createBellUv(peakUv) }) });
  expect(isAllRestPlan(scenario.deriveDays())).toBe(expected);
});

it.each([
  ['2027-06-07T14:50:00Z', '2027-06-07'],
  ['2027-06-07T14:51:00Z', '2027-06-08'],
])('at %s the default start date is %s', (instant, expectedDate) => {
  expect(getDefaultStartDate(buildForecast(), Date.parse(instant))).toBe(expectedDate);
});

it('offers eight start dates with their rounded peak UV', () => {
  const uv = createDailyUv([createBellUv(7.5), createBellUv(2)]);
  const options = getStartDateOptions(buildForecast({ uv, dayCount: 7 }), Date.parse('2027-06-07'));
  expect(options.map((option) => option.peakUv)).toEqual([8, 2, 2, 2, 2, 2, 2, null]);
});

it('has no darker target at tan level 10', () => {
  expect([9, 10].map(getMinTargetShade)).toEqual([10, null]);
});
