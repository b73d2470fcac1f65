import type { DoseRecords } from '../../engine/dose/dailyDose';
import type { RecordStore } from '../records/createRecordStore';

export function getDoseRecords(records: RecordStore): DoseRecords {
  return {
    sessionLogs: records.getRecords('sessionLog'),
    exposureLogs: records.getRecords('exposureLog'),
    skinReports: records.getRecords('skinReport'),
  };
}
