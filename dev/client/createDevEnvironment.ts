import { create } from 'zustand';

import { createDevControls, type RunWhileStopped } from './createDevControls';
import { createDevServices, type DevServices } from './createDevServices';
import type { CreateHost } from './DevHost';
import { useDevSettings } from './devSettings';
import { DEFAULT_NOW, type LaunchOptions } from './launchOptions';
import { seedDevApp } from './seedDevApp';

/** Long enough for the app to unmount and finish its storage writes. */
const STOP_TIME_MS = 100;

export type DevEnvironment = Awaited<ReturnType<typeof createDevEnvironment>>;

export const useIsAppRunning = create(() => true);

/** Runs on the first load only, so that a reload behaves like a restart. */
async function applyLaunchOptions(dev: DevServices, options: LaunchOptions) {
  const { now = DEFAULT_NOW, isOffline = false, photo = 'portrait' } = options;
  dev.clock.setTime(Date.parse(now));
  if (options.hasForecastRun) await dev.devApi.setForecastRun(true);
  await seedDevApp(dev, options);
  useDevSettings.setState({ isOffline, photo, hasAppliedLaunchOptions: true });
}

export async function createDevEnvironment(createHost: CreateHost) {
  const dev = await createDevServices(createHost);
  const { host, clock, devApi, apiMonitor } = dev;
  const { hasAppliedLaunchOptions, clockOrigin } = useDevSettings.getState();

  if (host.launchOptions && !hasAppliedLaunchOptions) {
    await applyLaunchOptions(dev, host.launchOptions);
  } else if (!host.launchOptions) {
    // A restarted server has lost its clock. An unreachable one is the app's to report.
    await devApi.setClock(clock.getTime(), Math.min(clockOrigin.rate, 1)).catch(console.warn);
  }

  const runWhileStopped: RunWhileStopped = async (operation) => {
    await apiMonitor.waitForResponses();
    useIsAppRunning.setState(false);
    await new Promise((resolve) => setTimeout(resolve, STOP_TIME_MS));
    await operation().finally(() => useIsAppRunning.setState(true));
  };
  return { ...dev, controls: createDevControls(dev, runWhileStopped) };
}
