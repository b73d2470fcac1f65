import { Stack } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastProvider } from '../components/toast/ToastProvider';
import { useIsMotionReduced } from '../components/ui/reducedMotion';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { useDevicePreferences } from '../state/preferences/useDevicePreferences';
import { BackgroundTasks } from './BackgroundTasks';
import { useFinishLaunch } from './LaunchSequence';
import { NavigationThemeProvider } from './NavigationThemeProvider';

const SHEET_ROUTES = [
  'city-search',
  'paywall',
  '(auth)/sign-in',
  'log-exposure',
  'report-burn',
  'about/[topic]',
];
const PUSHED_ROUTES = [
  'skin-analysis',
  'skin-type',
  'new-plan',
  'plans/[planId]',
  'check-in',
  'session',
  'stored-photos',
  'stored-plans',
];

export function RootNavigator() {
  const { hasCompletedOnboarding } = useDevicePreferences();
  const animation = useIsMotionReduced() ? 'none' : 'default';
  useFinishLaunch();
  return (
    <GestureHandlerRootView>
      <NavigationThemeProvider>
        <ToastProvider>
          <Stack
            screenOptions={{ headerShown: false, animation }}
            unstable_screenErrorBoundary={RecoveryScreen}
          >
            <Stack.Protected guard={hasCompletedOnboarding}>
              <Stack.Screen name="(tabs)" />
              {PUSHED_ROUTES.map((name) => (
                <Stack.Screen key={name} name={name} />
              ))}
              {SHEET_ROUTES.map((name) => (
                <Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
              ))}
            </Stack.Protected>
            <Stack.Protected guard={!hasCompletedOnboarding}>
              <Stack.Screen name="(auth)/onboarding" />
            </Stack.Protected>
          </Stack>
          <BackgroundTasks />
        </ToastProvider>
      </NavigationThemeProvider>
    </GestureHandlerRootView>
  );
}
