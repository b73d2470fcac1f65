import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';

import { CitySearchPanel } from '../../components/citySearch/CitySearchPanel';
import { describeError } from '../../components/describeError';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAndroidBackHandler } from '../../components/ui/useAndroidBackHandler';
import { ColorSchemeContext } from '../../components/ui/useThemeTokens';
import type { City } from '../../schemas/common';
import { useAppState } from '../../state/AppStateContext';
import { updateSettings } from '../../state/settings/updateSettings';
import { OnboardingPager } from './OnboardingPager';

export function OnboardingScreen() {
  const appState = useAppState();
  const [pageIndex, setPageIndex] = useState(0);
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  useAndroidBackHandler(isChoosingCity ? () => setIsChoosingCity(false) : null);

  const completion = useMutation({
    mutationFn: async (manualLocation: City | null) => {
      if (manualLocation) await updateSettings(appState, { manualLocation });
      await appState.preferences.updatePreferences({ hasCompletedOnboarding: true });
    },
    onError: () => setIsChoosingCity(true),
  });

  async function requestLocation() {
    if ((await appState.deviceLocation.requestPermission()) === 'granted') completion.mutate(null);
    else setIsChoosingCity(true);
  }

  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      {isChoosingCity ? (
        <ScreenFrame header={<ScreenHeader onBack={() => setIsChoosingCity(false)} />}>
          <AppText role="heading" variant="display">
            Choose a city
          </AppText>
          <AppText color="secondaryText">You can change it at any time.</AppText>
          {completion.error && (
            <NoticeBanner tone="danger" message={describeError(completion.error)} />
          )}
          <CitySearchPanel autoFocus onSelect={completion.mutate}>
            <ActionButton variant="link" label="Not now" onPress={() => completion.mutate(null)} />
          </CitySearchPanel>
        </ScreenFrame>
      ) : (
        <OnboardingPager
          pageIndex={pageIndex}
          onPageChange={setPageIndex}
          onUseLocation={() => void requestLocation()}
          onChooseCity={() => setIsChoosingCity(true)}
        />
      )}
    </ColorSchemeContext>
  );
}
