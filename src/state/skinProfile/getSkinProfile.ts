import { GUEST_ORDINAL } from '../../schemas/records';
import type { SkinProfile } from '../../schemas/skin';
import type { RecordStore } from '../records/createRecordStore';

/**
 * The latest profile. The lightest type counts among those saved without knowledge of each other:
 * on two phones concurrently, or by a visitor who then signed in.
 */
export function getSkinProfile(records: RecordStore): SkinProfile | null {
  const getOrdinal = ({ id }: SkinProfile) => records.getOrdinal('skinProfile', id);
  const profiles = records.getRecords('skinProfile');
  const latestProfile = profiles.at(-1);
  if (!latestProfile) return null;

  const currentOrdinals = [GUEST_ORDINAL, getOrdinal(latestProfile)];
  return profiles
    .filter((profile) => currentOrdinals.includes(getOrdinal(profile)))
    .reduce((lightest, profile) =>
      lightest.fitzpatrick < profile.fitzpatrick ? lightest : profile,
    );
}
