import type { Clock } from '../../../src/services/clock/Clock';
import { createTimerQueue } from './timerQueue';

export interface ManualClock extends Clock {
  /** Stops at the time of each callback on the way and lets the work that it starts finish. */
  advanceTime: (durationMs: number) => Promise<void>;
  /** Jumps to `timeMs`, forward or back, and then fires the callbacks that are due. */
  setTime: (timeMs: number) => Promise<void>;
}

export function waitForEventLoop(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A clock that moves only when told to. `waitForIdle` runs before and after each callback. */
export function createManualClock(
  startTimeMs: number,
  waitForIdle: () => Promise<void> = waitForEventLoop,
): ManualClock {
  const queue = createTimerQueue();
  let nowMs = startTimeMs;

  function runDueTimer() {
    if (queue.getNextTime() <= nowMs) queue.runNextTimer();
  }

  async function advanceTime(durationMs: number) {
    const endTimeMs = nowMs + durationMs;
    await waitForIdle();
    while (queue.getNextTime() <= endTimeMs) {
      nowMs = Math.max(nowMs, queue.getNextTime());
      queue.runNextTimer();
      await waitForIdle();
    }
    nowMs = endTimeMs;
  }

  return {
    getTime: () => nowMs,
    scheduleCallback(timeMs, callback) {
      if (timeMs <= nowMs) void Promise.resolve().then(runDueTimer);
      return queue.addTimer(timeMs, callback);
    },
    advanceTime,
    async setTime(timeMs) {
      await waitForIdle();
      nowMs = timeMs;
      await advanceTime(0);
    },
  };
}
