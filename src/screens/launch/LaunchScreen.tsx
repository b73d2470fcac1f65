import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { getCurrentConditions } from '../../engine/outlook/currentConditions';
import { useServices } from '../../state/AppStateContext';
import { useCachedForecast } from '../../state/forecast/useCachedForecast';
import { useLocalCoordinates } from '../../state/location/useLocalCoordinates';
import { useIsOnline } from '../../state/useIsOnline';
import { ConditionsHero } from '../dashboard/ConditionsHero';
import { LocationChip } from '../dashboard/LocationChip';

const ZERO_METRICS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/**
 * The Dashboard's hero from the cached forecast, in the position where the Dashboard then draws it.
 * Without a forecast for the current time it renders nothing, and the splash screen stays.
 */
export function LaunchScreen() {
  const { colors } = useThemeTokens();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const { forecast, curve } = useCachedForecast(useLocalCoordinates());
  const conditions = forecast && curve && getCurrentConditions(forecast, curve, clock.getTime());
  if (!conditions) return null;

  return (
    <View
      testID="launch-screen"
      aria-hidden
      onLayout={hideSplashScreen}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics ?? ZERO_METRICS}>
        <ConditionsHero
          location={<LocationChip deviceLabel={forecast.label} />}
          forecast={forecast}
          curve={curve}
          conditions={conditions}
          isOffline={!isOnline}
        />
      </SafeAreaProvider>
    </View>
  );
}
