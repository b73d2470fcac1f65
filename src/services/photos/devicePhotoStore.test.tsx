import { Directory, File, Paths } from 'expo-file-system';

import { excludeFromBackup } from '../../../modules/backup-exclusion';
import { deleteIfExists, deleteTemporaryFiles } from '../temporaryFiles';
import { devicePhotoStore } from './devicePhotoStore';

jest.mock('../../../modules/backup-exclusion', () => ({ excludeFromBackup: jest.fn() }));

function createTemporaryPhoto() {
  const file = new File(Paths.cache, 'ImageManipulator', 'capture.jpg');
  file.create({ intermediates: true, overwrite: true });
  return file.uri;
}

beforeEach(() => deleteIfExists(new Directory(Paths.document, 'photos')));

describe('devicePhotoStore', () => {
  it('moves a saved photo out of the cache', async () => {
    const temporaryUri = createTemporaryPhoto();

    await devicePhotoStore.savePhoto('user-1', 'photo-1', temporaryUri);

    expect(await devicePhotoStore.getPhotoUri('user-1', 'photo-1')).toContain(Paths.document.uri);
    expect(new File(temporaryUri).exists).toBe(false);
  });

  it('excludes the photos directory from backups', async () => {
    await devicePhotoStore.savePhoto('user-1', 'photo-1', createTemporaryPhoto());

    expect(excludeFromBackup).toHaveBeenCalledWith(new Directory(Paths.document, 'photos').uri);
  });

  it("lists only the user's own photos", async () => {
    await devicePhotoStore.savePhoto('user-1', 'photo-1', createTemporaryPhoto());

    expect(await devicePhotoStore.listPhotoIds('user-1')).toEqual(['photo-1']);
    expect(await devicePhotoStore.listPhotoIds('user-2')).toEqual([]);
  });

  it('deletes a photo, and accepts a second deletion', async () => {
    await devicePhotoStore.savePhoto('user-1', 'photo-1', createTemporaryPhoto());

    await devicePhotoStore.deletePhoto('user-1', 'photo-1');
    await devicePhotoStore.deletePhoto('user-1', 'photo-1');

    expect(await devicePhotoStore.getPhotoUri('user-1', 'photo-1')).toBeNull();
  });

  it('uploads a File, which expo/fetch accepts as a part', async () => {
    expect(await devicePhotoStore.createUploadPart(createTemporaryPhoto())).toBeInstanceOf(File);
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes a photo that was never saved', () => {
    const temporaryUri = createTemporaryPhoto();

    deleteTemporaryFiles();

    expect(new File(temporaryUri).exists).toBe(false);
  });
});
