import { useSyncExternalStore } from 'react';

import { UTC_OFFSET_STEP_MS } from '../../engine/time';
import { useAppState } from '../AppStateContext';
import type { RecordStore } from '../records/createRecordStore';
import { useCurrentTime } from '../useCurrentTime';

/** Selects again when a record or any local date changes. `selectValue` must memoise its result. */
export function usePlanSelector<Value>(
  selectValue: (records: RecordStore, nowMs: number) => Value,
): Value {
  const { records } = useAppState();
  const nowMs = useCurrentTime(UTC_OFFSET_STEP_MS);
  return useSyncExternalStore(records.subscribe, () => selectValue(records, nowMs));
}
