import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildForecast, createBellUv } from '../../../test/helpers/buildForecast';
import {
  createSessionPhone,
  getAlertKind,
  type SessionPhone,
} from '../../../test/helpers/createSessionPhone';
import { isExposureStage, type SessionAlertKind } from '../../engine/session/progress';
import { replaySession } from '../../engine/session/replaySession';
import { getDueCues } from '../../engine/session/sessionAlerts';
import { getSessionTimeline } from '../../engine/session/sessionState';
import { DAY_MS, SECOND_MS } from '../../engine/time';
import type { ActiveSession } from '../../schemas/activeSession';
import { getCueText, SESSION_ALERT_TEXTS } from './alertText';

/** Less than the dose of 10 ms at UV 12. */
const DOSE_TOLERANCE = 0.003;
const ALERT_KINDS = Object.keys(SESSION_ALERT_TEXTS) as SessionAlertKind[];
const ACTIONS = ['start', 'pause', 'swim', 'lock', 'terminate', 'resume', 'stop'] as const;

const scenarioArbitrary = fc.record({
  peakUv: fc.integer({ min: 3, max: 10 }),
  fitzpatrick: fc.constantFrom(...([2, 3, 4, 5] as const)),
  steps: fc.array(
    fc.record({
      action: fc.constantFrom(...ACTIONS, 'resume', 'lock', 'terminate'),
      durationSeconds: fc.oneof(fc.nat(130), fc.nat(900)),
    }),
    { minLength: 4, maxLength: 12, size: 'max' },
  ),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Jumps from one scheduled alert to the next, which skips the timer's tick of each second. */
async function advanceByAlerts(
  { services: { clock, notifier } }: SessionPhone,
  durationMs: number,
) {
  const endMs = clock.getTime() + durationMs;
  await clock.advanceTime(0);
  while (clock.getTime() < endMs) {
    const [nextAlert] = notifier.getPendingNotifications();
    await clock.setTime(Math.min(endMs, nextAlert?.triggerTime ?? endMs));
  }
}

/** Starts a session, runs the steps and then the rest of the day. Returns each session's last state. */
async function runScenario(phone: SessionPhone, { peakUv, fitzpatrick, steps }: Scenario) {
  const request = {
    fitzpatrick,
    forecast: buildForecast({ dayCount: 1, uv: createBellUv(peakUv) }),
  };
  const sessions = new Map<string, ActiveSession>();
  const recordSession = () => sessions.set(phone.getView().session.id, phone.getView().session);
  const actions = {
    start: () => phone.startSession(request),
    pause: () => phone.runner.recordAction('pause'),
    swim: () => phone.runner.recordAction('swim'),
    stop: () => phone.runner.recordAction('stop'),
    resume: () => phone.runner.resumeSession(),
    lock: () => phone.setLocked(true),
    terminate: () => phone.terminateApp(),
  };

  await actions.start();
  for (const { action, durationSeconds } of steps) {
    recordSession();
    await actions[action]();
    await advanceByAlerts(phone, durationSeconds * SECOND_MS);
    await (action === 'terminate' ? phone.relaunchApp() : phone.setLocked(false));
  }
  await phone.setLocked(true);
  await phone.services.clock.advanceTime(DAY_MS);
  await phone.setLocked(false);
  recordSession();
  return [...sessions.values()];
}

/** The kinds that the sessions' final timelines call for. Later sessions continue the reapply times. */
function listExpectedKinds(sessions: ActiveSession[], nowMs: number): string[] {
  const alertKeys = sessions.flatMap((session) =>
    getDueCues(session, { sinceMs: 0, nowMs, playedIds: new Set() }).map(
      ({ id, kind, triggerTime }) => [kind === 'reapply' ? triggerTime : id, kind] as const,
    ),
  );
  return [...new Map(alertKeys).values()].sort();
}

function listReceivedKinds({ services: { notifier, cuePlayer } }: SessionPhone): string[] {
  const spokenKinds = cuePlayer.spokenTexts.flatMap((text) =>
    ALERT_KINDS.filter((kind) => text.includes(getCueText(kind))),
  );
  const notifications = notifier.deliveredNotifications.filter(({ isPresented }) => isPresented);
  return [...spokenKinds, ...notifications.map(getAlertKind)].sort();
}

function expectEachAlertOnce(phone: SessionPhone, sessions: ActiveSession[]) {
  const nowMs = phone.services.clock.getTime();
  expect(listReceivedKinds(phone)).toEqual(listExpectedKinds(sessions, nowMs));
  expect(phone.getPendingKinds()).toEqual([]);
}

function expectWithinDailyLimit(phone: SessionPhone, sessions: ActiveSession[]) {
  const logs = phone.getLogs();
  expect(logs.map(({ id }) => id)).toEqual(sessions.map(({ id }) => id));
  sessions.forEach((session, index) => {
    const earlierDose = logs.slice(0, index).reduce((total, log) => total + log.countedDose, 0);
    for (const { stage, mode, endMs } of getSessionTimeline(session)) {
      if (mode !== 'running' || !isExposureStage(stage)) continue;
      const { countedDose, dayLimits } = replaySession(session, endMs);
      expect(earlierDose + countedDose).toBeLessThanOrEqual(dayLimits.limit + DOSE_TOLERANCE);
    }
  });
}

it('keeps its alerts, limits and screen lock right through any sequence of actions', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const phone = await createSessionPhone();
    const sessions = await runScenario(phone, scenario);
    expectEachAlertOnce(phone, sessions);
    expectWithinDailyLimit(phone, sessions);
    expect(phone.services.system.isKeepAwakeEnabled).toBe(false);
  });
  await fc.assert(property, { seed: 20270607, numRuns: 60 });
});
