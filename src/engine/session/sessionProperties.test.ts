import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildStartInput,
  EMPTY_DOSE_RECORDS,
  getMinuteTime,
} from '../../../test/helpers/buildActiveSession';
import { buildForecast } from '../../../test/helpers/buildForecast';
import {
  buildExposureLog,
  buildHistoryPlanDay,
  getTestDate,
} from '../../../test/helpers/buildHistoryRecords';
import { type ActiveSession, activeSessionSchema } from '../../schemas/activeSession';
import { sessionLogSchema } from '../../schemas/session';
import { DAY_MS, SECOND_MS } from '../time';
import { isExposureStage } from './progress';
import { getDueCues, getPendingAlerts } from './sessionAlerts';
import { recordSessionAction, resumeSession } from './sessionEvents';
import { createSessionLog } from './sessionLog';
import { checkSessionStart } from './sessionStart';
import { getSessionState, getSessionTimeline } from './sessionState';

/** Less than the dose of 10 ms at UV 12. */
const DOSE_TOLERANCE = 0.003;
const STAGE_ALERTS = { spf: null, front: 'frontStart', back: 'flip', coolDown: 'stop' };

const stepArbitrary = fc.record({
  delaySeconds: fc.oneof(fc.nat(90), fc.nat(600), fc.nat(600), fc.nat(3600)),
  action: fc.oneof(
    { weight: 8, arbitrary: fc.constant('resume' as const) },
    {
      weight: 12,
      arbitrary: fc.constantFrom(...(['pause', 'swim', 'reapply', 'confirmSunscreen'] as const)),
    },
    { weight: 1, arbitrary: fc.constant('stop' as const) },
  ),
});

const scenarioArbitrary = fc.record({
  uvTenths: fc.array(fc.nat(120), { minLength: 24, maxLength: 24 }),
  fitzpatrick: fc.constantFrom(...([1, 2, 3, 4, 5, 6] as const)),
  frontMin: fc.integer({ min: 3, max: 30 }),
  extraBackMin: fc.nat(6),
  baseMinutes: fc.integer({ min: 5, max: 30 }),
  loggedDose: fc.nat(150),
  startMinute: fc.integer({ min: -240, max: 475 }),
  steps: fc.array(stepArbitrary, { maxLength: 12, size: 'max' }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
interface Snapshot {
  session: ActiveSession;
  timeMs: number;
}

/** The session after its start and after each step. */
function runScenario(scenario: Scenario): Snapshot[] {
  const { uvTenths, fitzpatrick, frontMin, extraBackMin, baseMinutes } = scenario;
  const records = {
    ...EMPTY_DOSE_RECORDS,
    exposureLogs: [buildExposureLog(getTestDate(0), scenario.loggedDose)],
  };
  let timeMs = getMinuteTime(scenario.startMinute);
  const backMin = Math.min(30, frontMin + extraBackMin);
  const check = checkSessionStart(
    'id',
    buildStartInput({
      ...records,
      nowMs: timeMs,
      fitzpatrick,
      forecast: buildForecast({ dayCount: 1, uv: (hour) => uvTenths[hour]! / 10 }),
      planDay: buildHistoryPlanDay(0, { frontMin, backMin, baseMinutes }),
    }),
  );
  fc.pre(check.refusal === null);

  let { session } = check;
  const snapshots = [{ session, timeMs }];
  for (const { delaySeconds, action } of scenario.steps) {
    timeMs += delaySeconds * SECOND_MS;
    session =
      action === 'resume'
        ? resumeSession(session, records, timeMs)
        : recordSessionAction(session, action, timeMs);
    snapshots.push({ session, timeMs });
  }
  return snapshots;
}

function assertProperty(predicate: (snapshots: Snapshot[], finalSession: ActiveSession) => void) {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    const snapshots = runScenario(scenario);
    predicate(snapshots, snapshots.at(-1)!.session);
  });
  fc.assert(property, { seed: 20270607, numRuns: 400 });
}

function listAllAlerts(session: ActiveSession) {
  const nowMs = Date.parse(session.lastObservedAt) + DAY_MS;
  return getDueCues(session, { sinceMs: 0, nowMs, playedIds: new Set() });
}

describe('any sequence of actions on any UV curve', () => {
  it('ends every guided interval within the daily limit', () => {
    assertProperty((snapshots, finalSession) => {
      for (const { stage, mode, endMs } of getSessionTimeline(finalSession)) {
        if (mode !== 'running' || !isExposureStage(stage)) continue;
        const { session } = snapshots.findLast(({ timeMs }) => timeMs <= endMs)!;
        const { dailyDose, dailyLimit } = getSessionState(session, endMs);
        expect(dailyDose).toBeLessThanOrEqual(dailyLimit + DOSE_TOLERANCE);
      }
    });
  });

  it('never adds time once front has started', () => {
    assertProperty((snapshots) => {
      const remainingTimes = snapshots
        .map(({ session, timeMs }) => getSessionState(session, timeMs))
        .filter(({ stage }) => stage !== 'spf')
        .map(({ segments }) =>
          segments.reduce((total, { durationMs, elapsedMs }) => total + durationMs - elapsedMs, 0),
        );
      expect(remainingTimes).toEqual(remainingTimes.toSorted((left, right) => right - left));
    });
  });

  it('alerts at the start of each stage of the timeline', () => {
    assertProperty((_, session) => {
      const alerts = listAllAlerts(session);
      const timeline = getSessionTimeline(session);
      timeline.forEach(({ stage, startMs }, index) => {
        if (stage === 'spf' || stage === timeline[index - 1]?.stage) return;
        const stageAlerts = alerts.filter(({ kind }) => kind === STAGE_ALERTS[stage]);
        expect(stageAlerts.map(({ triggerTime }) => triggerTime)).toEqual([startMs]);
      });
    });
  });

  it('fires each alert once, either as scheduled or at the action that caused it', () => {
    assertProperty((snapshots, finalSession) => {
      const firedIds = new Set<string>();
      snapshots.forEach(({ session, timeMs }, index) => {
        const nextTimeMs = snapshots[index + 1]?.timeMs ?? Infinity;
        const cues = getDueCues(session, { sinceMs: timeMs, nowMs: timeMs, playedIds: firedIds });
        const scheduledAlerts = getPendingAlerts(session, timeMs).filter(
          ({ triggerTime }) => triggerTime <= nextTimeMs,
        );
        for (const { id } of [...cues, ...scheduledAlerts]) firedIds.add(id);
      });
      expect([...firedIds].sort()).toEqual(
        listAllAlerts(finalSession)
          .map(({ id }) => id)
          .sort(),
      );
    });
  });

  it('leaves only reapply alerts scheduled when paused or ended', () => {
    assertProperty((snapshots) => {
      for (const { session, timeMs } of snapshots) {
        const { mode, endReason } = getSessionState(session, timeMs);
        if (mode !== 'paused' && endReason === null) continue;
        expect(getPendingAlerts(session, timeMs).filter(({ kind }) => kind !== 'reapply')).toEqual(
          [],
        );
      }
    });
  });

  it('gives the same valid log after a round trip through JSON', () => {
    assertProperty((_, session) => {
      const nowMs = Date.parse(session.lastObservedAt) + DAY_MS;
      const storedSession = activeSessionSchema.parse(JSON.parse(JSON.stringify(session)));
      expect(sessionLogSchema.parse(createSessionLog(storedSession, nowMs))).toEqual(
        createSessionLog(session, nowMs),
      );
    });
  });
});
