import { calculateLuminance, type Rgb } from '../color/colorSpaces';
import { calculateLogRatio } from '../color/logColor';
import type { RgbImage } from '../decodePhoto';
import type { Face } from '../face/locateFace';
import { PhotoError } from '../PhotoError';
import { estimateColorCast, estimateExposure } from './illumination';
import { measureSharpness } from './measureSharpness';
import { sampleSclera } from './sampleSclera';
import { calculateSkinColor, samplePatches } from './sampleSkin';
import type { SkinMeasurement } from './SkinMeasurement';

/** In pixels. Below it the sclera is about one chroma sample high. */
const MIN_EYE_SPAN = 50;
/** Half of the patches; fewer means that most of the face is outside the frame. */
const MIN_PATCH_COUNT = 12;
/** Two stops under. */
const MIN_EXPOSURE = 0.25;
/** A linear value; 250 in 8 bits. */
const CLIPPED_VALUE = 0.955;
const MAX_CLIPPED_SHARE = 0.25;
const MAX_GREY_LOG_RATIO = 0.05;
const MIN_SHARPNESS = 1.2;
/** A sclera darker than this share of the skin is behind sunglasses or lashes. */
const MIN_SCLERA_RATIO = 0.35;
/** About 3,500 K without white balance. */
const MAX_WARMTH_CAST = 1.2;
const MIN_WARMTH_CAST = -0.7;
const MAX_MAGENTA_CAST = 0.25;

function isClipped(color: Rgb): boolean {
  return Math.max(...color) > CLIPPED_VALUE;
}

function isGrey(color: Rgb): boolean {
  return calculateLogRatio(Math.max(...color), Math.min(...color)) < MAX_GREY_LOG_RATIO;
}

function hasStrongCast(sclera: Rgb): boolean {
  const { warmth, magenta } = estimateColorCast(sclera);
  return (
    warmth > MAX_WARMTH_CAST || warmth < MIN_WARMTH_CAST || Math.abs(magenta) > MAX_MAGENTA_CAST
  );
}

/** Samples the skin and the sclera. Throws a `PhotoError` if their colours cannot be trusted. */
export function measureFace(image: RgbImage, face: Face): SkinMeasurement {
  if (face.eyeSpan < MIN_EYE_SPAN) throw new PhotoError('photo_blurred');
  const patches = samplePatches(image, face);
  if (patches.length < MIN_PATCH_COUNT) throw new PhotoError('no_face');

  const skin = calculateSkinColor(patches);
  const sclera = sampleSclera(image, face);
  const clippedShare = patches.filter(({ color }) => isClipped(color)).length / patches.length;

  if (estimateExposure(skin, sclera) < MIN_EXPOSURE) throw new PhotoError('photo_too_dark');
  if (sclera && hasStrongCast(sclera)) throw new PhotoError('photo_tinted');
  if (clippedShare > MAX_CLIPPED_SHARE) throw new PhotoError('photo_clipped');
  if (patches.every(({ color }) => isGrey(color))) throw new PhotoError('photo_greyscale');
  if (measureSharpness(image, face) < MIN_SHARPNESS) throw new PhotoError('photo_blurred');
  if (!sclera || calculateLuminance(sclera) < MIN_SCLERA_RATIO * calculateLuminance(skin)) {
    throw new PhotoError('eyes_not_visible');
  }
  return { patches, skin, sclera };
}
