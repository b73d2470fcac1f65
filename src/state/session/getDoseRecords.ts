import type { DoseRecords } from '../../engine/dose/dailyDose';
import { createKeyedMemo } from '../plan/createKeyedMemo';
import type { RecordStore } from '../records/createRecordStore';
import { getRetainedSessionLogs } from './retainedSessionLogs';

const memoizeDoseRecords = createKeyedMemo<DoseRecords>();

/** Includes recently deleted sessions. The object is replaced only when its records change. */
export function getDoseRecords(records: RecordStore): DoseRecords {
  const storedLogs = records.getRecords('sessionLog');
  const retainedLogs = getRetainedSessionLogs(records);
  const exposureLogs = records.getRecords('exposureLog');
  const skinReports = records.getRecords('skinReport');
  const dependencies = [storedLogs, retainedLogs, exposureLogs, skinReports];
  return memoizeDoseRecords(records, 'current', dependencies, () => {
    const deletedLogs = retainedLogs.filter((log) => storedLogs.every(({ id }) => id !== log.id));
    return { sessionLogs: [...storedLogs, ...deletedLogs], exposureLogs, skinReports };
  });
}
