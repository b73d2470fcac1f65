import Constants from 'expo-constants';

import { resizePhoto } from '../../../src/services/camera/resizePhoto';
import { createDeviceServices } from '../../../src/services/createDeviceServices';
import { getDevApiUrl, type CreateHost } from '../DevHost';
import { createScaledNotifier } from './scaledNotifier';

/** The real adapters, with the API on the computer that serves the bundle. */
export const createHost: CreateHost = async (clock, notificationLog) => {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const services = createDeviceServices(getDevApiUrl(hostname));
  const notifier = createScaledNotifier(services.notifier, clock, notificationLog);
  return { services: { ...services, notifier }, importPhoto: resizePhoto };
};
