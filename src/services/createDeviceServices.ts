import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { deviceAppleSignIn } from './appleSignIn/deviceAppleSignIn';
import { deviceAppLifecycle } from './appLifecycle/deviceAppLifecycle';
import { createDeviceBilling } from './billing/deviceBilling';
import { deviceCamera } from './camera/deviceCamera';
import { deviceClock } from './clock/deviceClock';
import { createDeviceConnectivity } from './connectivity/deviceConnectivity';
import { createDeviceCuePlayer } from './cues/deviceCuePlayer';
import { createDeviceFaceDetector } from './faceDetector/deviceFaceDetector';
import { deviceLocation } from './location/deviceLocation';
import { createDeviceNotifier } from './notifier/deviceNotifier';
import { devicePhotoStore } from './photos/devicePhotoStore';
import type { Services } from './Services';
import { deviceSecureStorage } from './storage/deviceSecureStorage';
import { deviceSystem } from './system/deviceSystem';
import { deleteTemporaryFiles } from './temporaryFiles';

/** The services of a phone. Call it once, at launch. */
export function createDeviceServices(apiUrl: string): Services {
  const apiBaseUrl = apiUrl.replace(/\/+$/, '');
  deleteTemporaryFiles();

  return {
    apiBaseUrl,
    fetch: (url, init) => fetch(url, init),
    createId: randomUUID,
    appLifecycle: deviceAppLifecycle,
    appleSignIn: deviceAppleSignIn,
    billing: createDeviceBilling(),
    camera: deviceCamera,
    clock: deviceClock,
    connectivity: createDeviceConnectivity(apiBaseUrl),
    cuePlayer: createDeviceCuePlayer(),
    faceDetector: createDeviceFaceDetector(),
    location: deviceLocation,
    notifier: createDeviceNotifier(),
    photoStore: devicePhotoStore,
    secureStorage: deviceSecureStorage,
    storage: AsyncStorage,
    system: deviceSystem,
  };
}
