/** Photos on this phone. They are stored per user and excluded from backups. */
export interface PhotoStore {
  /** Moves the temporary file at `temporaryUri` into storage. */
  savePhoto: (userId: string, photoId: string, temporaryUri: string) => Promise<void>;
  /** Resolves to null when the photo is not on this phone. */
  getPhotoUri: (userId: string, photoId: string) => Promise<string | null>;
  listPhotoIds: (userId: string) => Promise<string[]>;
  deletePhoto: (userId: string, photoId: string) => Promise<void>;
  deleteTemporaryPhoto: (temporaryUri: string) => Promise<void>;
  /** The file at `photoUri` as a multipart part. */
  createUploadPart: (photoUri: string) => Promise<Blob>;
}
