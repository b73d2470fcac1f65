import type { CancelTimer, Clock } from '../../../src/services/clock/Clock';
import type { NotificationRequest, Notifier } from '../../../src/services/notifier/Notifier';
import type { PermissionStatus } from '../../../src/services/types';
import { createEmitter } from './emitter';
import { createFakePermission, type FakePermission } from './fakePermission';

export type NotifierCall =
  | { method: 'schedule'; request: NotificationRequest }
  | { method: 'cancel'; id: string }
  | { method: 'openExactAlarmSettings' };

export interface DeliveredNotification extends NotificationRequest {
  /** False for a session alert in the foreground, which the phone neither shows nor sounds. */
  isPresented: boolean;
}

export interface FakeNotifier extends Notifier, FakePermission {
  calls: NotifierCall[];
  deliveredNotifications: DeliveredNotification[];
  /** In trigger order. */
  getPendingNotifications: () => NotificationRequest[];
  setExactAlarmsAllowed: (isAllowed: boolean) => void;
  /** A tap while no listener is registered is reported to the next one, as on a cold start. */
  tapNotification: (notification: Pick<NotificationRequest, 'route'>) => void;
}

export function createFakeNotifier(
  clock: Clock,
  isForeground: () => boolean,
  permissionStatus?: PermissionStatus,
): FakeNotifier {
  const permission = createFakePermission(permissionStatus);
  const calls: NotifierCall[] = [];
  const deliveredNotifications: DeliveredNotification[] = [];
  const pending = new Map<string, { request: NotificationRequest; cancelTimer: CancelTimer }>();
  const taps = createEmitter<string>();
  let launchRoute: string | null = null;
  let areExactAlarmsAllowed = true;

  function removePending(id: string) {
    pending.get(id)?.cancelTimer();
    pending.delete(id);
  }

  async function deliverNotification(request: NotificationRequest) {
    pending.delete(request.id);
    const isPresented = request.category === 'reminder' || !isForeground();
    if ((await permission.getPermission()) === 'granted') {
      deliveredNotifications.push({ ...request, isPresented });
    }
  }

  return {
    ...permission,
    calls,
    deliveredNotifications,
    async scheduleNotification(request) {
      calls.push({ method: 'schedule', request });
      removePending(request.id);
      const cancelTimer = clock.scheduleCallback(request.triggerTime, () => {
        void deliverNotification(request);
      });
      pending.set(request.id, { request, cancelTimer });
      return request.id;
    },
    async cancelScheduledNotification(id) {
      calls.push({ method: 'cancel', id });
      removePending(id);
    },
    getScheduledNotificationIds: async () => [...pending.keys()],
    getPendingNotifications: () =>
      [...pending.values()]
        .map(({ request }) => request)
        .sort((left, right) => left.triggerTime - right.triggerTime),
    canScheduleExactAlarms: async () => areExactAlarmsAllowed,
    setExactAlarmsAllowed: (isAllowed) => void (areExactAlarmsAllowed = isAllowed),
    openExactAlarmSettings: async () => void calls.push({ method: 'openExactAlarmSettings' }),
    addTapListener(listener) {
      const unsubscribe = taps.addListener(listener);
      if (launchRoute) listener(launchRoute);
      launchRoute = null;
      return unsubscribe;
    },
    tapNotification({ route }) {
      if (taps.hasListeners()) taps.emitValue(route);
      else launchRoute = route;
    },
  };
}
