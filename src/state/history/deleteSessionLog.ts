import type { AppState } from '../createAppState';
import { retainSessionLog } from '../session/retainedSessionLogs';

/** The session leaves the history. Its dose still counts toward the limits on this phone. */
export function deleteSessionLog(appState: AppState, sessionLogId: string): Promise<void> {
  retainSessionLog(appState, sessionLogId);
  return appState.records.deleteRecords({ sessionLog: [sessionLogId] });
}
