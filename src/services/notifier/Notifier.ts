import type { PermissionGate, Unsubscribe } from '../types';

export interface NotificationRequest {
  /** Scheduling an id again replaces the pending notification. */
  id: string;
  /** Milliseconds since the Unix epoch. */
  triggerTime: number;
  title: string;
  body: string;
  /** The route that a tap opens. */
  route: string;
  /**
   * A "session" alert is time-sensitive and silent in the foreground, where the app plays its own
   * cue. A "reminder" is also shown in the foreground.
   */
  category: 'session' | 'reminder';
}

export interface Notifier extends PermissionGate {
  scheduleNotification: (request: NotificationRequest) => Promise<string>;
  cancelScheduledNotification: (id: string) => Promise<void>;
  getScheduledNotificationIds: () => Promise<string[]>;
  /** False when Android would deliver alerts late. Always true on iOS. */
  canScheduleExactAlarms: () => Promise<boolean>;
  openExactAlarmSettings: () => Promise<void>;
  /** Also reports the tap that launched the app. */
  addTapListener: (listener: (route: string) => void) => Unsubscribe;
}
