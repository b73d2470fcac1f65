import { useEffect, useState } from 'react';

import type { CancelTimer } from '../services/clock/Clock';
import { useServices } from './AppStateContext';

/** Epoch milliseconds, updated at each multiple of `intervalMs` and on return to the foreground. */
export function useCurrentTime(intervalMs: number): number {
  const { clock, appLifecycle } = useServices();
  const [timeMs, setTimeMs] = useState(clock.getTime);

  useEffect(() => {
    let cancelTimer: CancelTimer;
    function scheduleUpdate() {
      const nextTimeMs = (Math.floor(clock.getTime() / intervalMs) + 1) * intervalMs;
      cancelTimer = clock.scheduleCallback(nextTimeMs, updateTime);
    }
    function updateTime() {
      cancelTimer();
      setTimeMs(clock.getTime());
      scheduleUpdate();
    }

    scheduleUpdate();
    const unsubscribe = appLifecycle.addChangeListener((isForeground) => {
      if (isForeground) updateTime();
    });
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, appLifecycle, intervalMs]);

  return timeMs;
}
