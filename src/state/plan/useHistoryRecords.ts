import type { HistoryRecords } from '../../engine/history/historyRecords';
import { getHistoryRecords } from './getHistoryRecords';
import { usePlanSelector } from './usePlanSelector';

export function useHistoryRecords(): HistoryRecords {
  return usePlanSelector(getHistoryRecords);
}
