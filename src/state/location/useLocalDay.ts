import { useCallback, useSyncExternalStore } from 'react';

import { getLocalDate, UTC_OFFSET_STEP_MS } from '../../engine/time';
import { combineUnsubscribes } from '../addResumeListener';
import { useAppState } from '../AppStateContext';
import { useCurrentTime } from '../useCurrentTime';
import { getLocalUtcOffset } from './getLocalUtcOffset';

/** Today's date at the Dashboard's location. `nowMs` advances every 15 minutes. */
export function useLocalDay() {
  const appState = useAppState();
  const nowMs = useCurrentTime(UTC_OFFSET_STEP_MS);
  const subscribe = useCallback(
    (listener: () => void) =>
      combineUnsubscribes([
        appState.records.subscribe(listener),
        appState.deviceLocation.store.subscribe(listener),
        appState.forecastCache.store.subscribe(listener),
      ]),
    [appState],
  );
  const utcOffsetMinutes = useSyncExternalStore(subscribe, () =>
    getLocalUtcOffset(appState, nowMs),
  );
  return { nowMs, utcOffsetMinutes, today: getLocalDate(nowMs, utcOffsetMinutes) };
}
