import type { Fitzpatrick, SkinAnalysis, Undertone } from '../../../src/schemas/skin';
import {
  calculateHueAngle,
  calculateIta,
  calculateLuminance,
  calculateMeanColor,
} from './color/colorSpaces';
import { correctSkinColor } from './measure/illumination';
import type { SkinMeasurement } from './measure/SkinMeasurement';
import { selectRankRange } from './statistics';

/**
 * The lowest ITA of each type. Spectrophotometry uses 55, 41, 28, 10 and −30; a camera's tone curve
 * renders light skin lighter than it measures, which raises the upper limits.
 */
const MIN_ITA_BY_TYPE: [Fitzpatrick, number][] = [
  [1, 66],
  [2, 50],
  [3, 35],
  [4, 15],
  [5, -30],
];
/** CIELAB hue angles: lower is pinker and higher is yellower. */
const MAX_COOL_HUE = 40;
const MIN_WARM_HUE = 54;
/** By luminance among patches: the darkest are fringe and beard. */
const UNDERTONE_RANKS = [0.25, 1] as const;

/** Leaves out the cheeks, whose hue changes with a flush or a smile. */
function classifyUndertone(measurement: SkinMeasurement): Undertone {
  const colors = measurement.patches
    .filter(({ zone }) => zone !== 'cheeks')
    .map(({ color }) => color);
  const skin = calculateMeanColor(selectRankRange(colors, calculateLuminance, UNDERTONE_RANKS));
  const hueAngle = calculateHueAngle(correctSkinColor({ ...measurement, skin }));
  if (hueAngle < MAX_COOL_HUE) return 'cool';
  return hueAngle > MIN_WARM_HUE ? 'warm' : 'neutral';
}

export function classifySkin(measurement: SkinMeasurement): SkinAnalysis {
  const ita = calculateIta(correctSkinColor(measurement));
  const fitzpatrick = MIN_ITA_BY_TYPE.find(([, minIta]) => ita >= minIta)?.[0] ?? 6;
  return {
    fitzpatrick,
    undertone: classifyUndertone(measurement),
    // One photo cannot separate a tan from the skin's own colour, so this is its shade, 0 to 5.
    tanLevel: fitzpatrick - 1,
  };
}
