import { createStore } from 'zustand/vanilla';

import { continueReapplyInterval } from '../../engine/session/reapply';
import { getPendingAlerts } from '../../engine/session/sessionAlerts';
import {
  recordSessionAction,
  refreshSessionLimits,
  resumeSession,
} from '../../engine/session/sessionEvents';
import type { SessionStartInput } from '../../engine/session/sessionInputs';
import { checkSessionStart } from '../../engine/session/sessionStart';
import type { ActiveSession, SessionAction } from '../../schemas/activeSession';
import type { CancelTimer } from '../../services/clock/Clock';
import type { Unsubscribe } from '../../services/types';
import { combineUnsubscribes } from '../addResumeListener';
import type { AppState } from '../createAppState';
import { ignoreError } from '../createTaskQueue';
import { getSkinProfile } from '../skinProfile/getSkinProfile';
import { createAlertDispatcher } from './createAlertDispatcher';
import { createCueOutput } from './createCueOutput';
import { createSessionStorage } from './createSessionStorage';
import { getDoseRecords } from './getDoseRecords';
import { removeExpiredSessionLogs } from './retainedSessionLogs';
import { createSnapshot, EMPTY_SNAPSHOT, getNextUpdateTime } from './sessionSnapshot';

export type SessionRunner = ReturnType<typeof createSessionRunner>;
export type SessionRequest = Pick<SessionStartInput, 'fitzpatrick' | 'forecast' | 'planDay'>;

/** Runs the user's session, whichever screen is open. Its store is valid before `start`. */
export function createSessionRunner(appState: AppState) {
  const { records, services } = appState;
  const { appLifecycle, clock, cuePlayer, system } = services;
  const storage = createSessionStorage(records);
  const cueOutput = createCueOutput(appState);
  const dispatcher = createAlertDispatcher(appState, cueOutput.playCues);
  const getSession = () => storage.getValue()?.session ?? null;
  const isRunning = () => storage.getValue()?.isLogSaved === false;
  const getLimitRecords = () => ({
    ...getDoseRecords(records),
    fitzpatrick: getSkinProfile(records)?.fitzpatrick,
  });
  let cancelTimer: CancelTimer | undefined;
  let isKeptAwake = false;

  const store = createStore(() => {
    const [stored, nowMs] = [storage.getValue(), clock.getTime()];
    if (!stored) return EMPTY_SNAPSHOT;
    return createSnapshot(stored, nowMs, getPendingAlerts(stored.session, nowMs), null);
  });

  function setKeepAwake(isEnabled: boolean) {
    if (isEnabled !== isKeptAwake) system.setKeepAwake(isEnabled).catch(ignoreError);
    isKeptAwake = isEnabled;
  }

  /** Brings the log, the alerts, the screen lock and the store up to the present. */
  function updateSession(isForeground = appLifecycle.isForeground()) {
    const nowMs = clock.getTime();
    storage.observeTime(nowMs);
    const stored = storage.getValue();
    const pendingAlerts = dispatcher.dispatchAlerts(getSession(), nowMs, isForeground);
    const snapshot = stored
      ? createSnapshot(stored, nowMs, pendingAlerts, store.getState().view)
      : EMPTY_SNAPSHOT;
    setKeepAwake(isRunning());

    cancelTimer?.();
    const nextTimeMs = getNextUpdateTime(snapshot, nowMs, pendingAlerts);
    if (appLifecycle.isForeground() && nextTimeMs < Infinity) {
      cancelTimer = clock.scheduleCallback(nextTimeMs, () => updateSession());
    }
    store.setState(snapshot);
  }

  function changeSession(change: (session: ActiveSession, nowMs: number) => ActiveSession) {
    const stored = storage.getValue();
    const session = stored && change(stored.session, clock.getTime());
    if (session && session !== stored.session) storage.saveValue({ ...stored, session });
    updateSession();
  }

  function handleDataChange(isSessionReplaced: boolean) {
    if (isSessionReplaced) {
      cuePlayer.stopSpeech();
      dispatcher.skipDueCues(getSession(), clock.getTime());
    }
    changeSession((session, nowMs) => refreshSessionLimits(session, getLimitRecords(), nowMs));
  }

  function handleLifecycleChange(isForeground: boolean) {
    if (isForeground) dispatcher.skipDueCues(getSession(), clock.getTime());
    dispatcher.invalidateRequests();
    // Up to the instant of leaving, the phone silenced notifications, so a due cue still plays.
    updateSession(true);
    const stored = storage.getValue();
    if (stored && isRunning() && !isForeground) storage.saveValue(stored);
  }

  return {
    store,
    cueStore: cueOutput.store,

    /** Checks the limits at this instant. Returns false if they refuse, or if a session is running. */
    startSession(request: SessionRequest): boolean {
      updateSession();
      const input = { ...request, ...getDoseRecords(records), nowMs: clock.getTime() };
      const check = checkSessionStart(services.createId(), input);
      if (isRunning() || check.refusal) return false;
      const earlierSession = getSession();
      const session = earlierSession
        ? continueReapplyInterval(check.session, earlierSession)
        : check.session;
      storage.saveValue({ session, isLogSaved: false, isSummarySeen: false });
      cueOutput.playStartCue(session);
      updateSession();
      return true;
    },

    recordAction(action: SessionAction) {
      if (action === 'stop' || action === 'finish') cuePlayer.stopSpeech();
      changeSession((session, nowMs) => recordSessionAction(session, action, nowMs));
    },

    resumeSession: () =>
      changeSession((session, nowMs) => resumeSession(session, getLimitRecords(), nowMs)),

    markSummarySeen() {
      const stored = storage.getValue();
      if (!stored || stored.isSummarySeen) return;
      storage.saveValue({ ...stored, isSummarySeen: true });
      updateSession();
    },

    /** The returned function stops the runner and leaves the scheduled alerts in place. */
    start(): Unsubscribe {
      removeExpiredSessionLogs(appState);
      dispatcher.skipDueCues(getSession(), clock.getTime());
      return combineUnsubscribes([
        storage.subscribe(handleDataChange),
        appLifecycle.addChangeListener(handleLifecycleChange),
        () => cancelTimer?.(),
        () => setKeepAwake(false),
      ]);
    },
  };
}
