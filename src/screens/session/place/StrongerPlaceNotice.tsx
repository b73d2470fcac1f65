import { useRouter } from 'expo-router';

import { getCityName } from '../../../components/format/quantityFormat';
import { NoticeBanner } from '../../../components/ui/NoticeBanner';
import type { PlaceSource } from '../../../engine/session/plausiblePlaces';
import type { ResolvedPlace } from '../../../engine/session/sessionPlace';

const SOURCE_CLAUSES: Record<PlaceSource, string> = {
  phone: 'Your phone was last in',
  chosenCity: 'You chose',
  destination: 'Your plan is for',
};

export function StrongerPlaceNotice({ place: { strongerPlace } }: { place: ResolvedPlace }) {
  const router = useRouter();
  if (!strongerPlace) return null;
  const { source, label } = strongerPlace;
  const cityName = getCityName(label);
  return (
    <NoticeBanner
      icon="navigate-outline"
      title={`Using the UV of ${cityName}`}
      message={`${SOURCE_CLAUSES[source]} ${cityName}, where the sun is stronger, so Sunpace allows for that.`}
      action={
        source === 'chosenCity'
          ? { label: 'Change place', onPress: () => router.push('/city-search') }
          : undefined
      }
    />
  );
}
