import { useRouter } from 'expo-router';

import { describeError } from '../../components/describeError';
import { FlexColumn } from '../../components/ui/Flex';
import { HeroHeader, HeroTitle } from '../../components/ui/HeroHeader';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { SkeletonBlock } from '../../components/ui/SkeletonBlock';
import { StateMessage } from '../../components/ui/StateMessage';
import { useAppState } from '../../state/AppStateContext';
import type { LocalForecast } from '../../state/forecast/useLocalForecast';
import { LocationButton } from './LocationButton';

/** The Dashboard while it has no forecast for now: loading, without a location, or offline. */
export function DashboardPlaceholder({ localForecast }: { localForecast: LocalForecast }) {
  const { coordinates, locationStatus, isOffline, isFetching, forecast, refresh } = localForecast;
  const isLoading = coordinates
    ? !isOffline && (isFetching || !forecast)
    : locationStatus === 'locating';

  if (isLoading) {
    const hero = (
      <HeroHeader>
        <LocationButton deviceLabel="Your location" />
        <FlexColumn
          accessible
          role="progressbar"
          accessibilityLabel="Loading the UV forecast"
          gap="medium"
        >
          <SkeletonBlock height={96} width="62%" color="heroPanel" />
          <SkeletonBlock height={112} color="heroPanel" />
        </FlexColumn>
      </HeroHeader>
    );
    return (
      <ScreenFrame hero={hero}>
        <SkeletonBlock height={280} />
        <SkeletonBlock height={140} />
      </ScreenFrame>
    );
  }

  const hero = (
    <HeroHeader>
      <LocationButton deviceLabel={coordinates ? 'Your location' : 'No location'} />
      <HeroTitle title="Today" />
    </HeroHeader>
  );
  return (
    <ScreenFrame hero={hero} onRefresh={refresh}>
      {coordinates ? (
        <MissingForecastMessage {...localForecast} />
      ) : (
        <MissingLocationMessage {...localForecast} />
      )}
    </ScreenFrame>
  );
}

function MissingForecastMessage({ error, isOffline, isFetching, refresh }: LocalForecast) {
  const offlineMessage = error
    ? describeError(error)
    : 'The UV forecast needs connection. It will load when you’re back online.';
  return (
    <StateMessage
      icon="cloud-offline-outline"
      title="No forecast yet"
      message={
        isOffline
          ? offlineMessage
          : 'The forecast doesn’t cover this moment. Check your phone’s date and time.'
      }
      action={{ label: 'Try again', isBusy: isFetching, onPress: () => void refresh() }}
    />
  );
}

function MissingLocationMessage({ locationStatus }: LocalForecast) {
  const router = useRouter();
  const { deviceLocation, services } = useAppState();
  const isDenied = locationStatus === 'denied';
  const isUnavailable = locationStatus === 'unavailable';
  return (
    <StateMessage
      icon="navigate-outline"
      title={isUnavailable ? 'We can’t find you' : 'Where is your sun?'}
      message={
        isUnavailable
          ? 'Your phone gave no position. Check that location services are on, or choose a city.'
          : 'UV depends on where you are. Choose a city or allow location.'
      }
      action={{ label: 'Choose a city', onPress: () => router.push('/city-search') }}
      secondaryAction={
        isDenied
          ? { label: 'Open system settings', onPress: () => void services.system.openAppSettings() }
          : { label: 'Use my location', onPress: () => void deviceLocation.requestPermission() }
      }
    />
  );
}
