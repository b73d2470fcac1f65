import type { AppState } from '../createAppState';
import { getSessionRunner } from '../session/useSessionRunner';

/** Stops a running session, which would otherwise go on without alerts, and syncs if it can. */
export async function saveAndSignOut(appState: AppState): Promise<void> {
  const runner = getSessionRunner(appState);
  if (runner.store.getState().view?.endReason === null) runner.recordAction('stop');
  if (appState.sync.getUnsyncedCount() > 0) await appState.sync.syncRecords();
  await appState.account.signOut();
}
