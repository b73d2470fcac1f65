import type { Clock } from '../../src/services/clock/Clock';
import type { Unsubscribe } from '../../src/services/types';
import { createEmitter } from './fakes/emitter';
import { createTimerQueue } from './fakes/timerQueue';

/** The clock read `timeMs` at the system time `systemTimeMs` and runs at `rate` times real speed. */
export interface ClockOrigin {
  timeMs: number;
  systemTimeMs: number;
  rate: number;
}

export const SYSTEM_CLOCK_ORIGIN: ClockOrigin = { timeMs: 0, systemTimeMs: 0, rate: 1 };

const MAX_TIMEOUT_MS = 10_000;

export interface ScaledClock extends Clock {
  getOrigin: () => ClockOrigin;
  setTime: (timeMs: number, rate?: number) => void;
  /** Slows a fast clock to real speed until the returned function is called. */
  holdRealSpeed: () => () => void;
  /** The system time at which this clock will read `timeMs`. */
  toSystemTime: (timeMs: number) => number;
  addChangeListener: (listener: (origin: ClockOrigin) => void) => Unsubscribe;
}

export function createScaledClock(initialOrigin: ClockOrigin): ScaledClock {
  const queue = createTimerQueue();
  const changes = createEmitter<ClockOrigin>();
  let origin = initialOrigin;
  let holdCount = 0;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  const getRate = () => (holdCount > 0 ? Math.min(origin.rate, 1) : origin.rate);
  const getTime = () => Math.round(origin.timeMs + (Date.now() - origin.systemTimeMs) * getRate());

  function toSystemTime(timeMs: number) {
    const remainingMs = timeMs - getTime();
    return Date.now() + (remainingMs > 0 ? remainingMs / getRate() : 0);
  }

  function restartTimeout() {
    clearTimeout(timeout);
    if (queue.getNextTime() === Infinity) return;
    const delayMs = Math.min(toSystemTime(queue.getNextTime()) - Date.now(), MAX_TIMEOUT_MS);
    timeout = setTimeout(() => {
      try {
        if (queue.getNextTime() <= getTime()) queue.runNextTimer();
      } finally {
        restartTimeout();
      }
    }, delayMs);
  }

  function setTime(timeMs: number, rate = origin.rate) {
    origin = { timeMs, systemTimeMs: Date.now(), rate };
    restartTimeout();
    changes.emitValue(origin);
  }

  function changeHoldCount(difference: number) {
    const timeMs = getTime();
    holdCount += difference;
    if (origin.rate > 1) setTime(timeMs);
  }

  return {
    getTime,
    scheduleCallback(timeMs, callback) {
      const cancelTimer = queue.addTimer(timeMs, callback);
      restartTimeout();
      return cancelTimer;
    },
    getOrigin: () => origin,
    setTime,
    holdRealSpeed() {
      changeHoldCount(1);
      return () => changeHoldCount(-1);
    },
    toSystemTime,
    addChangeListener: changes.addListener,
  };
}
