import type { AppState } from '../createAppState';

export interface TemporaryPhoto {
  /** The `photoId` under which `keepPhoto` stores it. */
  id: string;
  uri: string;
}

/** Moves `photo` into the user's storage. A repeated call, after a failed save, does nothing. */
export async function keepPhoto({ services, account }: AppState, photo: TemporaryPhoto) {
  const { user } = account.store.getState();
  if (!user) throw new Error(`photo ${photo.id} cannot be stored without a signed-in user`);
  const isStored = (await services.photoStore.getPhotoUri(user.id, photo.id)) !== null;
  if (!isStored) await services.photoStore.savePhoto(user.id, photo.id, photo.uri);
}
