import * as Notifications from 'expo-notifications';

import type { NotificationRequest } from './Notifier';

/** One Android channel per category, with the category as its id. Both have the default sound. */
const CHANNELS: Record<NotificationRequest['category'], Notifications.NotificationChannelInput> = {
  session: {
    name: 'Session alerts',
    description: 'When to flip, reapply sunscreen and leave the sun',
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    // The alarm stream sounds even when the ringer is silent.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    vibrationPattern: [0, 400, 200, 400],
  },
  reminder: {
    name: 'Reminders',
    description: 'Morning check-ins and upcoming sessions',
    importance: Notifications.AndroidImportance.DEFAULT,
  },
};

/** Does nothing on iOS. */
export async function createNotificationChannels(): Promise<void> {
  if (process.env.EXPO_OS !== 'android') return;
  await Promise.all(
    Object.entries(CHANNELS).map(([channelId, channel]) =>
      Notifications.setNotificationChannelAsync(channelId, channel),
    ),
  );
}
