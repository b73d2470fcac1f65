import { decodePhoto } from './decodePhoto';
import type { FaceModels } from './face/faceModels';
import { locateFace } from './face/locateFace';
import { measureFace } from './measure/measureFace';
import type { SkinMeasurement } from './measure/SkinMeasurement';
import { PhotoError, type PhotoErrorCode } from './PhotoError';

/** An error's own properties do not survive the copy between threads, so its code is a value. */
export type PhotoResult = { measurement: SkinMeasurement } | { errorCode: PhotoErrorCode };

export async function measurePhoto(models: FaceModels, file: Uint8Array): Promise<PhotoResult> {
  try {
    const image = await decodePhoto(file);
    return { measurement: measureFace(image, locateFace(models, image)) };
  } catch (error) {
    if (error instanceof PhotoError) return { errorCode: error.code };
    throw error;
  }
}
