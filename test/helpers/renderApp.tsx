import { render } from '@testing-library/react-native';
import { ExpoRoot, router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import type { SyntheticRunOptions } from '../../dev/client/devApi';
import { createSuspendableClock } from '../../dev/client/fakes/suspendableClock';
import type { LaunchOptions } from '../../dev/client/launchOptions';
import { AppProviders } from '../../src/AppProviders';
import type { Services } from '../../src/services/Services';
import { useAppState } from '../../src/state/AppStateContext';
import type { AppState } from '../../src/state/createAppState';
import { createTestPhone, type TestPhone } from './jest/createTestPhone';
import { routeModules } from './jest/routeModules';

/** Real time in which the libraries' zero-delay timeouts run. */
const IDLE_TIME_MS = 5;

export interface RenderAppOptions extends LaunchOptions {
  route?: string;
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

const cleanups: (() => Promise<unknown>)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) await cleanup();
});

function AppStateProbe({ onChange }: { onChange: (appState: AppState, pathname: string) => void }) {
  const appState = useAppState();
  const pathname = usePathname();
  useEffect(() => onChange(appState, pathname), [appState, pathname, onChange]);
  return null;
}

/** One process of the app. Once terminated, none of its timers fires. */
function launchApp({ services: phoneServices }: TestPhone, route: string) {
  const instance = { isTerminated: false, appState: null as AppState | null, pathname: '' };
  const clock = createSuspendableClock(phoneServices.clock, phoneServices.appLifecycle);
  const services: Services = {
    ...phoneServices,
    clock: {
      getTime: clock.getTime,
      scheduleCallback: (timeMs, callback) =>
        clock.scheduleCallback(timeMs, () => instance.isTerminated || callback()),
    },
  };

  const { queryAllByRole, unmount } = render(
    <AppProviders services={services}>
      <ExpoRoot context={routeModules} location={route} />
      <AppStateProbe
        onChange={(appState, pathname) => void Object.assign(instance, { appState, pathname })}
      />
    </AppProviders>,
  );
  return Object.assign(instance, {
    /** The launch ends in the navigator, or in the failure screen with its button. */
    isLaunching: () =>
      !instance.isTerminated && !instance.appState && queryAllByRole('button').length === 0,
    terminate() {
      if (!instance.isTerminated) unmount();
      instance.isTerminated = true;
    },
  });
}

/**
 * Renders the whole app on a phone of fakes, against an API and a database of its own, and waits
 * until it is idle. Query it with Testing Library's `screen`. The clock moves only when told to.
 */
export async function renderApp({ route = '/', ...options }: RenderAppOptions = {}) {
  const phone = await createTestPhone(options);
  const { services, apiMonitor, devApi } = phone;
  // Responses of a real server arrive outside act(), so React renders here as it does on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  async function waitForIdle() {
    let requestCount, wasLaunching;
    do {
      wasLaunching = app.isLaunching();
      requestCount = apiMonitor.requests.length;
      await new Promise((resolve) => setTimeout(resolve, IDLE_TIME_MS));
      await phone.waitForWork();
    } while (wasLaunching || apiMonitor.requests.length > requestCount);
  }

  /** Wraps `action` so that it resolves when the app has reacted to it. */
  function withIdleWait<Parameters extends unknown[]>(
    action: (...parameters: Parameters) => unknown,
  ) {
    return async (...parameters: Parameters) => {
      await action(...parameters);
      await waitForIdle();
    };
  }

  let app = launchApp(phone, route);
  cleanups.push(async () => {
    app.terminate();
    await waitForIdle();
    await phone.close();
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true });
  });
  await waitForIdle();

  return {
    services,
    /** Every request that the app has sent, oldest first. */
    requests: apiMonitor.requests,
    getAppState: () => app.appState!,
    getPathname: () => app.pathname,
    getMail: devApi.getMail,
    waitForIdle,
    setApiFault: apiMonitor.setFault,
    setPhoto: phone.setPhoto,
    setForecastRun: (isLoaded: boolean, sky?: SyntheticRunOptions) =>
      phone.updateServerClock().then(() => devApi.setForecastRun(isLoaded, sky)),
    openRoute: withIdleWait((href: string) => router.navigate(href)),
    /** Fires every timer on the way; `setTime` jumps instead, which is faster over hours. */
    advanceTime: withIdleWait(services.clock.advanceTime),
    setTime: withIdleWait((time: string | number) =>
      services.clock.setTime(new Date(time).getTime()),
    ),
    setOffline: withIdleWait((isOffline: boolean) => services.connectivity.setOnline(!isOffline)),
    lockPhone: withIdleWait(() => services.appLifecycle.setForeground(false)),
    unlockPhone: withIdleWait(() => services.appLifecycle.setForeground(true)),
    tapNotification: withIdleWait((notification: { route: string }) => {
      services.appLifecycle.setForeground(true);
      services.notifier.tapNotification(notification);
    }),
    /** Time can then pass, and notifications arrive, before `restartApp`. */
    terminateApp: withIdleWait(() => {
      app.terminate();
      services.appLifecycle.setForeground(false);
    }),
    restartApp: withIdleWait(async (restartRoute: string = '/') => {
      app.terminate();
      await waitForIdle();
      services.appLifecycle.setForeground(true);
      app = launchApp(phone, restartRoute);
    }),
  };
}
