import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SERIF_FONT_FAMILY } from './constants/typography';
import { LaunchFailureScreen } from './screens/recovery/LaunchFailureScreen';
import type { Services } from './services/Services';
import { AppStateContext } from './state/AppStateContext';
import { type AppState, createAppState } from './state/createAppState';

function createQueryClient(): QueryClient {
  // The API client detects a missing connection and times out; the user decides whether to retry.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: options, mutations: { ...options, gcTime: 0 } },
  });
}

/** Loads fonts and stored data, neither of which needs the network, and then renders `children`. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts({
    [SERIF_FONT_FAMILY]: Fraunces_600SemiBold,
    ...Ionicons.font,
  });
  const [queryClient] = useState(createQueryClient);
  const [appState, setAppState] = useState<AppState | null>(null);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  useEffect(() => {
    if (!hasLoadFailed) createAppState(services).then(setAppState, () => setHasLoadFailed(true));
  }, [services, hasLoadFailed]);
  useEffect(() => appState?.start(), [appState]);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (!areFontsLoaded && !fontError) return null;
  if (hasLoadFailed) return <LaunchFailureScreen onRetry={() => setHasLoadFailed(false)} />;
  if (!appState) return null;
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <AppStateContext value={appState}>{children}</AppStateContext>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
