import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../engine/time';
import { deviceClock } from './deviceClock';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

describe('deviceClock.scheduleCallback', () => {
  it('fires once at a time beyond the range of setTimeout', () => {
    const callback = vi.fn();
    deviceClock.scheduleCallback(30 * DAY_MS, callback);

    vi.advanceTimersByTime(30 * DAY_MS - 1);
    expect(callback).not.toHaveBeenCalled();
    vi.advanceTimersByTime(MINUTE_MS);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('fires soon after the system time jumps past its time', () => {
    const callback = vi.fn();
    deviceClock.scheduleCallback(HOUR_MS, callback);

    vi.setSystemTime(2 * HOUR_MS);
    vi.advanceTimersByTime(MINUTE_MS);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('fires when the system time is set back', () => {
    const callback = vi.fn();
    deviceClock.scheduleCallback(MINUTE_MS, callback);

    vi.setSystemTime(-HOUR_MS);
    vi.advanceTimersByTime(MINUTE_MS);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('can be cancelled after its first timeout has elapsed', () => {
    const callback = vi.fn();
    const cancelTimer = deviceClock.scheduleCallback(HOUR_MS, callback);

    vi.advanceTimersByTime(MINUTE_MS);
    cancelTimer();
    vi.advanceTimersByTime(HOUR_MS);

    expect(callback).not.toHaveBeenCalled();
  });
});
