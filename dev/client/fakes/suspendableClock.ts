import type { AppLifecycle } from '../../../src/services/appLifecycle/AppLifecycle';
import type { Clock } from '../../../src/services/clock/Clock';

/** `clock` as an app sees it: a callback that falls due in the background waits for the foreground. */
export function createSuspendableClock(clock: Clock, appLifecycle: AppLifecycle): Clock {
  return {
    getTime: clock.getTime,
    scheduleCallback(timeMs, callback) {
      function runInForeground() {
        if (appLifecycle.isForeground()) return callback();
        cancel = appLifecycle.addChangeListener(() => {
          cancel();
          cancel = clock.scheduleCallback(timeMs, runInForeground);
        });
      }
      let cancel = clock.scheduleCallback(timeMs, runInForeground);
      return () => cancel();
    },
  };
}
