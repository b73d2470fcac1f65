import { expect, it } from 'vitest';

import {
  buildForecast,
  createBellUv,
  createDailyUv,
  createHourlyUv,
} from '../../../test/helpers/buildForecast';
import { createPlanScenario, listFrontMinutes } from '../../../test/helpers/createPlanScenario';

function buildNewerForecast(peakUv, options = {}) {
  return buildForecast({
    uv: createBellUv(peakUv),
    fetchedAt: '2027-06-08T06:00:00.000Z',
    ...options,
  });
}

it('recomputes pending days and keeps their adjustments', () => {
  const scenario = createPlanScenario();
  scenario.addSession(1);
  scenario.addReport(2, { redness: 1 });
  scenario.applyForecast(buildNewerForecast(4), 2, '08:00');
  expect(listFrontMinutes(scenario.deriveDays(2))).toEqual([12, 18, 18, 23, 27]);
});

it('keeps the previous window, minutes and SPF for the card', () => {
  const scenario = createPlanScenario();
  const { windowStart, windowEnd } = scenario.deriveDays()[1];
  scenario.applyForecast(buildNewerForecast(9), 1, '06:00');
  expect(scenario.deriveDays()[1]).toMatchObject({
    spf: 50,
    adjustmentReasons: ['newerForecast'],
    adjustedAt: '2027-06-07T06:00:00.000Z',
    beforeForecastChange: { windowStart, windowEnd, frontMin: 15, backMin: 15, spf: 30, peakUv: 6 },
  });
});

it('explains the lower minutes after a day that clouds turned into rest', () => {
  const scenario = createPlanScenario();
  const uv = createDailyUv([createBellUv(6), createBellUv(1), createBellUv(6)]);
  scenario.applyForecast(buildForecast({ uv }), 1, '06:00');
  const days = scenario.deriveDays();
  expect(listFrontMinutes(days)).toEqual([12, 'rest', 15, 18, 20]);
  expect(days[2].adjustmentReasons).toEqual(['newerForecast']);
});

it('leaves a past day and a day with a session unchanged', () => {
  const scenario = createPlanScenario();
  scenario.addSession(2);
  const expectedDays = scenario.deriveDays(2, '12:00').slice(0, 2);
  scenario.applyForecast(buildNewerForecast(1), 2, '12:00');
  expect(scenario.deriveDays(2, '12:00').slice(0, 2)).toEqual(expectedDays);
});

it('ignores a forecast that arrived while the done session ran', () => {
  const scenario = createPlanScenario();
  scenario.applyForecast(buildNewerForecast(1), 1, '10:15');
  scenario.addSession(1);
  expect(scenario.deriveDays(1, '12:00')[0]).toMatchObject({ status: 'done', frontMin: 12 });
});

it.each(['06:00', '12:00', '14:55', '22:00'])(
  'returns the same record at %s for the same UV',
  (time) => {
    const scenario = createPlanScenario();
    const { planForecast } = scenario.records;
    expect(scenario.applyForecast(buildNewerForecast(6.02), 2, time)).toBe(planForecast);
  },
);

it('ignores an older forecast', () => {
  const scenario = createPlanScenario();
  const { planForecast } = scenario.records;
  const olderForecast = buildNewerForecast(1, { fetchedAt: '2027-06-06T00:00:00.000Z' });
  expect(scenario.applyForecast(olderForecast, 1, '06:00')).toBe(planForecast);
});

it('keeps the dates that the newer forecast does not cover', () => {
  const scenario = createPlanScenario();
  scenario.applyForecast(buildNewerForecast(1, { dayCount: 2 }), 1, '06:00');
  expect(listFrontMinutes(scenario.deriveDays())).toEqual(['rest', 'rest', 12, 15, 18]);
});

it('keeps today pending when its window changes after it has ended', () => {
  const scenario = createPlanScenario();
  scenario.applyForecast(buildNewerForecast(5), 1, '20:00');
  expect(scenario.deriveDays(1, '20:00')[0].status).toBe('pending');
});

it('moves today to a later run when clouds have closed its open window', () => {
  const scenario = createPlanScenario();
  const uv = createHourlyUv({ 9: 4, 10: 4, 14: 5, 15: 5 });
  scenario.applyForecast(buildForecast({ uv }), 1, '12:00');
  expect(scenario.deriveDays(1, '12:00')[0].windowStart).toBe('13:30');
});

it('opens a window no earlier than now when a rest day clears', () => {
  const scenario = createPlanScenario({ forecast: buildForecast({ uv: createBellUv(1) }) });
  scenario.applyForecast(buildNewerForecast(6), 1, '12:01');
  expect(scenario.deriveDays(1, '12:01')[0]).toMatchObject({
    status: 'pending',
    windowStart: '12:05',
  });
});

it('stores a new data source without marking the day as adjusted', () => {
  const scenario = createPlanScenario();
  scenario.applyForecast(buildNewerForecast(6, { dataSource: 'estimate' }), 1, '06:00');
  expect(scenario.deriveDays()[1]).toMatchObject({ dataSource: 'estimate', adjustedAt: null });
});

it('moves a long window by a few minutes without marking the day as adjusted', () => {
  const scenario = createPlanScenario();
  const { windowEnd } = scenario.deriveDays()[1];
  scenario.applyForecast(buildNewerForecast(5.7), 1, '06:00');
  expect(scenario.deriveDays()[1].windowEnd).not.toBe(windowEnd);
  expect(scenario.deriveDays()[1].adjustedAt).toBeNull();
});
