import type { Services } from '../../src/services/Services';
import { createApiMonitor } from './apiMonitor';
import { createDevApi, type DevApi } from './devApi';
import type { CreateHost } from './DevHost';
import { useDevSettings } from './devSettings';
import { createFakeBilling } from './fakes/fakeBilling';
import { createOfflineAwareFetch } from './fakes/fakeConnectivity';
import { createFakeNotifier } from './fakes/fakeNotifier';
import { createSuspendableClock } from './fakes/suspendableClock';
import { overrideAppLifecycle, overrideConnectivity, overrideLocation } from './overrideServices';
import { createPhotoFileCamera } from './photoFileCamera';
import { createScaledClock, type ScaledClock } from './scaledClock';

/** The app's timeout also covers reading the response body. */
const BODY_READ_TIME_MS = 200;

export type DevServices = Awaited<ReturnType<typeof createDevServices>>;

/**
 * Runs a fast clock at real speed during a request, so that its timeout does not fire early. The
 * server's clock always runs at real speed and is set before each such request.
 */
function createClockHoldingFetch(
  fetch: Services['fetch'],
  clock: ScaledClock,
  devApi: DevApi,
): Services['fetch'] {
  return async (url, init) => {
    if (clock.getOrigin().rate <= 1) return fetch(url, init);
    const releaseClock = clock.holdRealSpeed();
    try {
      await devApi.setClock(clock.getTime(), 1);
      return await fetch(url, init);
    } finally {
      setTimeout(releaseClock, BODY_READ_TIME_MS);
    }
  };
}

/** The host's services under the dev settings, with a fake store and the dev clock. */
export async function createDevServices(createHost: CreateHost) {
  await useDevSettings.persist.rehydrate();
  const clock = createScaledClock(useDevSettings.getState().clockOrigin);
  clock.addChangeListener((clockOrigin) => useDevSettings.setState({ clockOrigin }));
  const notificationLog = createFakeNotifier(clock, (): boolean => appLifecycle.isForeground());
  const host = await createHost(clock, notificationLog);

  const devApi = createDevApi(host.services);
  const appLifecycle = overrideAppLifecycle(host.services.appLifecycle);
  const connectivity = overrideConnectivity(host.services.connectivity);
  const billing = createFakeBilling(clock, host.launchOptions?.billingState);
  const apiMonitor = createApiMonitor(
    createClockHoldingFetch(host.services.fetch, clock, devApi),
    host.launchOptions?.apiFaults,
  );
  const spokenTexts: string[] = [];

  const services: Services = {
    ...host.services,
    fetch: createOfflineAwareFetch(apiMonitor.fetch, connectivity),
    appLifecycle,
    billing,
    camera: createPhotoFileCamera(host),
    clock: createSuspendableClock(clock, appLifecycle),
    connectivity,
    cuePlayer: {
      ...host.services.cuePlayer,
      speakText(text) {
        spokenTexts.push(text);
        host.services.cuePlayer.speakText(text);
      },
    },
    location: overrideLocation(host.services.location),
  };
  return { services, host, apiMonitor, billing, clock, devApi, notificationLog, spokenTexts };
}
