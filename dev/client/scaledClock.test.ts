import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createScaledClock } from './scaledClock';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

const createFastClock = () => createScaledClock({ timeMs: 0, systemTimeMs: 0, rate: 60 });

describe('createScaledClock', () => {
  it('fires a callback a minute ahead after one second at rate 60', () => {
    const callback = vi.fn();
    createFastClock().scheduleCallback(60_000, callback);

    vi.advanceTimersByTime(999);
    expect(callback).not.toHaveBeenCalled();
    vi.advanceTimersByTime(1);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('runs at real speed while it is held, and at its rate afterwards', () => {
    const clock = createFastClock();

    const releaseClock = clock.holdRealSpeed();
    vi.advanceTimersByTime(1000);
    releaseClock();
    vi.advanceTimersByTime(1000);

    expect(clock.getTime()).toBe(61_000);
  });

  it('fires the callbacks that a jump passes, even at rate 0', () => {
    const clock = createFastClock();
    const callback = vi.fn();
    clock.scheduleCallback(60_000, callback);

    clock.setTime(120_000, 0);
    vi.advanceTimersByTime(1);

    expect(callback).toHaveBeenCalledTimes(1);
  });
});
