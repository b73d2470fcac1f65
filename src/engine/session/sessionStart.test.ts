import { describe, expect, it } from 'vitest';

import {
  buildActiveSession,
  buildStartInput,
  getMinuteTime,
} from '../../../test/helpers/buildActiveSession';
import {
  buildForecast,
  createConstantUv,
  createHourlyUv,
} from '../../../test/helpers/buildForecast';
import {
  buildExposureLog,
  buildHistoryPlanDay,
  buildRednessReport,
  buildSessionLog,
  getTestDate,
} from '../../../test/helpers/buildHistoryRecords';
import type { SessionStartInput } from './sessionInputs';
import { createSessionLog } from './sessionLog';
import { checkSessionStart } from './sessionStart';

type Overrides = Partial<SessionStartInput>;
const checkStart = (overrides: Overrides = {}) =>
  checkSessionStart('id', buildStartInput(overrides));
const buildConstantForecast = (uv: number) => buildForecast({ uv: createConstantUv(uv) });
const buildSides = (frontMinutes: number, backMinutes = frontMinutes) => ({
  frontMinutes,
  backMinutes,
});

describe('type III with 20 + 20 minutes planned at UV 6', () => {
  it('gets 20 + 20 with sunscreen', () => {
    expect(checkStart()).toMatchObject({ withSunscreen: { ...buildSides(20), cuts: [] } });
  });

  it('gets 13 + 13 without sunscreen, because of the daily limit', () => {
    const cuts = [{ reason: 'dailyLimit', before: buildSides(20), after: buildSides(13) }];
    expect(checkStart()).toMatchObject({ withoutSunscreen: { ...buildSides(13), cuts } });
  });

  it('gets 3 + 3 in a second session', () => {
    const firstLog = createSessionLog(
      buildActiveSession([[0, 'confirmSunscreen']]),
      getMinuteTime(60),
    )!;
    const check = checkStart({ nowMs: getMinuteTime(60), sessionLogs: [firstLog] });
    expect(check).toMatchObject({ withSunscreen: buildSides(3) });
  });

  it('gets 13 + 13 with sunscreen at UV 9, because of the UV', () => {
    expect(checkStart({ forecast: buildConstantForecast(9) })).toMatchObject({
      withSunscreen: { ...buildSides(13), cuts: [{ reason: 'higherUv' }] },
    });
  });

  it('gets no extra time at a lower UV', () => {
    expect(checkStart({ forecast: buildConstantForecast(3) })).toMatchObject({
      withSunscreen: buildSides(20),
    });
  });

  it('gets 11 + 11 without sunscreen as UV rises from 6 to 10', () => {
    const forecast = buildForecast({ uv: createHourlyUv({ 10: 6, 11: 10 }) });
    expect(checkStart({ forecast })).toMatchObject({ withoutSunscreen: buildSides(11) });
  });

  it('keeps the sunscreen allowance after a session stopped in the SPF stage', () => {
    const stoppedLog = createSessionLog(buildActiveSession([[1, 'stop']]), getMinuteTime(1))!;
    expect(checkStart({ sessionLogs: [stoppedLog] })).toMatchObject({
      withSunscreen: buildSides(20),
    });
  });
});

describe('checkSessionStart', () => {
  it('shares the limit between unequal sides in proportion', () => {
    const planDay = buildHistoryPlanDay(0, { frontMin: 15, backMin: 18 });
    expect(checkStart({ planDay })).toMatchObject({ withoutSunscreen: buildSides(12, 14) });
  });

  it('gives a session without a plan 60 percent of base', () => {
    expect(checkStart({ planDay: null })).toMatchObject({
      withSunscreen: buildSides(12),
      session: { planDayId: null, spf: 30 },
    });
  });

  it.each<[string, string, Overrides]>([
    ['night', 'after sunset', { nowMs: getMinuteTime(8 * 60) }],
    ['night', 'when front would start after sunset', { nowMs: getMinuteTime(8 * 60 - 1) }],
    ['extremeUv', 'at UV 10.5', { forecast: buildConstantForecast(10.5) }],
    ['extremeUv', 'under cloud', { forecast: buildForecast({ clearSkyUv: createConstantUv(11) }) }],
    [
      'shadeRequired',
      'for type I at UV 7.5',
      { fitzpatrick: 1, forecast: buildConstantForecast(7.5) },
    ],
    [
      'burnRestDay',
      'the day after a burn',
      { skinReports: [buildRednessReport(getTestDate(-1), 2)] },
    ],
    [
      'dailyLimit',
      'under 2 minutes a side',
      { exposureLogs: [buildExposureLog(getTestDate(0), 223)] },
    ],
    ['noUvData', 'without a forecast', { forecast: null }],
    ['noUvData', 'after the forecast ends', { nowMs: getMinuteTime(2 * 24 * 60) }],
  ])('refuses with %s %s', (refusal, _, overrides) => {
    expect(checkStart(overrides)).toEqual({ refusal });
  });

  it.each<[string, Overrides]>([
    ['at UV 10.4', { forecast: buildConstantForecast(10.4) }],
    ['for type I at UV 7.4', { fitzpatrick: 1, forecast: buildConstantForecast(7.4) }],
    ['with exactly 2 minutes a side', { exposureLogs: [buildExposureLog(getTestDate(0), 222)] }],
  ])('allows a session %s', (_, overrides) => {
    expect(checkStart(overrides).refusal).toBeNull();
  });

  it.each([
    ['ahead of', getTestDate(1), `${getTestDate(0)}T09:00:00.000Z`],
    ['behind', getTestDate(-2), `${getTestDate(-1)}T01:00:00.000Z`],
  ])('rests after a burn dated in a time zone %s the local one', (_, date, createdAt) => {
    const skinReports = [{ ...buildRednessReport(date, 2), createdAt }];
    expect(checkStart({ skinReports })).toEqual({ refusal: 'burnRestDay' });
  });

  it('raises the SPF of a plan day to that of a lighter skin type', () => {
    expect(checkStart({ fitzpatrick: 2 })).toMatchObject({ session: { spf: 50 } });
  });

  it('ends a polar day at local midnight', () => {
    const sunTimes = [
      { date: getTestDate(0), sunrise: null, sunset: null, polarState: 'day' as const },
    ];
    expect(checkStart({ forecast: buildForecast({ sunTimes }) })).toMatchObject({
      session: { sunsetAt: `${getTestDate(1)}T00:00:00.000Z` },
    });
  });

  it('asks about redness before the first session after a burn', () => {
    const skinReports = [buildRednessReport(getTestDate(-2), 2)];
    expect(checkStart({ skinReports })).toMatchObject({ isRednessQuestionDue: true });
  });

  it('does not ask about redness once a session has followed the burn', () => {
    const skinReports = [buildRednessReport(getTestDate(-3), 2)];
    const sessionLogs = [buildSessionLog(getTestDate(-1))];
    expect(checkStart({ skinReports, sessionLogs })).toMatchObject({ isRednessQuestionDue: false });
  });
});
