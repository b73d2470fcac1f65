import type { AppleSignIn } from './appleSignIn/AppleSignIn';
import type { AppLifecycle } from './appLifecycle/AppLifecycle';
import type { Billing } from './billing/Billing';
import type { Camera } from './camera/Camera';
import type { Clock } from './clock/Clock';
import type { Connectivity } from './connectivity/Connectivity';
import type { CuePlayer } from './cues/CuePlayer';
import type { FaceDetector } from './faceDetector/FaceDetector';
import type { LocationProvider } from './location/LocationProvider';
import type { Notifier } from './notifier/Notifier';
import type { PhotoStore } from './photos/PhotoStore';
import type { KeyValueStorage, SecureStorage } from './storage/KeyValueStorage';
import type { SystemAccess } from './system/SystemAccess';

/** Everything that the app needs from its host. An entry point passes it to `AppRoot`. */
export interface Services {
  apiBaseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  createId: () => string;
  appLifecycle: AppLifecycle;
  appleSignIn: AppleSignIn;
  billing: Billing;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  cuePlayer: CuePlayer;
  faceDetector: FaceDetector;
  location: LocationProvider;
  notifier: Notifier;
  photoStore: PhotoStore;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  system: SystemAccess;
}
