import { describe, expect, it } from 'vitest';

import {
  buildActiveSession,
  EMPTY_DOSE_RECORDS,
  getMinuteTime,
} from '../../../test/helpers/buildActiveSession';
import { buildForecast, createHourlyUv } from '../../../test/helpers/buildForecast';
import {
  buildExposureLog,
  buildHistoryPlanDay,
  buildRednessReport,
  getTestDate,
} from '../../../test/helpers/buildHistoryRecords';
import type { ActiveSession } from '../../schemas/activeSession';
import { MINUTE_MS } from '../time';
import { observeClock } from './sessionClock';
import { refreshSessionLimits, resumeSession } from './sessionEvents';
import { getSessionState } from './sessionState';

const getStateAt = (session: ActiveSession, minute: number) =>
  getSessionState(session, getMinuteTime(minute));
const getSideMinutes = (session: ActiveSession, minute: number) =>
  getStateAt(session, minute)
    .segments.slice(1, 3)
    .map(({ durationMs }) => durationMs / MINUTE_MS);
const buildProtectedSession: typeof buildActiveSession = (actions = [], overrides) =>
  buildActiveSession([[0, 'confirmSunscreen'], ...actions], overrides);
const buildUvOverrides = (uvByHour: Record<number, number>) => ({
  forecast: buildForecast({ uv: createHourlyUv(uvByHour) }),
});
const burnRecords = {
  ...EMPTY_DOSE_RECORDS,
  skinReports: [buildRednessReport(getTestDate(0), 2, '10:08')],
};

describe('stages', () => {
  it.each([
    [0, 'spf', 'front', 2],
    [2, 'front', 'back', 20],
    [22, 'back', 'coolDown', 20],
    [43, 'coolDown', null, 4],
  ])('at minute %i the stage is %s', (minute, stage, nextStage, remainingMinutes) => {
    expect(getStateAt(buildProtectedSession(), minute)).toMatchObject({
      stage,
      nextStage,
      stageRemainingMs: remainingMinutes * MINUTE_MS,
    });
  });

  it('shows 7 minutes of back after a lock from minute 3 to 15 with sides of 10', () => {
    const planDay = buildHistoryPlanDay(0, { frontMin: 10, backMin: 10 });
    const session = observeClock(buildActiveSession([], { planDay }), getMinuteTime(3));
    expect(getStateAt(session, 15)).toMatchObject({
      stage: 'back',
      stageRemainingMs: 7 * MINUTE_MS,
    });
  });

  it('shows during the SPF stage the sides that front would start with', () => {
    expect(getSideMinutes(buildActiveSession(), 1)).toEqual([13, 13]);
  });

  it('adds no time for sunscreen confirmed after front starts', () => {
    const session = buildActiveSession([
      [3, 'confirmSunscreen'],
      [4, 'pause'],
      [5, 'resume'],
    ]);
    expect(getSideMinutes(session, 5)).toEqual([13, 13]);
  });
});

describe('pause and resume', () => {
  it('holds the timer and the dose during a pause', () => {
    expect(getStateAt(buildProtectedSession([[12, 'pause']]), 40)).toMatchObject({
      mode: 'paused',
      stageRemainingMs: 10 * MINUTE_MS,
      countedDose: 45,
    });
  });

  it('cuts nothing more when conditions are unchanged', () => {
    const session = buildActiveSession([
      [5.5, 'pause'],
      [9, 'resume'],
    ]);
    expect(getSideMinutes(session, 9)).toEqual([13, 13]);
  });

  it('scales the sides to a UV that rose during the pause', () => {
    const overrides = buildUvOverrides({ 10: 6, 11: 6, 12: 9, 13: 9 });
    const session = buildProtectedSession(
      [
        [7, 'pause'],
        [120, 'resume'],
      ],
      overrides,
    );
    expect(getSideMinutes(session, 120)).toEqual([13, 13]);
  });

  it('ends exposure when resumed at UV 11', () => {
    const overrides = buildUvOverrides({ 10: 6, 11: 6, 12: 11 });
    const session = buildProtectedSession(
      [
        [7, 'pause'],
        [120, 'resume'],
      ],
      overrides,
    );
    expect(getStateAt(session, 120)).toMatchObject({
      stage: 'coolDown',
      cuts: [{ reason: 'extremeUv' }],
    });
  });

  it('does not start front at UV 11 after a pause in the SPF stage', () => {
    const overrides = buildUvOverrides({ 10: 6, 11: 6, 12: 11, 13: 11 });
    const session = buildProtectedSession(
      [
        [1, 'pause'],
        [120, 'resume'],
      ],
      overrides,
    );
    expect(getStateAt(session, 121)).toMatchObject({ endReason: 'blocked', countedDose: 0 });
  });

  it('counts time logged during the pause', () => {
    const records = {
      ...EMPTY_DOSE_RECORDS,
      exposureLogs: [buildExposureLog(getTestDate(0), 150)],
    };
    const session = resumeSession(buildProtectedSession([[7, 'pause']]), records, getMinuteTime(9));
    expect(getSideMinutes(session, 9)).toEqual([10, 10]);
  });

  it('ends exposure after a burn reported during the pause', () => {
    const session = resumeSession(
      buildProtectedSession([[7, 'pause']]),
      burnRecords,
      getMinuteTime(9),
    );
    expect(getStateAt(session, 9)).toMatchObject({
      stage: 'coolDown',
      cuts: [{ reason: 'burnRestDay' }],
    });
  });

  it('ends running exposure as soon as a burn is reported', () => {
    const session = refreshSessionLimits(buildProtectedSession(), burnRecords, getMinuteTime(8));
    expect(getStateAt(session, 8).stage).toBe('coolDown');
  });
});

describe('swim', () => {
  it('holds the timer, counts unprotected and asks for sunscreen', () => {
    expect(getStateAt(buildProtectedSession([[2, 'swim']]), 12)).toMatchObject({
      stageRemainingMs: 20 * MINUTE_MS,
      countedDose: 90,
      needsSunscreen: true,
    });
  });

  it('halves the dose again after reapplying', () => {
    const session = buildProtectedSession([
      [2, 'swim'],
      [12, 'reapply'],
      [12, 'resume'],
    ]);
    expect(getSideMinutes(session, 12)).toEqual([16, 16]);
  });

  it('counts the full dose without reapplying', () => {
    expect(
      getSideMinutes(
        buildProtectedSession([
          [2, 'swim'],
          [12, 'resume'],
        ]),
        12,
      ),
    ).toEqual([8, 8]);
  });
});

describe('a clock that moves backwards', () => {
  const observedSession = observeClock(buildProtectedSession(), getMinuteTime(12));

  it('loses no time to a correction of 3 seconds', () => {
    const session = observeClock(observedSession, getMinuteTime(12) - 3000);
    expect(getSessionState(session, getMinuteTime(13) - 3000).stageRemainingMs).toBe(9 * MINUTE_MS);
  });

  it('ends exposure after a step of an hour', () => {
    expect(getStateAt(observedSession, -48)).toMatchObject({
      stage: 'coolDown',
      cuts: [{ reason: 'clockChanged' }],
    });
  });

  it('does not reopen an ended session', () => {
    expect(getStateAt(observeClock(observedSession, getMinuteTime(60)), 10).endReason).toBe(
      'finished',
    );
  });
});
