import type { PhotoStore } from '../../../src/services/photos/PhotoStore';

export interface FakePhotoStore extends PhotoStore {
  /** Stored photos by `<userId>/<photoId>`. */
  photos: Map<string, Blob>;
  /** Captured photos that are neither stored nor deleted yet, by URI. */
  temporaryPhotos: Map<string, Blob>;
  /** Adds a temporary file, as the camera does, and returns its URI. */
  addTemporaryPhoto: (photo: Blob) => string;
}

interface FakePhotoStoreOptions {
  photos?: Map<string, Blob>;
  /** The browser preview passes `URL.createObjectURL`, so that an image can show the photo. */
  createUri?: (photo: Blob) => string;
}

export function createFakePhotoStore(options: FakePhotoStoreOptions = {}): FakePhotoStore {
  let uriCount = 0;
  const { photos = new Map<string, Blob>(), createUri = () => `file:///${++uriCount}.jpg` } =
    options;
  const temporaryPhotos = new Map<string, Blob>();
  const storedUris = new Map<string, string>();

  function readPhoto(uri: string): Blob {
    const [storedKey = ''] = [...storedUris].find(([, storedUri]) => storedUri === uri) ?? [];
    const photo = temporaryPhotos.get(uri) ?? photos.get(storedKey);
    if (!photo) throw new Error(`no photo exists at ${uri}`);
    return photo;
  }

  return {
    photos,
    temporaryPhotos,
    addTemporaryPhoto(photo) {
      const uri = createUri(photo);
      temporaryPhotos.set(uri, photo);
      return uri;
    },
    async savePhoto(userId, photoId, temporaryUri) {
      photos.set(`${userId}/${photoId}`, readPhoto(temporaryUri));
      storedUris.delete(`${userId}/${photoId}`);
      temporaryPhotos.delete(temporaryUri);
    },
    async getPhotoUri(userId, photoId) {
      const key = `${userId}/${photoId}`;
      const photo = photos.get(key);
      if (!photo) return null;
      const uri = storedUris.get(key) ?? createUri(photo);
      storedUris.set(key, uri);
      return uri;
    },
    listPhotoIds: async (userId) =>
      [...photos.keys()]
        .filter((key) => key.startsWith(`${userId}/`))
        .map((key) => key.slice(userId.length + 1)),
    deletePhoto: async (userId, photoId) => void photos.delete(`${userId}/${photoId}`),
    deleteTemporaryPhoto: async (temporaryUri) => void temporaryPhotos.delete(temporaryUri),
    createUploadPart: async (photoUri) => readPhoto(photoUri),
  };
}
