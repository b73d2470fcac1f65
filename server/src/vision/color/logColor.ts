import { calculateLuminance, mapChannels, type Rgb } from './colorSpaces';

// Light multiplies reflectance, so in logarithms a change of light adds the same to every surface.

/** Along the black-body locus, log green moves this share of the way from log red to log blue. */
const BLACK_BODY_GREEN_SHARE = 0.38;
/** Below one 8-bit step, so that black has a finite logarithm. */
const MIN_CHANNEL_VALUE = 1e-4;

export function calculateLogRatio(numerator: number, denominator: number): number {
  return Math.log(
    Math.max(numerator, MIN_CHANNEL_VALUE) / Math.max(denominator, MIN_CHANNEL_VALUE),
  );
}

/** log(R/B). Warm light and melanin raise it; exposure and shading do not change it. */
export function calculateWarmth([red, , blue]: Rgb): number {
  return calculateLogRatio(red, blue);
}

/**
 * The lack of green relative to red and blue. Haemoglobin and magenta light raise it; exposure,
 * shading and colour temperature do not change it.
 */
export function calculateMagenta(color: Rgb): number {
  return calculateLogRatio(color[0], color[1]) - BLACK_BODY_GREEN_SHARE * calculateWarmth(color);
}

/** Divides `color` by a light of the given warmth and magenta, and of luminance 1. */
export function removeColorCast(color: Rgb, warmth: number, magenta: number): Rgb {
  const light: Rgb = [1, Math.exp(-BLACK_BODY_GREEN_SHARE * warmth - magenta), Math.exp(-warmth)];
  const luminance = calculateLuminance(light);
  return mapChannels((channel) => (color[channel] * luminance) / light[channel]);
}
