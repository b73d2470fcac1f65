import { del, entries, set } from 'idb-keyval';

import type { SecureStorage } from '../../../src/services/storage/KeyValueStorage';
import { createFakePhotoStore, type FakePhotoStore } from '../fakes/fakePhotoStore';

export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

/** The fake photo store, with its stored photos copied to IndexedDB to outlive a reload. */
export function createBrowserPhotoStore(): FakePhotoStore {
  const store = createFakePhotoStore({ createUri: (photo) => URL.createObjectURL(photo) });
  // As on a phone, the launch does not wait for photos.
  const photosLoaded = entries<string, Blob>().then((storedPhotos) => {
    for (const [key, photo] of storedPhotos) store.photos.set(key, photo);
  });
  return {
    ...store,
    getPhotoUri: (userId, photoId) => photosLoaded.then(() => store.getPhotoUri(userId, photoId)),
    listPhotoIds: (userId) => photosLoaded.then(() => store.listPhotoIds(userId)),
    async savePhoto(userId, photoId, temporaryUri) {
      await set(`${userId}/${photoId}`, await store.createUploadPart(temporaryUri));
      await store.savePhoto(userId, photoId, temporaryUri);
    },
    async deletePhoto(userId, photoId) {
      await del(`${userId}/${photoId}`);
      await store.deletePhoto(userId, photoId);
    },
  };
}
