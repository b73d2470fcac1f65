import type { NotificationRequest } from '../../src/services/notifier/Notifier';
import type { ApiFault, ApiRequest } from './apiMonitor';
import type { DevMail, SyntheticRunOptions } from './devApi';
import type { CameraFault } from './devSettings';
import type { FakeBillingState } from './fakes/fakeBilling';
import type { FakePosition } from './fakes/fakeLocation';
import type { DeliveredNotification } from './fakes/fakeNotifier';
import type { PhotoSource, SeedOptions } from './launchOptions';

/** What the dev panel does. A script calls the same functions on `globalThis.sunpaceDev`. */
export interface DevControls {
  setBillingState: (state: FakeBillingState) => Promise<void>;
  /** Null restores the phone's own position. */
  setLocation: (position: FakePosition | null) => Promise<void>;
  setOffline: (isOffline: boolean) => Promise<void>;
  /** Null restores the phone's camera. */
  setPhoto: (photo: PhotoSource | null) => Promise<void>;
  /** "capture" applies to a photo file, not to the phone's camera. */
  setCameraFault: (fault: CameraFault | null) => Promise<void>;
  setApiFault: (path: string, fault: ApiFault | null) => Promise<void>;
  setForecastRun: (isLoaded: boolean, sky?: SyntheticRunOptions) => Promise<void>;

  /** The clock functions move the app's and the server's clocks together, in one jump. */
  setTime: (instant: string) => Promise<void>;
  advanceTime: (durationMs: number) => Promise<void>;
  /** 0 stops the clocks, and 60 runs a minute each second. */
  setClockRate: (rate: number) => Promise<void>;

  /** The app's timers wait while the phone is locked; notifications are still delivered. */
  lockPhone: () => Promise<void>;
  unlockPhone: () => Promise<void>;
  /** Mounts the app again on the same storage, after applying `options`. */
  restartApp: (options?: SeedOptions) => Promise<void>;
  /** Erases what the app has stored on this phone. The account stays on the server. */
  eraseAppData: () => Promise<void>;
  openRoute: (route: string) => Promise<void>;
  tapNotification: (notification: Pick<NotificationRequest, 'route'>) => Promise<void>;
  /** Resolves when no request has been pending for a moment. */
  waitForIdle: () => Promise<void>;

  /** Newest first. */
  getMail: () => Promise<DevMail[]>;
  getRequests: () => Promise<Omit<ApiRequest, 'body'>[]>;
  getDeliveredNotifications: () => Promise<DeliveredNotification[]>;
  getPendingNotifications: () => Promise<NotificationRequest[]>;
  getSpokenTexts: () => Promise<string[]>;
}
