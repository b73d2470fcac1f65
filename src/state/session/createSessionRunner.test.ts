import { beforeEach, describe, expect, it } from 'vitest';

import { getMinuteTime } from '../../../test/helpers/buildActiveSession';
import { DEFAULT_START_DATE } from '../../../test/helpers/buildForecast';
import {
  buildExposureLog,
  buildHistoryPlanDay,
  buildRednessReport,
} from '../../../test/helpers/buildHistoryRecords';
import {
  createSessionPhone,
  getAlertKind,
  type SessionPhone,
} from '../../../test/helpers/createSessionPhone';
import { getSessionState } from '../../engine/session/sessionState';
import { MINUTE_MS, toInstant } from '../../engine/time';
import { updateSettings } from '../settings/updateSettings';
import { saveSkinProfile } from '../skinProfile/saveSkinProfile';
import { getCueText } from './alertText';

let phone: SessionPhone;

beforeEach(async () => {
  phone = await createSessionPhone();
  await phone.startSession({ planDay: buildHistoryPlanDay(0, { frontMin: 10, backMin: 10 }) });
  phone.services.cuePlayer.spokenTexts.length = 0;
});

const listPresentedAlerts = () =>
  phone.services.notifier.deliveredNotifications
    .filter(({ isPresented }) => isPresented)
    .map((alert) => [getAlertKind(alert), (alert.triggerTime - getMinuteTime(0)) / MINUTE_MS]);

describe('in the foreground', () => {
  it('speaks each stage once and presents no notification', async () => {
    await phone.advanceToMinute(30);
    const kinds = ['frontStart', 'flipWarning', 'flip', 'stop', 'coolDownEnd'] as const;
    expect(phone.services.cuePlayer.spokenTexts).toEqual(kinds.map(getCueText));
    expect(listPresentedAlerts()).toEqual([]);
  });

  it('only vibrates with the voice off', async () => {
    await updateSettings(phone.appState, { voiceOn: false });
    await phone.advanceToMinute(2);
    expect(phone.services.cuePlayer.spokenTexts).toEqual([]);
    expect(phone.services.cuePlayer.haptics.at(-1)).toBe('stageChange');
  });

  it('keeps the screen awake until the session ends', async () => {
    await phone.advanceToMinute(26.99);
    expect(phone.services.system.isKeepAwakeEnabled).toBe(true);
    await phone.advanceToMinute(27);
    expect(phone.services.system.isKeepAwakeEnabled).toBe(false);
  });

  it('keeps the same view from one second to the next', async () => {
    await phone.advanceToMinute(3);
    const view = phone.getView();
    await phone.advanceToMinute(4);
    expect(phone.getView()).toBe(view);
  });

  it('ignores a second start', async () => {
    const { id } = phone.getView().session;
    expect(await phone.startSession()).toBe(false);
    expect(phone.getView().session.id).toBe(id);
  });

  it('goes on when the disk is full', async () => {
    phone.services.storage.isFull = true;
    phone.runner.recordAction('pause');
    await phone.waitForIdle();
    expect(phone.getView().mode).toBe('paused');
    expect(phone.appState.writeQueue.store.getState().hasFailedWrite).toBe(true);
  });
});

describe('locked from minute 3 to minute 15 with sides of 10 minutes', () => {
  beforeEach(async () => {
    await phone.advanceToMinute(3);
    await phone.setLocked(true);
    await phone.advanceToMinute(15);
    await phone.setLocked(false);
  });

  it('alerts the flip at minute 12', () => {
    expect(listPresentedAlerts()).toEqual([
      ['flipWarning', 11.5],
      ['flip', 12],
    ]);
  });

  it('shows 7 minutes of back', () => {
    const { view, countdownMs } = phone.runner.store.getState();
    expect([view?.stage, countdownMs]).toEqual(['back', 7 * MINUTE_MS]);
  });

  it('replays no cue', () => {
    expect(phone.services.cuePlayer.spokenTexts).toEqual([getCueText('frontStart')]);
  });
});

describe('the log', () => {
  it('has the true end of a session that ended while the app was closed', async () => {
    await phone.terminateApp();
    await phone.advanceToMinute(200);
    await phone.relaunchApp();
    expect(phone.getLogs()).toMatchObject([
      { endedAt: toInstant(getMinuteTime(27)), frontSec: 600, backSec: 600, completed: true },
    ]);
  });

  it('stays deleted after a relaunch', async () => {
    phone.runner.recordAction('stop');
    await phone.appState.records.deleteRecords({ sessionLog: [phone.getLogs()[0]!.id] });
    await phone.terminateApp();
    await phone.relaunchApp();
    expect(phone.getLogs()).toEqual([]);
  });
});

describe('a change during the session', () => {
  it('cuts the sides when time in the sun is logged', async () => {
    await phone.advanceToMinute(3);
    const exposureLog = [buildExposureLog(DEFAULT_START_DATE, 195)];
    await phone.appState.records.saveRecords({ exposureLog });
    expect(phone.getView().cuts.at(-1)).toMatchObject({
      reason: 'dailyLimit',
      after: { frontMinutes: 5, backMinutes: 5 },
    });
  });

  it('alerts a locked phone at once when a burn report arrives', async () => {
    await phone.advanceToMinute(3);
    await phone.setLocked(true);
    await phone.advanceToMinute(4);
    const skinReport = [buildRednessReport(DEFAULT_START_DATE, 2)];
    await phone.appState.records.saveRecords({ skinReport });
    await phone.advanceToMinute(4.1);
    expect(listPresentedAlerts().map(([kind]) => kind)).toEqual(['stop']);
  });

  it('tells a swimmer to leave the water when a burn report arrives', async () => {
    await phone.advanceToMinute(3);
    phone.runner.recordAction('swim');
    await phone.advanceToMinute(4);
    const skinReport = [buildRednessReport(DEFAULT_START_DATE, 2)];
    await phone.appState.records.saveRecords({ skinReport });
    expect(phone.services.cuePlayer.spokenTexts.at(-1)).toBe(getCueText('swimLimit'));
  });

  it.each([
    [1, 160],
    [6, 240],
  ] as const)(
    'sets the limit after a change to skin type %i to %i',
    async (fitzpatrick, expectedLimit) => {
      const profile = {
        id: 'profile',
        aiFitzpatrick: null,
        undertone: 'warm',
        tanLevel: 0,
      } as const;
      await saveSkinProfile(phone.appState, { ...profile, fitzpatrick, photo: null });
      expect(getSessionState(phone.getView().session, getMinuteTime(0)).dailyLimit).toBe(
        expectedLimit,
      );
    },
  );

  it('schedules its alerts again once exact alarms are allowed', async () => {
    const { notifier } = phone.services;
    notifier.setExactAlarmsAllowed(false);
    await phone.setLocked(true);
    notifier.setExactAlarmsAllowed(true);
    notifier.calls.length = 0;
    await phone.setLocked(false);
    expect(notifier.calls).toEqual(
      notifier.getPendingNotifications().map((request) => ({ method: 'schedule', request })),
    );
  });

  it('ends exposure when the clock was set back while the phone was locked', async () => {
    await phone.advanceToMinute(5);
    await phone.setLocked(true);
    await phone.services.clock.setTime(getMinuteTime(-60));
    await phone.setLocked(false);
    expect(phone.getView().stage).toBe('coolDown');
    expect(phone.services.cuePlayer.spokenTexts.at(-1)).toBe(getCueText('stop'));
  });

  it('keeps flip and stop alerts when session reminders are off', async () => {
    await updateSettings(phone.appState, { notifySession: false });
    expect(phone.getPendingKinds()).toEqual(expect.arrayContaining(['flip', 'stop']));
  });

  it.each(['signOut', 'deleteAccount'] as const)('leaves nothing behind on %s', async (method) => {
    await phone.appState.account[method]();
    await phone.advanceToMinute(30);
    expect(phone.getPendingKinds()).toEqual([]);
    expect(phone.services.system.isKeepAwakeEnabled).toBe(false);
    expect(phone.services.cuePlayer.spokenTexts).toEqual([]);
  });
});

describe('reapply reminders', () => {
  const listReapplyMinutes = () =>
    phone.services.notifier
      .getPendingNotifications()
      .filter((alert) => getAlertKind(alert) === 'reapply')
      .map(({ triggerTime }) => (triggerTime - getMinuteTime(0)) / MINUTE_MS);

  beforeEach(async () => {
    phone.runner.recordAction('stop');
    await phone.advanceToMinute(90);
  });

  it('go on after the session until sunset', () => {
    expect(listReapplyMinutes()).toEqual([120, 240, 360]);
  });

  it('keep their times when a second session starts', async () => {
    expect(await phone.startSession()).toBe(true);
    expect(listReapplyMinutes()).toEqual([120, 240, 360]);
  });

  it('are due until the user confirms', async () => {
    await phone.advanceToMinute(130);
    expect(phone.getView().isReapplyDue).toBe(true);
    phone.runner.recordAction('reapply');
    expect(phone.getView().isReapplyDue).toBe(false);
  });

  it('are no longer due after sunset', async () => {
    await phone.advanceToMinute(480);
    expect(phone.getView().isReapplyDue).toBe(false);
  });

  it('end when dismissed', async () => {
    phone.runner.recordAction('dismissReapply');
    await phone.waitForIdle();
    expect(listReapplyMinutes()).toEqual([]);
  });
});
