import type { DevicePreferences } from '../../src/schemas/settings';
import type { LocaleSettings } from '../../src/services/system/SystemAccess';
import type { PermissionStatus } from '../../src/services/types';
import type { RecordBatch } from '../../src/state/records/createRecordStore';
import type { ApiFault } from './apiMonitor';
import type { FakeBillingState } from './fakes/fakeBilling';
import type { FakePosition } from './fakes/fakeLocation';
import type { SampleHistoryOptions } from './sampleHistory';

/** 09:00 on a Tuesday in London, the default location. */
export const DEFAULT_NOW = '2027-06-15T08:00:00.000Z';
export const DEFAULT_EMAIL = 'alex@example.com';

export const ENTITLEMENT_STATES = ['none', 'trial', 'active', 'expired'] as const;

/** The files of test/fixtures/photos. */
export const PHOTO_FIXTURES = ['portrait', 'portrait-burned', 'no-face', 'too-dark'] as const;

export type PhotoFixture = (typeof PHOTO_FIXTURES)[number];
export type PhotoSource = PhotoFixture | { uri: string };
export type EntitlementState = (typeof ENTITLEMENT_STATES)[number];
export type PermissionName = 'camera' | 'location' | 'notifications';

/** What the phone and the account hold before the app launches. */
export interface SeedOptions {
  /** Defaults to true. */
  isOnboarded?: boolean;
  themeMode?: DevicePreferences['themeMode'];
  /** Signs in with this subscription. Without it the user is signed out. */
  entitlement?: EntitlementState;
  email?: string;
  history?: SampleHistoryOptions;
  /** Saved after `history`, so a record with the same id replaces a generated one. */
  records?: RecordBatch;
}

/** The initial state of a screen test, an end-to-end test or a screenshot. It is plain JSON. */
export interface LaunchOptions extends SeedOptions {
  /** The ISO instant on the phone and the server. */
  now?: string;
  location?: FakePosition;
  /** Each defaults to "granted". An "undetermined" one is granted when the app asks. */
  permissions?: Partial<Record<PermissionName, PermissionStatus>>;
  areExactAlarmsAllowed?: boolean;
  isOffline?: boolean;
  /** By path, such as `{ '/forecast': 'noResponse' }` for a loading state. */
  apiFaults?: Record<string, ApiFault>;
  /** Loads the synthetic model run, which has cloudy days. Otherwise all hours are estimates. */
  hasForecastRun?: boolean;
  billingState?: FakeBillingState;
  /** What the camera sees. Defaults to "portrait". */
  photo?: PhotoFixture;
  locale?: Partial<LocaleSettings>;
}
