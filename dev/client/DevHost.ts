import type { Services } from '../../src/services/Services';
import type { FakeNotifier } from './fakes/fakeNotifier';
import type { LaunchOptions } from './launchOptions';
import type { ScaledClock } from './scaledClock';

/** What differs between a phone and a browser. */
export interface DevHost {
  services: Omit<Services, 'billing' | 'clock'>;
  /** Set when a script has opened the page. It also hides the panel. */
  launchOptions?: LaunchOptions;
  /** Copies the image at `uri` to a temporary photo, as the camera would leave it. */
  importPhoto: (uri: string) => Promise<string>;
}

/** `notificationLog` receives every notification, so that the panel can list them. */
export type CreateHost = (clock: ScaledClock, notificationLog: FakeNotifier) => Promise<DevHost>;

export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 3000}`;
}
