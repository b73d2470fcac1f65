import { useMutation } from '@tanstack/react-query';

import { CityRow, CitySearchPanel } from '../../components/citySearch/CitySearchPanel';
import { describeError } from '../../components/describeError';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionBlock } from '../../components/ui/SectionBlock';
import { useGoBack } from '../../components/ui/useGoBack';
import type { City } from '../../schemas/common';
import { useAppState } from '../../state/AppStateContext';
import { useDeviceLocation } from '../../state/location/useDeviceLocation';
import { useRecords } from '../../state/records/useRecords';
import { updateSettings } from '../../state/settings/updateSettings';

const MAX_DESTINATION_COUNT = 4;

function usePlanDestinations(): City[] {
  const newestPlans = [...useRecords('plan')].sort((left, right) =>
    right.startDate.localeCompare(left.startDate),
  );
  const destinationsByLabel = new Map(
    newestPlans.map(({ destination }) => [destination.label, destination]),
  );
  return [...destinationsByLabel.values()].slice(0, MAX_DESTINATION_COUNT);
}

export function CitySearchScreen() {
  const appState = useAppState();
  const goBack = useGoBack();
  const { status } = useDeviceLocation();
  const destinations = usePlanDestinations();

  const selection = useMutation({
    mutationFn: (manualLocation: City | null) => updateSettings(appState, { manualLocation }),
    onSuccess: goBack,
  });

  async function selectDeviceLocation() {
    if ((await appState.deviceLocation.requestPermission()) === 'granted') selection.mutate(null);
  }

  return (
    <ScreenFrame header={<ScreenHeader kind="sheet" title="Location" />}>
      {selection.error && <NoticeBanner tone="danger" message={describeError(selection.error)} />}
      <CitySearchPanel autoFocus onSelect={selection.mutate}>
        {status === 'denied' ? (
          <NoticeBanner
            icon="navigate-outline"
            title="Location is off for Sunpace"
            message="Search for a place, or allow location to get the UV wherever you go."
            action={{
              label: 'Open system settings',
              onPress: () => void appState.services.system.openAppSettings(),
            }}
          />
        ) : (
          <ListGroup>
            <ListRow
              icon="navigate"
              title="Use my location"
              subtitle="Only to fetch UV and weather"
              onPress={() => void selectDeviceLocation()}
            />
          </ListGroup>
        )}
        {destinations.length > 0 && (
          <SectionBlock title="Your destinations">
            <ListGroup>
              {destinations.map((city) => (
                <CityRow key={city.label} city={city} onSelect={selection.mutate} />
              ))}
            </ListGroup>
          </SectionBlock>
        )}
      </CitySearchPanel>
    </ScreenFrame>
  );
}
