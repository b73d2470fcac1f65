import { getCityName } from '../../../components/format/quantityFormat';
import { ActionButton } from '../../../components/ui/ActionButton';
import type { SessionPlaceState } from '../../../state/session/useSessionPlace';

/** Takes back the answer to "Where are you now?". */
export function ChangePlaceButton({ placeState }: { placeState: SessionPlaceState }) {
  const { place, hasOtherOptions, selectSource } = placeState;
  if (!hasOtherOptions || place.status !== 'resolved') return null;
  return (
    <ActionButton
      variant="link"
      label={`I’m not in ${getCityName(place.label)}`}
      onPress={() => selectSource(null)}
    />
  );
}
