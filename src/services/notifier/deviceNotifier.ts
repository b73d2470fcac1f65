import * as Notifications from 'expo-notifications';

import { canScheduleExactAlarms, openExactAlarmSettings } from '../../../modules/exact-alarms';
import { SECOND_MS } from '../../engine/time';
import { createPermissionGate } from '../createPermissionGate';
import { createNotificationChannels } from './notificationChannels';
import type { NotificationRequest, Notifier } from './Notifier';

async function getForegroundBehavior({ request }: Notifications.Notification) {
  const isPresented = request.content.data?.category !== 'session';
  return {
    shouldShowBanner: isPresented,
    shouldShowList: isPresented,
    shouldPlaySound: isPresented,
    shouldSetBadge: false,
  };
}

function toExpoRequest(request: NotificationRequest): Notifications.NotificationRequestInput {
  const { id, triggerTime, title, body, route, category } = request;
  return {
    identifier: id,
    content: {
      title,
      body,
      data: { route, category },
      sound: true,
      interruptionLevel: category === 'session' ? 'timeSensitive' : 'active',
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS rejects, and Android drops, a trigger that has passed by the time that it is stored.
      date: Math.max(triggerTime, Date.now() + 2 * SECOND_MS),
      channelId: category,
    },
  };
}

function addTapListener(listener: (route: string) => void) {
  function reportTap(response: Notifications.NotificationResponse | null) {
    const route = response?.notification.request.content.data?.route;
    if (typeof route !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(route);
  }
  reportTap(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

export function createDeviceNotifier(): Notifier {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  const channelsCreated = createNotificationChannels();

  return {
    ...createPermissionGate(Notifications.getPermissionsAsync, async () => {
      // Android 13 shows the prompt only once a channel exists.
      await channelsCreated;
      return Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    }),
    async scheduleNotification(request) {
      await channelsCreated;
      return Notifications.scheduleNotificationAsync(toExpoRequest(request));
    },
    cancelScheduledNotification: Notifications.cancelScheduledNotificationAsync,
    async getScheduledNotificationIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    canScheduleExactAlarms,
    openExactAlarmSettings,
    addTapListener,
  };
}
