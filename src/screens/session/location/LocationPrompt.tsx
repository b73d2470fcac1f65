import { useRouter } from 'expo-router';

import { getCityName } from '../../../components/format/quantityFormat';
import { FlexColumn } from '../../../components/ui/Flex';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { SkeletonBlock } from '../../../components/ui/SkeletonBlock';
import { StateMessage } from '../../../components/ui/StateMessage';
import type { LocationSource } from '../../../engine/session/candidateLocations';
import type { SessionLocationState } from '../../../state/session/useSessionLocation';

const SOURCE_NAMES: Record<LocationSource, string> = {
  phone: 'Where your phone last was',
  chosenCity: 'The city you chose',
  destination: 'Your plan’s destination',
};

/** The states of an unresolved location: loading, ambiguous, or without UV data. */
export function LocationPrompt({ locationState }: { locationState: SessionLocationState }) {
  const router = useRouter();
  const { location, isLoading, selectSource, refresh } = locationState;
  const cityAction = { label: 'Choose a city', onPress: () => router.push('/city-search') };

  if (isLoading) {
    return (
      <FlexColumn accessible role="progressbar" accessibilityLabel="Finding the UV where you are">
        <SkeletonBlock height={260} />
        <SkeletonBlock height={96} />
        <SkeletonBlock height={96} />
      </FlexColumn>
    );
  }
  if (location.status === 'ambiguous') {
    return (
      <>
        <StateMessage
          icon="navigate-outline"
          title="Where are you now?"
          message="Your phone can’t tell at the moment."
        />
        <ListGroup>
          {location.options.map(({ source, label }) => (
            <ListRow
              key={source}
              icon="location-outline"
              title={label ?? 'Last known position'}
              subtitle={SOURCE_NAMES[source]}
              onPress={() => selectSource(source)}
            />
          ))}
          <ListRow icon="search-outline" title="Somewhere else" onPress={cityAction.onPress} />
        </ListGroup>
      </>
    );
  }
  if (location.status === 'noUvData' && location.location) {
    const { label, source } = location.location;
    return (
      <StateMessage
        icon="cloud-offline-outline"
        title="No UV data yet"
        message={`This phone has no current forecast for ${label ? getCityName(label) : 'where you are'}. Go online once to load it, and keep to the shade until then.`}
        action={{ label: 'Try again', onPress: () => void refresh() }}
        secondaryAction={source === 'chosenCity' ? cityAction : undefined}
      />
    );
  }
  return (
    <StateMessage
      icon="location-outline"
      title="Sunpace needs a place"
      message="Time in the sun depends on the UV where you are."
      action={cityAction}
    />
  );
}
