export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime: () => number;
  /** Calls `callback` once, asynchronously, when `getTime()` has reached `timeMs`. */
  scheduleCallback: (timeMs: number, callback: () => void) => CancelTimer;
}
