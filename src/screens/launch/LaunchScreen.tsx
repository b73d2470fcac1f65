import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { SPACING } from '../../constants/metrics';
import { getCurrentConditions } from '../../engine/outlook/currentConditions';
import { MINUTE_MS } from '../../engine/time';
import { useCachedForecast } from '../../state/forecast/useCachedForecast';
import { useLocalCoordinates } from '../../state/location/useLocalCoordinates';
import { useCurrentTime } from '../../state/useCurrentTime';
import { useIsOnline } from '../../state/useIsOnline';
import { ConditionsHero } from '../dashboard/ConditionsHero';
import { LocationChip } from '../dashboard/LocationChip';
import { SkinWarningBanner } from '../dashboard/SkinWarningBanner';

const ZERO_METRICS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/**
 * The Dashboard's hero and skin warnings, in the positions where the Dashboard then draws them.
 * Without a cached forecast for the current time it renders nothing, and the splash screen stays.
 */
export function LaunchScreen() {
  const { colors } = useThemeTokens();
  const nowMs = useCurrentTime(MINUTE_MS);
  const isOnline = useIsOnline();
  const { forecast, curve } = useCachedForecast(useLocalCoordinates());
  const conditions = forecast && curve && getCurrentConditions(forecast, curve, nowMs);
  const hasContent = conditions !== null;
  useEffect(() => {
    if (hasContent) hideSplashScreen();
  }, [hasContent]);
  if (!conditions) return null;

  return (
    <View
      testID="launch-screen"
      aria-hidden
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
        <View style={{ padding: SPACING.gutter }}>
          <SkinWarningBanner conditions={conditions} />
        </View>
      </SafeAreaProvider>
    </View>
  );
}
