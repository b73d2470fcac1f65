import type { CheckIn } from '../../schemas/checkIn';
import type { SkinProfile } from '../../schemas/skin';

export interface ComparisonPhoto {
  source: 'checkIn' | 'profile';
  photoId: string;
  /** The photo's own scores: `previousPhotoRedness` and `previousPhotoTanLevel` of a check-in. */
  redness: number;
  tanLevel: number;
  createdAt: string;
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
    .flatMap(({ photoId, redness, tanLevel, createdAt }): ComparisonPhoto[] =>
      photoId ? [{ source: 'checkIn', photoId, redness, tanLevel, createdAt }] : [],
    )
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
  if (!profile?.photoId) return photos;
  const { photoId, tanLevel, createdAt } = profile;
  return [...photos, { source: 'profile', photoId, redness: 0, tanLevel, createdAt }];
}
