import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from './AppProviders';
import type { Services } from './services/Services';

// The first screen that has content hides the splash screen.
void preventAutoHideAsync();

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
