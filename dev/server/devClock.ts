import type { ServerClock } from '../../server/src/ServerClock';

export interface DevClock extends ServerClock {
  getRate: () => number;
  /** The clock then runs at `rate` times real speed; 0 stops it. The default keeps the rate. */
  setTime: (timeMs: number, rate?: number) => void;
  advanceTime: (durationMs: number) => void;
}

/** A clock that follows the system's until it is set. */
export function createDevClock(): DevClock {
  let origin = { systemTimeMs: 0, timeMs: 0, rate: 1 };

  const getTime = () =>
    Math.round(origin.timeMs + (Date.now() - origin.systemTimeMs) * origin.rate);

  function setTime(timeMs: number, rate = origin.rate) {
    origin = { systemTimeMs: Date.now(), timeMs, rate };
  }

  return {
    getTime,
    getRate: () => origin.rate,
    setTime,
    advanceTime: (durationMs) => setTime(getTime() + durationMs),
  };
}
