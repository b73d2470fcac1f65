import type { SkinProfile } from '../../schemas/skin';
import type { RecordStore } from '../records/createRecordStore';

/** The latest profile. Of profiles that two phones saved concurrently, the lighter type counts. */
export function getSkinProfile(records: RecordStore): SkinProfile | null {
  const getOrdinal = ({ id }: SkinProfile) => records.getOrdinal('skinProfile', id);
  return records.getRecords('skinProfile').reduce<SkinProfile | null>((latest, profile) => {
    const isConcurrent = latest !== null && getOrdinal(latest) === getOrdinal(profile);
    return isConcurrent && latest.fitzpatrick < profile.fitzpatrick ? latest : profile;
  }, null);
}
