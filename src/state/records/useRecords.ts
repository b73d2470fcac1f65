import { useSyncExternalStore } from 'react';

import type { RecordType, RecordValue } from '../../schemas/records';
import { useAppState } from '../AppStateContext';

/** The current user's records of `type`, oldest first. The array changes only when they do. */
export function useRecords<Type extends RecordType>(type: Type): RecordValue<Type>[] {
  const { records } = useAppState();
  return useSyncExternalStore(records.subscribe, () => records.getRecords(type));
}
