import { router } from 'expo-router';

import { loadCredentials } from '../../src/state/account/credentials';
import type { DevServices } from './createDevServices';
import type { DevControls } from './DevControls';
import { DEV_SETTINGS_KEY, useDevSettings, type DevSettings } from './devSettings';
import { ENTITLEMENT_STATES } from './launchOptions';
import { seedDevApp } from './seedDevApp';

const IDLE_TIME_MS = 100;

/** Unmounts the app, runs `operation` and mounts the app again. */
export type RunWhileStopped = (operation: () => Promise<unknown>) => Promise<void>;

export function createDevControls(dev: DevServices, runWhileStopped: RunWhileStopped): DevControls {
  const { services, apiMonitor, billing, clock, devApi, notificationLog } = dev;

  async function waitForIdle() {
    let requestCount;
    do {
      await apiMonitor.waitForResponses();
      requestCount = apiMonitor.requests.length;
      await new Promise((resolve) => setTimeout(resolve, IDLE_TIME_MS));
    } while (apiMonitor.requests.length > requestCount);
  }

  async function updateSettings(settings: Partial<DevSettings>) {
    useDevSettings.setState(settings);
    await waitForIdle();
  }

  /** The app reads its location, subscription and forecast again on return to the foreground. */
  function resumeApp() {
    const { isLocked } = useDevSettings.getState();
    useDevSettings.setState({ isLocked: true });
    return updateSettings({ isLocked });
  }

  /** A jump during a request would fire its timeout, so pending requests finish first. */
  async function setClock(getTime: () => number, rate = clock.getOrigin().rate) {
    await devApi.setClock(getTime(), Math.min(rate, 1));
    await apiMonitor.waitForResponses();
    clock.setTime(getTime(), rate);
    await waitForIdle();
  }

  return {
    async setBillingState(state) {
      const { token } = await loadCredentials(services);
      const replacesPurchase = ENTITLEMENT_STATES.some((entitlement) => entitlement === state);
      if (token && replacesPurchase) await devApi.setEntitlement(token, 'none');
      billing.setState(state);
      await resumeApp();
    },
    setLocation(location) {
      useDevSettings.setState({ location });
      return resumeApp();
    },
    setOffline: (isOffline) => updateSettings({ isOffline }),
    setPhoto: (photo) => updateSettings({ photo }),
    setCameraFault: (cameraFault) => updateSettings({ cameraFault }),
    setApiFault: async (path, fault) => apiMonitor.setFault(path, fault),
    setForecastRun: (isLoaded, sky) => devApi.setForecastRun(isLoaded, sky).then(resumeApp),

    setTime: (instant) => setClock(() => Date.parse(instant)),
    advanceTime: (durationMs) => setClock(() => clock.getTime() + durationMs),
    setClockRate: (rate) => setClock(clock.getTime, rate),

    lockPhone: () => updateSettings({ isLocked: true }),
    unlockPhone: () => updateSettings({ isLocked: false }),
    restartApp: (options) =>
      runWhileStopped(async () => options && seedDevApp(dev, options)).then(waitForIdle),
    eraseAppData: () =>
      runWhileStopped(async () => {
        const keys = await services.storage.getAllKeys();
        await services.storage.multiRemove(keys.filter((key) => key !== DEV_SETTINGS_KEY));
      }),
    async openRoute(route) {
      router.navigate(route);
      await waitForIdle();
    },
    async tapNotification(notification) {
      useDevSettings.setState({ isLocked: false });
      notificationLog.tapNotification(notification);
      await waitForIdle();
    },
    waitForIdle,

    getMail: devApi.getMail,
    getRequests: async () => apiMonitor.requests.map(({ body, ...request }) => request),
    getDeliveredNotifications: async () => [...notificationLog.deliveredNotifications],
    getPendingNotifications: async () => notificationLog.getPendingNotifications(),
    getSpokenTexts: async () => [...dev.spokenTexts],
  };
}
