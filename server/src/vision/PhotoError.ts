import type { PhotoRefusal } from '../../../src/schemas/skin';

export type PhotoErrorCode = PhotoRefusal | 'no_face' | 'invalid_photo' | 'photo_too_large';

/** A photo that cannot be measured. It never carries image data. */
export class PhotoError extends Error {
  constructor(readonly code: PhotoErrorCode) {
    super(`photo cannot be measured: ${code}`);
  }
}
