import { useSyncExternalStore } from 'react';

import { MINUTE_MS } from '../../engine/time';
import { useAppState } from '../AppStateContext';
import type { RecordStore } from '../records/createRecordStore';
import { useCurrentTime } from '../useCurrentTime';

/** Every UTC offset is a multiple of 15 minutes, so every local midnight falls on a tick. */
const DATE_CHECK_INTERVAL_MS = 15 * MINUTE_MS;

/** Selects again when a record or any local date changes. `selectValue` must memoise its result. */
export function usePlanSelector<Value>(
  selectValue: (records: RecordStore, nowMs: number) => Value,
): Value {
  const { records } = useAppState();
  const nowMs = useCurrentTime(DATE_CHECK_INTERVAL_MS);
  return useSyncExternalStore(records.subscribe, () => selectValue(records, nowMs));
}
