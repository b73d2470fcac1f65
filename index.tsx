import { registerRootComponent } from 'expo';
import { z } from 'zod';

import { AppRoot } from './src/AppRoot';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices(z.url().parse(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => <AppRoot services={services} />);
