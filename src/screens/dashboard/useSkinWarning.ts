import type { CurrentConditions } from '../../engine/outlook/currentConditions';
import { getSkinWarning, type SkinWarning } from '../../engine/outlook/skinWarning';
import { useDoseRecords } from '../../state/session/useDoseRecords';
import { useSkinProfile } from '../../state/skinProfile/useSkinProfile';

export function useSkinWarning(conditions: CurrentConditions): SkinWarning | null {
  const fitzpatrick = useSkinProfile()?.fitzpatrick;
  return getSkinWarning(conditions, useDoseRecords(), fitzpatrick);
}
