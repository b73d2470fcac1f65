import { z } from 'zod';

import { REDNESS_RECOVERY_DAYS } from '../../engine/dose/dailyDose';
import { DAY_MS } from '../../engine/time';
import { type SessionLog, sessionLogSchema } from '../../schemas/session';
import type { AppState } from '../createAppState';
import { ignoreError } from '../createTaskQueue';
import type { LocalValue } from '../records/createLocalValue';
import type { RecordStore } from '../records/createRecordStore';

const RETENTION_MS = REDNESS_RECOVERY_DAYS * DAY_MS;
const NO_LOGS: SessionLog[] = [];
const localValues = new WeakMap<RecordStore, LocalValue<SessionLog[]>>();

function getLocalValue(records: RecordStore): LocalValue<SessionLog[]> {
  const localValue =
    localValues.get(records) ??
    records.createLocalValue('retainedSessionLogs', z.array(sessionLogSchema));
  localValues.set(records, localValue);
  return localValue;
}

/** The recently deleted sessions, which stay on this phone so that deleting one frees no limit. */
export function getRetainedSessionLogs(records: RecordStore): SessionLog[] {
  return getLocalValue(records).getValue() ?? NO_LOGS;
}

/** The write queue reports and retries a failed write. */
function saveRecentLogs({ records, services }: AppState, logs: readonly SessionLog[]): void {
  const cutoffMs = services.clock.getTime() - RETENTION_MS;
  const recentLogs = logs.filter(({ endedAt }) => Date.parse(endedAt) > cutoffMs);
  getLocalValue(records).setValue(recentLogs).catch(ignoreError);
}

/** Call it before the log is deleted. The retained copy no longer marks a plan day as done. */
export function retainSessionLog(appState: AppState, sessionLogId: string): void {
  const { records } = appState;
  const log = records.getRecords('sessionLog').find(({ id }) => id === sessionLogId);
  if (!log) return;
  saveRecentLogs(appState, [...getRetainedSessionLogs(records), { ...log, planDayId: null }]);
}

export function removeExpiredSessionLogs(appState: AppState): void {
  const logs = getRetainedSessionLogs(appState.records);
  if (logs.length > 0) saveRecentLogs(appState, logs);
}
