import { describe, expect, it } from 'vitest';

import {
  buildForecast,
  createBellUv,
  createConstantUv,
  createDailyUv,
  createHourlyUv,
} from '../../../test/helpers/buildForecast';
import { createPlanScenario, listFrontMinutes } from '../../../test/helpers/createPlanScenario';
import { planForecastSchema } from '../../schemas/plan';
import { getPlanDayCurve } from './planDayCurve';

function deriveNewDays(forecastOptions, planFields = {}) {
  return createPlanScenario({
    forecast: buildForecast(forecastOptions),
    ...planFields,
  }).deriveDays();
}

describe('minutes and SPF', () => {
  it.each([
    [1, 6, 8, [5, 6, 7, 8, 8]],
    [2, 4, 20, [12, 15, 18, 20, 20]],
    [3, 5, 24, [14, 18, 22, 24, 24]],
    [3, 6, 20, [12, 15, 18, 20, 20]],
    [6, 3, 30, [18, 23, 27, 30, 30]],
  ])(
    'type %i at window UV %i has base %i',
    (fitzpatrick, windowUv, baseMinutes, expectedMinutes) => {
      const days = deriveNewDays(
        { uv: createConstantUv(windowUv) },
        { profile: { fitzpatrick, tanLevel: 0 } },
      );
      expect(days[0]).toMatchObject({ windowUv, baseMinutes });
      expect(days.map((day) => day.frontMin)).toEqual(expectedMinutes);
      expect(days.map((day) => day.backMin)).toEqual(expectedMinutes);
    },
  );

  it('grades intensity by percentage', () => {
    const intensities = deriveNewDays({}).map((day) => day.intensity);
    expect(intensities).toEqual(['low', 'medium', 'high', 'high', 'high']);
  });

  it('takes SPF from the rounded peak of the day, not from the window', () => {
    const days = deriveNewDays({ uv: createDailyUv([createBellUv(7.4), createBellUv(7.5)]) });
    expect(days[0]).toMatchObject({ windowUv: 6, peakUv: 7, spf: 30 });
    expect(days[1]).toMatchObject({ windowUv: 6, peakUv: 8, spf: 50 });
  });

  it('gives the same days for any target shade', () => {
    expect(deriveNewDays({}, { targetShade: 10 })).toEqual(deriveNewDays({}, { targetShade: 3 }));
  });

  it('does not advance the ramp on a day without a window', () => {
    const uv = createDailyUv([createBellUv(6), createBellUv(1), createBellUv(6)]);
    expect(listFrontMinutes(deriveNewDays({ uv }))).toEqual([12, 'rest', 15, 18, 20]);
  });
});

describe('windows', () => {
  const twoRunUv = createHourlyUv({ 9: 3, 10: 6, 11: 9, 12: 9, 13: 6, 14: 3 });

  it('takes the earliest whole run whose UV rounds to 3 to 6', () => {
    const [day] = deriveNewDays({ uv: twoRunUv });
    expect(day).toMatchObject({ windowStart: '08:50', windowEnd: '10:05' });
  });

  it('takes the latest run for a user who prefers afternoons', () => {
    const [day] = deriveNewDays({ uv: twoRunUv }, { prefersAfternoon: true });
    expect(day).toMatchObject({ windowStart: '12:55', windowEnd: '14:10' });
  });

  it('passes over a run that is too short for front plus back', () => {
    const [day] = deriveNewDays({ uv: createHourlyUv({ 10: 12, 11: 12, 12: 6, 13: 5, 14: 4 }) });
    expect(day).toMatchObject({ windowStart: '12:00', windowEnd: '14:20', frontMin: 12 });
  });

  it('shortens both sides equally to the longest run when none fits', () => {
    const [day] = deriveNewDays({ uv: createHourlyUv({ 10: 12 }) });
    expect(day).toMatchObject({ frontMin: 7, backMin: 7, adjustmentReasons: ['shortenedToFit'] });
  });

  it('starts no earlier than now on the current day', () => {
    const [day] = deriveNewDays({}, { createdAt: '2027-06-07T11:02:00.000Z' });
    expect(day.windowStart).toBe('11:05');
  });

  it.each([
    ['tooWeak', { uv: createBellUv(2.4) }, {}],
    ['tooStrong', { uv: createBellUv(3), clearSkyUv: createBellUv(11) }, {}],
    ['noWindowLeft', {}, { createdAt: '2027-06-07T17:00:00.000Z' }],
  ])('rests with the reason %s', (restReason, forecastOptions, planFields) => {
    const [day] = deriveNewDays(forecastOptions, planFields);
    expect(day).toMatchObject({ status: 'rest', restReason, windowStart: null, frontMin: 0 });
  });

  it('shows a Cancún window at 15:00 UTC as 10:00', () => {
    const [day] = deriveNewDays({
      utcOffsetMinutes: -300,
      uv: createHourlyUv({ 10: 2.5, 11: 5, 12: 5 }),
    });
    expect(day).toMatchObject({ windowStart: '10:00', windowStartsAt: '2027-06-07T15:00:00.000Z' });
  });

  it('keeps local window times across the October clock change in Madrid', () => {
    const startDate = '2027-10-30';
    const clockChange = { time: '2027-10-31T01:00:00Z', utcOffsetMinutes: 60 };
    const days = deriveNewDays({ startDate, utcOffsetMinutes: 120, clockChange }, { startDate });
    expect(days.map((day) => day.windowStart)).toEqual(Array(5).fill('09:00'));
    expect(days[0].windowStartsAt).toBe('2027-10-30T07:00:00.000Z');
    expect(days[1].windowStartsAt).toBe('2027-10-31T08:00:00.000Z');
  });

  it('labels a day planned on estimates, which does not make it rest', () => {
    const [day] = deriveNewDays({ dataSource: 'estimate' });
    expect(day).toMatchObject({ dataSource: 'estimate', status: 'pending' });
  });
});

describe('the stored record', () => {
  const forecast = buildForecast({ uv: createBellUv(6.3), clearSkyUv: createBellUv(7.2) });
  const { records, getTime } = createPlanScenario({ forecast, days: 7 });

  it('passes its schema unchanged', () => {
    expect(planForecastSchema.parse(records.planForecast)).toEqual(records.planForecast);
  });

  it('takes about 3 kB for 7 days', () => {
    expect(JSON.stringify(records.planForecast).length).toBeLessThan(3200);
  });

  it('holds the hourly curve of each date', () => {
    const noonPoint = getPlanDayCurve(records.planForecast.days[1]!)[12];
    expect(noonPoint).toMatchObject({ timeMs: getTime(2, '12:00'), uv: 6.3, clearSkyUv: 7.2 });
  });
});
