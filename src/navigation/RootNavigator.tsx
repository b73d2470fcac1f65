import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { ToastProvider } from '../components/toast/ToastProvider';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { useDevicePreferences } from '../state/preferences/useDevicePreferences';
import { AppThemeProvider } from './AppThemeProvider';
import { BadgeHost } from './BadgeHost';
import { PlanHost } from './PlanHost';
import { SessionHost } from './SessionHost';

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
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <AppThemeProvider>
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
        <SessionHost />
        <PlanHost />
        <BadgeHost />
      </ToastProvider>
    </AppThemeProvider>
  );
}
