import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { deviceAppLifecycle } from '../../../src/services/appLifecycle/deviceAppLifecycle';
import { resizePhoto } from '../../../src/services/camera/resizePhoto';
import { getDevApiUrl, type CreateHost } from '../DevHost';
import { useDevSettings } from '../devSettings';
import { createBrowserFaceDetector } from '../fakes/browserFaceDetector';
import { FakeAppleButton } from '../fakes/FakeAppleButton';
import { createFakeAppleSignIn } from '../fakes/fakeAppleSignIn';
import { createFakeConnectivity } from '../fakes/fakeConnectivity';
import { createFakeCuePlayer } from '../fakes/fakeCuePlayer';
import { createFakeLocation } from '../fakes/fakeLocation';
import { createFakePermission } from '../fakes/fakePermission';
import { createFakeSystem } from '../fakes/fakeSystem';
import { browserSecureStorage, createBrowserPhotoStore } from './browserStorage';
import { installInspector } from './inspector/installInspector';
import { applyPhoneStyles } from './applyPhoneStyles';

/** Fakes for what only a phone has, on storage that outlives a reload. */
export const createHost: CreateHost = async (_clock, notificationLog) => {
  applyPhoneStyles();
  installInspector();
  const { apiUrl = getDevApiUrl(location.hostname), options } = globalThis.sunpaceLaunch ?? {};
  const photoStore = createBrowserPhotoStore();
  const permissions = options?.permissions;

  notificationLog.setPermission(permissions?.notifications ?? 'granted');
  notificationLog.setExactAlarmsAllowed(options?.areExactAlarmsAllowed ?? true);
  useDevSettings.setState(({ photo }) => ({ photo: photo ?? 'portrait' }));

  return {
    launchOptions: options,
    services: {
      apiBaseUrl: apiUrl,
      fetch: (url, init) => fetch(url, init),
      createId: randomUUID,
      appLifecycle: deviceAppLifecycle,
      appleSignIn: createFakeAppleSignIn(FakeAppleButton),
      camera: { ...createFakePermission(permissions?.camera), Preview: () => null },
      connectivity: createFakeConnectivity(),
      cuePlayer: createFakeCuePlayer(),
      faceDetector: createBrowserFaceDetector(`${apiUrl}/dev/litert/`),
      location: createFakeLocation(options?.location ?? 'london', permissions?.location),
      notifier: notificationLog,
      photoStore,
      secureStorage: browserSecureStorage,
      storage: AsyncStorage,
      system: createFakeSystem(options?.locale),
    },
    async importPhoto(uri) {
      const response = await fetch(await resizePhoto(uri));
      return photoStore.addTemporaryPhoto(await response.blob());
    },
  };
};
