import { describe, expect, it, vi } from 'vitest';

import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createManualClock } from './manualClock';
import { createSuspendableClock } from './suspendableClock';

describe('createManualClock', () => {
  it('fires each callback at its own time, also one that a callback schedules', async () => {
    const clock = createManualClock(0);
    const times: number[] = [];
    const recordTime = () => times.push(clock.getTime());
    clock.scheduleCallback(30, recordTime);
    clock.scheduleCallback(10, () => clock.scheduleCallback(20, recordTime));
    clock.scheduleCallback(41, recordTime);

    await clock.advanceTime(40);

    expect(times).toEqual([20, 30]);
  });
});

describe('createSuspendableClock', () => {
  it('delays a callback until the app is in the foreground', async () => {
    const clock = createManualClock(0);
    const appLifecycle = createFakeAppLifecycle();
    const callback = vi.fn();
    createSuspendableClock(clock, appLifecycle).scheduleCallback(10, callback);

    appLifecycle.setForeground(false);
    await clock.advanceTime(20);
    expect(callback).not.toHaveBeenCalled();

    appLifecycle.setForeground(true);
    await clock.advanceTime(0);
    expect(callback).toHaveBeenCalledTimes(1);
  });
});
