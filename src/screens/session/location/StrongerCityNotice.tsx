import { useRouter } from 'expo-router';

import { getCityName } from '../../../components/format/quantityFormat';
import { NoticeBanner } from '../../../components/ui/NoticeBanner';
import type { ResolvedLocation } from '../../../engine/session/sessionLocation';

export function StrongerCityNotice({ location }: { location: ResolvedLocation }) {
  const router = useRouter();
  if (location.strongerCityLabel === null) return null;
  const cityName = getCityName(location.strongerCityLabel);
  return (
    <NoticeBanner
      icon="navigate-outline"
      title={`Using the UV of ${cityName}`}
      message={`You seem to be in ${getCityName(location.label)}, but you chose ${cityName}. Sunpace goes by the stronger sun.`}
      action={{ label: 'Change place', onPress: () => router.push('/city-search') }}
    />
  );
}
