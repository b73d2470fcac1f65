import { describe, expect, it } from 'vitest';

import {
  buildActiveSession,
  getMinuteTime,
  SESSION_START_MS,
} from '../../../test/helpers/buildActiveSession';
import { buildHistoryPlanDay } from '../../../test/helpers/buildHistoryRecords';
import type { ActiveSession } from '../../schemas/activeSession';
import { MINUTE_MS } from '../time';
import { getDueCues, getPendingAlerts } from './sessionAlerts';

const buildSession = (actions: Parameters<typeof buildActiveSession>[0] = []) =>
  buildActiveSession(actions, { planDay: buildHistoryPlanDay(0, { frontMin: 10, backMin: 10 }) });
const listPending = (session: ActiveSession, minute: number) =>
  getPendingAlerts(session, getMinuteTime(minute)).map(
    ({ kind, triggerTime }) => `${kind} ${(triggerTime - SESSION_START_MS) / MINUTE_MS}`,
  );
const REAPPLY_ALERTS = ['reapply 120', 'reapply 240', 'reapply 360'];

describe('getPendingAlerts', () => {
  it('lists every stage alert, and reapply alerts until sunset', () => {
    expect(listPending(buildSession(), 0)).toEqual([
      'frontStart 2',
      'flipWarning 11.5',
      'flip 12',
      'stop 22',
      'coolDownEnd 27',
      ...REAPPLY_ALERTS,
    ]);
  });

  it('keeps only the reapply alerts during a pause', () => {
    expect(listPending(buildSession([[5, 'pause']]), 5)).toEqual(REAPPLY_ALERTS);
  });

  it('moves the stage alerts, and not the reapply alerts, on resume', () => {
    expect(
      listPending(
        buildSession([
          [5, 'pause'],
          [35, 'resume'],
        ]),
        35,
      ),
    ).toEqual(['flipWarning 41.5', 'flip 42', 'stop 52', 'coolDownEnd 57', ...REAPPLY_ALERTS]);
  });

  it('keeps the reapply alerts after a stop', () => {
    expect(listPending(buildSession([[5, 'stop']]), 5)).toEqual(REAPPLY_ALERTS);
  });

  it('is empty after the session once reapply alerts are dismissed', () => {
    expect(listPending(buildSession([[130, 'dismissReapply']]), 130)).toEqual([]);
  });

  it('alerts when a swim reaches the daily limit', () => {
    const [alert] = getPendingAlerts(buildSession([[12, 'swim']]), getMinuteTime(12));
    const minutesToLimit = (240 - 90) / 9;
    expect(alert).toMatchObject({
      kind: 'swimLimit',
      triggerTime: Math.round(getMinuteTime(12 + minutesToLimit)),
    });
  });
});

describe('getDueCues', () => {
  const query = {
    sinceMs: getMinuteTime(3),
    nowMs: getMinuteTime(15),
    playedIds: new Set<string>(),
  };

  it('returns the cues between two instants', () => {
    expect(getDueCues(buildSession(), query).map(({ kind }) => kind)).toEqual([
      'flipWarning',
      'flip',
    ]);
  });

  it('omits cues that were played', () => {
    const playedIds = new Set(getDueCues(buildSession(), query).map(({ id }) => id));
    expect(getDueCues(buildSession(), { ...query, playedIds })).toEqual([]);
  });

  it('returns the stop cue that a resume causes at its own instant', () => {
    const session = buildSession([
      [5, 'swim'],
      [60, 'resume'],
    ]);
    const cues = getDueCues(session, {
      ...query,
      sinceMs: getMinuteTime(60),
      nowMs: getMinuteTime(60),
    });
    expect(cues.map(({ kind }) => kind)).toEqual(['stop']);
  });
});
