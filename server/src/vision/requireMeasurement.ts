import { ApiError } from '../http/ApiError';
import type { SkinMeasurement } from './measure/SkinMeasurement';
import type { PhotoErrorCode } from './PhotoError';
import type { PhotoResult } from './measurePhoto';

const RESPONSES: Record<PhotoErrorCode, [statusCode: number, message: string]> = {
  invalid_photo: [400, 'The photo is not a complete JPEG, PNG or WebP file'],
  photo_too_large: [413, 'The photo has more than 50 megapixels'],
  no_face: [422, 'No face was found in the photo'],
  multiple_faces: [403, 'The photo shows more than one face'],
  eyes_not_visible: [403, 'The whites of the eyes are not visible'],
  photo_too_dark: [403, 'The light on the face is too weak'],
  photo_clipped: [403, 'The face is overexposed'],
  photo_tinted: [403, 'The light on the face is strongly coloured'],
  photo_greyscale: [403, 'The photo has no colour'],
  photo_blurred: [403, 'The face is blurred or too small'],
};
const FILE_ERROR_CODES: PhotoErrorCode[] = ['invalid_photo', 'photo_too_large'];

/** Returns the measurement in `result`, or throws the response that explains its absence. */
export function requireMeasurement(result: PhotoResult): SkinMeasurement {
  if ('measurement' in result) return result.measurement;
  const [statusCode, message] = RESPONSES[result.errorCode];
  throw new ApiError(statusCode, result.errorCode, message);
}

/**
 * The user cannot retake the previous photo, so a refused one gives null and the current photo
 * becomes a baseline. An invalid or oversized file is still the client's error.
 */
export function getPreviousMeasurement(result: PhotoResult): SkinMeasurement | null {
  if ('measurement' in result) return result.measurement;
  if (!FILE_ERROR_CODES.includes(result.errorCode)) return null;
  const [statusCode, message] = RESPONSES[result.errorCode];
  throw new ApiError(statusCode, result.errorCode, `previousPhoto: ${message}`);
}
