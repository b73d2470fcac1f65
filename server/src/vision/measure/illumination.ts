import {
  calculateLuminance,
  convertRgbToLab,
  type Lab,
  mapChannels,
  type Rgb,
} from '../color/colorSpaces';
import { calculateMagenta, calculateWarmth, removeColorCast } from '../color/logColor';
import { subtractTolerance } from '../statistics';
import type { SkinMeasurement } from './SkinMeasurement';

/** The sclera in a well-exposed daylight photo. */
const REFERENCE_SCLERA = { luminance: 0.43, warmth: 0.15, magenta: 0.07 };
/** A cast within the variation between people's eyes is not attributed to the light. */
const WARMTH_TOLERANCE = 0.12;
const MAGENTA_TOLERANCE = 0.08;

/**
 * The light on the face, 1 when well exposed. It is read from the sclera, which varies little with
 * skin type. No skin is lighter than the sclera, so lighter skin means that the eyes are shaded.
 */
export function estimateExposure(skin: Rgb, sclera: Rgb | null): number {
  const luminance = Math.max(calculateLuminance(skin), sclera ? calculateLuminance(sclera) : 0);
  return luminance / REFERENCE_SCLERA.luminance;
}

export function estimateColorCast(sclera: Rgb): { warmth: number; magenta: number } {
  return {
    warmth: subtractTolerance(calculateWarmth(sclera) - REFERENCE_SCLERA.warmth, WARMTH_TOLERANCE),
    magenta: subtractTolerance(
      calculateMagenta(sclera) - REFERENCE_SCLERA.magenta,
      MAGENTA_TOLERANCE,
    ),
  };
}

/**
 * The skin's colour in daylight. Exposure is only ever raised: a glint in an eye must not darken
 * the skin, because a darker type lengthens sessions.
 */
export function correctSkinColor({ skin, sclera }: SkinMeasurement): Lab {
  const { warmth, magenta } = estimateColorCast(sclera);
  const balancedColor = removeColorCast(skin, warmth, magenta);
  const gain = Math.max(1, 1 / estimateExposure(balancedColor, sclera));
  return convertRgbToLab(mapChannels((channel) => balancedColor[channel] * gain));
}
