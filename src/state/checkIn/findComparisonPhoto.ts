import { type ComparisonPhoto, listComparisonPhotos } from '../../engine/checkIn/comparisonPhotos';
import type { AppState } from '../createAppState';
import { getSkinProfile } from '../skinProfile/getSkinProfile';

export type StoredComparisonPhoto = ComparisonPhoto & { uri: string };

/** The latest photo on this phone, other than `excludedPhotoId`: a check-in's, else the selfie. */
export async function findComparisonPhoto(
  { services, account, records }: AppState,
  excludedPhotoId: string | null = null,
): Promise<StoredComparisonPhoto | null> {
  const { user } = account.store.getState();
  if (!user) return null;
  const checkIns = records
    .getRecords('checkIn')
    .filter(({ photoId }) => photoId !== excludedPhotoId);
  for (const photo of listComparisonPhotos(checkIns, getSkinProfile(records))) {
    const uri = await services.photoStore.getPhotoUri(user.id, photo.photoId);
    if (uri !== null) return { ...photo, uri };
  }
  return null;
}
