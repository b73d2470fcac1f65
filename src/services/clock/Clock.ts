export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime: () => number;
  /**
   * Calls `callback` once, asynchronously, when `getTime()` has reached `timeMs`.
   * It can be called earlier if the system time is set back.
   */
  scheduleCallback: (timeMs: number, callback: () => void) => CancelTimer;
}
