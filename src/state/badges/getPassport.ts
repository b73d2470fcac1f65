import { type PassportSummary, summarizePassport } from '../../engine/history/passport';
import { getLocalDate } from '../../engine/time';
import { createKeyedMemo } from '../plan/createKeyedMemo';
import { getHistoryRecords } from '../plan/getHistoryRecords';
import type { RecordStore } from '../records/createRecordStore';

const memoizePassport = createKeyedMemo<PassportSummary>();

/** The object is replaced only when the history or the date changes. */
export function getPassport(
  records: RecordStore,
  nowMs: number,
  utcOffsetMinutes: number,
): PassportSummary {
  const history = getHistoryRecords(records, nowMs);
  const badgeUnlocks = records.getRecords('badgeUnlock');
  const today = getLocalDate(nowMs, utcOffsetMinutes);
  return memoizePassport(history, today, [badgeUnlocks, utcOffsetMinutes], () =>
    summarizePassport({ ...history, badgeUnlocks, nowMs, utcOffsetMinutes }),
  );
}
