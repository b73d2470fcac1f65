export interface ServerClock {
  /** Milliseconds since the Unix epoch. */
  getTime: () => number;
}
