import { SECOND_MS } from '../../engine/time';
import type { Clock } from './Clock';

/**
 * `setTimeout` overflows after 24 days and follows neither device sleep nor a changed system time,
 * so a long delay is split into timeouts of at most this length.
 */
const MAX_TIMEOUT_MS = 10 * SECOND_MS;

export const deviceClock: Clock = {
  getTime: () => Date.now(),
  scheduleCallback(timeMs, callback) {
    function startTimeout() {
      const startMs = Date.now();
      const delayMs = Math.min(Math.max(timeMs - startMs, 0), MAX_TIMEOUT_MS);
      return setTimeout(() => {
        // If the system time was set back, waiting for `timeMs` would freeze a running timer.
        if (Date.now() >= timeMs || Date.now() < startMs) callback();
        else timeout = startTimeout();
      }, delayMs);
    }
    let timeout = startTimeout();
    return () => clearTimeout(timeout);
  },
};
