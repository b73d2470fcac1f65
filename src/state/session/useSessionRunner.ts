import { useStore } from 'zustand';

import { useAppState } from '../AppStateContext';
import type { AppState } from '../createAppState';
import { createSessionRunner, type SessionRunner } from './createSessionRunner';
import type { SessionView } from './sessionSnapshot';

const runners = new WeakMap<AppState, SessionRunner>();

export function getSessionRunner(appState: AppState): SessionRunner {
  const runner = runners.get(appState) ?? createSessionRunner(appState);
  runners.set(appState, runner);
  return runner;
}

export function useSessionRunner(): SessionRunner {
  return getSessionRunner(useAppState());
}

/** The latest session, running or ended. It does not change with the running time. */
export function useSessionView(): SessionView | null {
  return useStore(useSessionRunner().store, ({ view }) => view);
}
