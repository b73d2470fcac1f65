import { Redirect, useRouter } from 'expo-router';

import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { StateMessage } from '../../components/ui/StateMessage';
import { useDevicePreferences } from '../../state/preferences/useDevicePreferences';

export function NotFoundScreen() {
  const router = useRouter();
  // The Dashboard is not a route until Onboarding is complete.
  if (!useDevicePreferences().hasCompletedOnboarding) return <Redirect href="/onboarding" />;

  return (
    <ScreenFrame>
      <StateMessage
        icon="compass-outline"
        title="Nothing here"
        message="That link doesn’t lead anywhere in Sunpace."
        action={{ label: 'See today’s UV', onPress: () => router.dismissTo('/') }}
      />
    </ScreenFrame>
  );
}
