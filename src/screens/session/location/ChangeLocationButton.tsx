import { getCityName } from '../../../components/format/quantityFormat';
import { ActionButton } from '../../../components/ui/ActionButton';
import type { SessionLocationState } from '../../../state/session/useSessionLocation';

/** Takes back the answer to "Where are you now?". */
export function ChangeLocationButton({ locationState }: { locationState: SessionLocationState }) {
  const { location, canChangeAnswer, selectSource } = locationState;
  if (!canChangeAnswer || location.status !== 'resolved') return null;
  return (
    <ActionButton
      variant="link"
      label={`I’m not in ${getCityName(location.label)}`}
      onPress={() => selectSource(null)}
    />
  );
}
