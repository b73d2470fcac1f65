import { toInstant } from '../../engine/time';
import type { SkinProfile } from '../../schemas/skin';
import type { AppState } from '../createAppState';
import { keepPhoto, type TemporaryPhoto } from '../photos/keepPhoto';

export interface SkinProfileDraft extends Omit<SkinProfile, 'photoId' | 'createdAt'> {
  /** Null when the user picked a swatch. */
  photo: TemporaryPhoto | null;
}

/** Keeps the photo on this phone and saves the profile. Repeating a draft's `id` replaces it. */
export async function saveSkinProfile(appState: AppState, { photo, ...fields }: SkinProfileDraft) {
  if (photo) await keepPhoto(appState, photo);
  const createdAt = toInstant(appState.services.clock.getTime());
  await appState.records.saveRecords({
    skinProfile: [{ ...fields, photoId: photo?.id ?? null, createdAt }],
  });
}
