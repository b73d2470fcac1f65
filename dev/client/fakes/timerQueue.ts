import type { CancelTimer } from '../../../src/services/clock/Clock';

interface Timer {
  timeMs: number;
  callback: () => void;
}

/** Timers in time order; timers of one time keep the order in which they were added. */
export function createTimerQueue() {
  let timers: Timer[] = [];
  return {
    addTimer(timeMs: number, callback: () => void): CancelTimer {
      const timer = { timeMs, callback };
      timers = [...timers, timer].sort((left, right) => left.timeMs - right.timeMs);
      return () => {
        timers = timers.filter((other) => other !== timer);
      };
    },
    getNextTime: () => timers[0]?.timeMs ?? Infinity,
    runNextTimer: () => timers.shift()?.callback(),
  };
}
