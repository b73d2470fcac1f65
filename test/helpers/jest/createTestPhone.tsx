import { readFileSync } from 'node:fs';

import {
  unstable_IdlePriority as IdlePriority,
  unstable_scheduleCallback as scheduleCallback,
} from 'scheduler';

import { createApiMonitor } from '../../../dev/client/apiMonitor';
import { createDevApi } from '../../../dev/client/devApi';
import { FakeAppleButton } from '../../../dev/client/fakes/FakeAppleButton';
import { createManualClock, waitForEventLoop } from '../../../dev/client/fakes/manualClock';
import { PhotoFilePreview } from '../../../dev/client/fakes/PhotoFilePreview';
import {
  DEFAULT_NOW,
  type LaunchOptions,
  type PhotoFixture,
} from '../../../dev/client/launchOptions';
import { LOCATION_PRESETS } from '../../../dev/client/locationPresets';
import { seedApp } from '../../../dev/client/seedApp';
import { getPositionCoordinates } from '../../../dev/client/fakes/fakeLocation';
import type { CameraPreviewProps } from '../../../src/services/camera/Camera';
import { createFakeServices } from '../createFakeServices';
import { startTestApi } from './testApi';

/** Event loop turns in which a state change renders and its effects run. */
const RENDER_TURN_COUNT = 3;

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

function readPhoto(fixture: PhotoFixture): Blob {
  return new Blob([readFileSync(`test/fixtures/photos/${fixture}.jpg`)], { type: 'image/jpeg' });
}

/** A phone of fakes in the state that `options` describes, and an API of its own. */
export async function createTestPhone(options: LaunchOptions) {
  const { now = DEFAULT_NOW, location = 'london' } = options;
  const api = await startTestApi(now);
  const devApi = createDevApi(api);

  // The server's clock is set before a request, so it is right however the phone's has moved.
  let serverClock = { timeMs: Date.parse(now), update: Promise.resolve() };
  function updateServerClock() {
    const timeMs = clock.getTime();
    if (timeMs !== serverClock.timeMs) serverClock = { timeMs, update: devApi.setClock(timeMs, 0) };
    return serverClock.update;
  }
  const apiMonitor = createApiMonitor(
    (url, init) => updateServerClock().then(() => api.fetch(url, init)),
    options.apiFaults,
  );

  async function waitForWork() {
    do {
      for (let turn = 0; turn < RENDER_TURN_COUNT; turn++) await waitForEventLoop();
      // On a busy machine React spreads a render over more turns.
      await new Promise<void>((resolve) => scheduleCallback(IdlePriority, () => resolve()));
    } while (await apiMonitor.waitForResponses());
  }

  const clock = createManualClock(Date.parse(now), waitForWork);
  const services = createFakeServices({ ...options, ...api, fetch: apiMonitor.fetch, clock });
  const createPhoto = async (fixture: PhotoFixture) =>
    services.photoStore.addTemporaryPhoto(readPhoto(fixture));

  let photo: PhotoFixture;
  function setPhoto(fixture: PhotoFixture) {
    photo = fixture;
    services.faceDetector.hasFace = fixture !== 'no-face';
  }
  function Preview(props: CameraPreviewProps) {
    return <PhotoFilePreview {...props} uri="camera" capturePhoto={() => createPhoto(photo)} />;
  }

  setPhoto(options.photo ?? 'portrait');
  services.camera.Preview = Preview;
  services.appleSignIn.SignInButton = FakeAppleButton;
  services.appleSignIn.isSupported = process.env.EXPO_OS === 'ios';
  services.notifier.setExactAlarmsAllowed(options.areExactAlarmsAllowed ?? true);
  Object.assign(services.system.localeSettings, options.locale);

  if (options.hasForecastRun) await devApi.setForecastRun(true);
  await seedApp(
    {
      services: { ...services, fetch: api.fetch },
      coordinates: getPositionCoordinates(location) ?? LOCATION_PRESETS.london,
      createPhoto: () => createPhoto('portrait'),
    },
    options,
  );
  if (options.billingState) services.billing.setState(options.billingState);

  return {
    services,
    apiMonitor,
    devApi,
    setPhoto,
    updateServerClock,
    waitForWork,
    close: api.close,
  };
}
