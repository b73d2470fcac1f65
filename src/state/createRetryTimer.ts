import { MINUTE_MS, SECOND_MS } from '../engine/time';
import type { CancelTimer, Clock } from '../services/clock/Clock';

const FIRST_DELAY_MS = 5 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** Calls `callback` after a delay that doubles with each consecutive failure. */
export function createRetryTimer(clock: Clock, callback: () => void) {
  let failureCount = 0;
  let cancelTimer: CancelTimer | undefined;

  return {
    isRetrying: () => failureCount > 0,
    scheduleRetry(minimumDelayMs = 0) {
      const delayMs = Math.min(FIRST_DELAY_MS * 2 ** failureCount++, MAX_DELAY_MS);
      cancelTimer?.();
      cancelTimer = clock.scheduleCallback(
        clock.getTime() + Math.max(delayMs, minimumDelayMs),
        callback,
      );
    },
    cancelRetry() {
      failureCount = 0;
      cancelTimer?.();
    },
  };
}
