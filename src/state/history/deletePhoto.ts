import type { AppState } from '../createAppState';

/** Deletes the photo and keeps the check-in or skin profile that it belongs to. */
export function deletePhoto({ records }: AppState, photoId: string): Promise<void> {
  const detachPhoto = <Value extends { photoId: string | null }>(values: Value[]) =>
    values
      .filter((value) => value.photoId === photoId)
      .map((value) => ({ ...value, photoId: null }));

  return records.saveRecords({
    checkIn: detachPhoto(records.getRecords('checkIn')),
    skinProfile: detachPhoto(records.getRecords('skinProfile')),
  });
}
