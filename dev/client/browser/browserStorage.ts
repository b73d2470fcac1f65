import { del, entries, set } from 'idb-keyval';

import type { SecureStorage } from '../../../src/services/storage/KeyValueStorage';
import { createFakePhotoStore, type FakePhotoStore } from '../fakes/fakePhotoStore';

export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

/** The fake photo store, with its stored photos copied to IndexedDB to outlive a reload. */
export async function createBrowserPhotoStore(): Promise<FakePhotoStore> {
  const store = createFakePhotoStore({
    photos: new Map(await entries<string, Blob>()),
    createUri: (photo) => URL.createObjectURL(photo),
  });
  return {
    ...store,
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
