import { randomUUID } from 'node:crypto';

import { createFakeAppleSignIn } from '../../dev/client/fakes/fakeAppleSignIn';
import { createFakeAppLifecycle } from '../../dev/client/fakes/fakeAppLifecycle';
import { createFakeBilling } from '../../dev/client/fakes/fakeBilling';
import {
  createFakeConnectivity,
  createOfflineAwareFetch,
} from '../../dev/client/fakes/fakeConnectivity';
import { createFakeCuePlayer } from '../../dev/client/fakes/fakeCuePlayer';
import { createFakeLocation, type FakePosition } from '../../dev/client/fakes/fakeLocation';
import { createFakeNotifier } from '../../dev/client/fakes/fakeNotifier';
import { createFakePermission } from '../../dev/client/fakes/fakePermission';
import { createFakePhotoStore } from '../../dev/client/fakes/fakePhotoStore';
import { createFakeSystem } from '../../dev/client/fakes/fakeSystem';
import { createManualClock, type ManualClock } from '../../dev/client/fakes/manualClock';
import {
  createMemorySecureStorage,
  createMemoryStorage,
} from '../../dev/client/fakes/memoryStorage';
import { DEFAULT_NOW } from '../../dev/client/launchOptions';
import type { Camera } from '../../src/services/camera/Camera';
import type { Services } from '../../src/services/Services';
import type { PermissionStatus } from '../../src/services/types';

export interface FakeServicesOptions {
  /** An ISO instant or epoch milliseconds. Ignored when `clock` is given. */
  now?: string | number;
  clock?: ManualClock;
  apiBaseUrl?: string;
  /** Called while online. The default rejects, as with an unreachable server. */
  fetch?: Services['fetch'];
  location?: FakePosition;
  isOffline?: boolean;
  /** Each defaults to "granted". */
  permissions?: Partial<Record<'camera' | 'location' | 'notifications', PermissionStatus>>;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** `Services` made of fakes that run on Node, each with the controls that a test needs. */
export function createFakeServices(options: FakeServicesOptions = {}) {
  const {
    permissions = {},
    fetch = () => Promise.reject(new TypeError('Network request failed')),
  } = options;
  const clock = options.clock ?? createManualClock(new Date(options.now ?? DEFAULT_NOW).getTime());
  const appLifecycle = createFakeAppLifecycle();
  const connectivity = createFakeConnectivity(!options.isOffline);
  const faceDetector = { hasFace: true, containsFace: async () => faceDetector.hasFace } as {
    hasFace: boolean;
  } & Services['faceDetector'];

  return {
    apiBaseUrl: options.apiBaseUrl ?? 'http://api.invalid',
    fetch: createOfflineAwareFetch(fetch, connectivity),
    createId: (): string => randomUUID(),
    appLifecycle,
    appleSignIn: createFakeAppleSignIn(() => null),
    billing: createFakeBilling(clock),
    camera: {
      ...createFakePermission(permissions.camera),
      Preview: (() => null) as Camera['Preview'],
    },
    clock,
    connectivity,
    cuePlayer: createFakeCuePlayer(),
    faceDetector,
    location: createFakeLocation(options.location ?? 'london', permissions.location),
    notifier: createFakeNotifier(clock, appLifecycle.isForeground, permissions.notifications),
    photoStore: createFakePhotoStore(),
    secureStorage: createMemorySecureStorage(),
    storage: createMemoryStorage(),
    system: createFakeSystem(),
  } satisfies Services;
}
