import { ExpoRoot } from 'expo-router';

import { AppProviders } from './AppProviders';
import type { Services } from './services/Services';

const routeModules = require.context('../app', true, /\.tsx$/);

/** A component of its own, so that expo-router is not loaded until it renders. */
function AppRouter() {
  return <ExpoRoot context={routeModules} />;
}

export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <AppRouter />
    </AppProviders>
  );
}
