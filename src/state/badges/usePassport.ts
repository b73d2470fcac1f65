import { useSyncExternalStore } from 'react';

import type { PassportSummary } from '../../engine/history/passport';
import { useAppState } from '../AppStateContext';
import { useLocalDay } from '../location/useLocalDay';
import { getPassport } from './getPassport';

export function usePassport(): PassportSummary {
  const { records } = useAppState();
  const { nowMs, utcOffsetMinutes } = useLocalDay();
  return useSyncExternalStore(records.subscribe, () =>
    getPassport(records, nowMs, utcOffsetMinutes),
  );
}
