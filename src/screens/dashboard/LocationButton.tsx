import { useRouter } from 'expo-router';

import { PressableSurface } from '../../components/ui/PressableSurface';
import { useSettings } from '../../state/settings/useSettings';
import { LocationChip } from './LocationChip';

/** A `LocationChip` that opens the city search. */
export function LocationButton({ deviceLabel }: { deviceLabel: string }) {
  const router = useRouter();
  const { manualLocation } = useSettings();
  return (
    <PressableSurface
      accessibilityLabel={`${manualLocation?.label ?? deviceLabel}. Change location`}
      onPress={() => router.push('/city-search')}
      style={{ alignSelf: 'flex-start', maxWidth: '100%' }}
    >
      <LocationChip deviceLabel={deviceLabel} />
    </PressableSurface>
  );
}
