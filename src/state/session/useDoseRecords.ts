import { useSyncExternalStore } from 'react';

import type { DoseRecords } from '../../engine/dose/dailyDose';
import { useAppState } from '../AppStateContext';
import { getDoseRecords } from './getDoseRecords';

export function useDoseRecords(): DoseRecords {
  const { records } = useAppState();
  return useSyncExternalStore(records.subscribe, () => getDoseRecords(records));
}
