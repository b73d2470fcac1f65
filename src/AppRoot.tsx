import { ExpoRoot } from 'expo-router';

import { AppProviders } from './AppProviders';
import type { Services } from './services/Services';

const routeModules = require.context('../app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeModules} />
    </AppProviders>
  );
}
