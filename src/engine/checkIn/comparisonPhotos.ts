import type { CheckIn } from '../../schemas/checkIn';
import type { SkinProfile } from '../../schemas/skin';
import { getRednessLevel } from './rednessLevel';

export interface ComparisonPhoto {
  source: 'checkIn' | 'profile';
  photoId: string;
  /** The photo's own scores: `previousPhotoRedness` and `previousPhotoTanLevel` of a check-in. */
  redness: number;
  tanLevel: number;
  createdAt: string;
}

/** A check-in's `redness` includes what the user reported, which the photo may not show. */
function getPhotoRedness({ redness, rednessIndex }: CheckIn): number {
  return rednessIndex === undefined ? redness : getRednessLevel(rednessIndex);
}

/**
 * Check-in photos, latest first, then the profile selfie. The first whose file is on this device
 * is the comparison photo; with none, the new photo is a baseline.
 */
export function listComparisonPhotos(
  checkIns: readonly CheckIn[],
  profile: Pick<SkinProfile, 'photoId' | 'tanLevel' | 'createdAt'> | null,
): ComparisonPhoto[] {
  const photos = checkIns
    .flatMap((checkIn): ComparisonPhoto[] => {
      const { photoId, tanLevel, createdAt } = checkIn;
      const redness = getPhotoRedness(checkIn);
      return photoId ? [{ source: 'checkIn', photoId, redness, tanLevel, createdAt }] : [];
    })
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
  if (!profile?.photoId) return photos;
  const { photoId, tanLevel, createdAt } = profile;
  return [...photos, { source: 'profile', photoId, redness: 0, tanLevel, createdAt }];
}
