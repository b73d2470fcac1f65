import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';

import { watchReducedMotion } from './components/ui/reducedMotion';
import { SERIF_FONT_FAMILY } from './constants/typography';
import { ColorSchemeProvider } from './navigation/ColorSchemeProvider';
import { LaunchSequence } from './navigation/LaunchSequence';
import { LaunchFailureScreen } from './screens/recovery/LaunchFailureScreen';
import type { Services } from './services/Services';
import { AppStateContext } from './state/AppStateContext';
import { type AppState, createAppState } from './state/createAppState';
import { QueryProvider } from './state/QueryProvider';

/** Loads fonts and stored data without the network, draws the launch screen, then `children`. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts({
    [SERIF_FONT_FAMILY]: Fraunces_600SemiBold,
    ...Ionicons.font,
  });
  const [appState, setAppState] = useState<AppState | null>(null);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  useEffect(() => {
    if (!hasLoadFailed) createAppState(services).then(setAppState, () => setHasLoadFailed(true));
  }, [services, hasLoadFailed]);
  useEffect(() => watchReducedMotion(), []);

  if (!areFontsLoaded && !fontError) return null;
  if (hasLoadFailed) return <LaunchFailureScreen onRetry={() => setHasLoadFailed(false)} />;
  if (!appState) return null;
  return (
    <AppStateContext value={appState}>
      <ColorSchemeProvider>
        <LaunchSequence>
          <QueryProvider>{children}</QueryProvider>
        </LaunchSequence>
      </ColorSchemeProvider>
    </AppStateContext>
  );
}
