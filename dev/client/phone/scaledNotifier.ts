import type { NotificationRequest, Notifier } from '../../../src/services/notifier/Notifier';
import type { FakeNotifier } from '../fakes/fakeNotifier';
import type { ScaledClock } from '../scaledClock';

/** Makes the phone deliver each notification when the dev clock reaches its trigger time. */
export function createScaledNotifier(
  deviceNotifier: Notifier,
  clock: ScaledClock,
  notificationLog: FakeNotifier,
): Notifier {
  const scheduleOnDevice = (request: NotificationRequest) =>
    deviceNotifier.scheduleNotification({
      ...request,
      triggerTime: clock.toSystemTime(request.triggerTime),
    });

  clock.addChangeListener(() => {
    notificationLog.getPendingNotifications().forEach(scheduleOnDevice);
  });

  return {
    ...deviceNotifier,
    async scheduleNotification(request) {
      await notificationLog.scheduleNotification(request);
      return scheduleOnDevice(request);
    },
    async cancelScheduledNotification(id) {
      await notificationLog.cancelScheduledNotification(id);
      await deviceNotifier.cancelScheduledNotification(id);
    },
    addTapListener(listener) {
      const unsubscribes = [deviceNotifier, notificationLog].map((notifier) =>
        notifier.addTapListener(listener),
      );
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}
