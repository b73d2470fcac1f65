import type { AppLifecycle } from '../../src/services/appLifecycle/AppLifecycle';
import type { Connectivity } from '../../src/services/connectivity/Connectivity';
import type { LocationProvider } from '../../src/services/location/LocationProvider';
import { useDevSettings } from './devSettings';
import { createFakeAppLifecycle } from './fakes/fakeAppLifecycle';
import { createFakeConnectivity } from './fakes/fakeConnectivity';
import { createFakeLocation } from './fakes/fakeLocation';

// Each function returns the host's service, except where the dev settings say otherwise.

export function overrideLocation(hostLocation: LocationProvider): LocationProvider {
  function getProvider() {
    const { location } = useDevSettings.getState();
    return location ? createFakeLocation(location) : hostLocation;
  }
  return {
    getPermission: () => getProvider().getPermission(),
    requestPermission: () => getProvider().requestPermission(),
    getCoordinates: () => getProvider().getCoordinates(),
  };
}

export function overrideConnectivity(hostConnectivity: Connectivity): Connectivity {
  const isOnline = () => hostConnectivity.isOnline() && !useDevSettings.getState().isOffline;
  const connectivity = createFakeConnectivity(isOnline());
  const updateConnectivity = () => connectivity.setOnline(isOnline());
  hostConnectivity.addChangeListener(updateConnectivity);
  useDevSettings.subscribe(updateConnectivity);
  return connectivity;
}

export function overrideAppLifecycle(hostLifecycle: AppLifecycle): AppLifecycle {
  const appLifecycle = createFakeAppLifecycle();
  const updateLifecycle = () =>
    appLifecycle.setForeground(hostLifecycle.isForeground() && !useDevSettings.getState().isLocked);
  hostLifecycle.addChangeListener(updateLifecycle);
  useDevSettings.subscribe(updateLifecycle);
  updateLifecycle();
  return appLifecycle;
}
