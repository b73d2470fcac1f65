import { Directory, File, Paths } from 'expo-file-system';

import { excludeFromBackup } from '../../../modules/backup-exclusion';
import { deleteIfExists } from '../temporaryFiles';
import type { PhotoStore } from './PhotoStore';

const PHOTO_EXTENSION = '.jpg';

// Paths are built on each use and never stored, because the iOS container moves with an update.
const getPhotosDirectory = () => new Directory(Paths.document, 'photos');
const getUserDirectory = (userId: string) => new Directory(getPhotosDirectory(), userId);
const getPhotoFile = (userId: string, photoId: string) =>
  new File(getUserDirectory(userId), photoId + PHOTO_EXTENSION);

export const devicePhotoStore: PhotoStore = {
  async savePhoto(userId, photoId, temporaryUri) {
    getUserDirectory(userId).create({ intermediates: true, idempotent: true });
    await excludeFromBackup(getPhotosDirectory().uri);
    await new File(temporaryUri).move(getPhotoFile(userId, photoId), { overwrite: true });
  },
  async getPhotoUri(userId, photoId) {
    const file = getPhotoFile(userId, photoId);
    return file.exists ? file.uri : null;
  },
  async listPhotoIds(userId) {
    const directory = getUserDirectory(userId);
    if (!directory.exists) return [];
    return directory.list().map(({ name }) => name.slice(0, -PHOTO_EXTENSION.length));
  },
  deletePhoto: async (userId, photoId) => deleteIfExists(getPhotoFile(userId, photoId)),
  deleteTemporaryPhoto: async (temporaryUri) => deleteIfExists(new File(temporaryUri)),
  // expo/fetch accepts a File as a part, but throws on `{ uri, name, type }`.
  createUploadPart: async (photoUri) => new File(photoUri),
};
