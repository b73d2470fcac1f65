import { calculateLuminance, calculateMeanColor, type Rgb } from '../color/colorSpaces';
import type { RgbImage } from '../decodePhoto';
import { getPoint } from '../face/geometry';
import type { Face } from '../face/locateFace';
import { selectRankRange } from '../statistics';
import { getSampleStride, readDisc } from './readDisc';
import type { FaceZone, SkinPatch } from './SkinMeasurement';

/** Mesh points clear of the brows, eyes, lips and hairline, symmetric about the midline. */
const ZONE_LANDMARKS: [FaceZone, number[]][] = [
  ['forehead', [9, 151, 108, 337]],
  ['nose', [6, 197, 195]],
  ['cheeks', [50, 280, 101, 330, 118, 347, 36, 266, 205, 425, 187, 411]],
  ['lowerFace', [214, 434, 211, 431, 199]],
];
/** In eye spans: about 6 mm. */
const PATCH_RADIUS = 0.07;
/** By luminance within a patch: hairs and moles lie below, and sheen above. */
const PIXEL_RANKS = [0.25, 0.75] as const;
/** By luminance among patches: a fringe, glasses and shadow darken, so more are dropped below. */
const PATCH_RANKS = [0.35, 0.9] as const;

export function samplePatches(image: RgbImage, face: Face): SkinPatch[] {
  const radius = PATCH_RADIUS * face.eyeSpan;
  const stride = getSampleStride(face.eyeSpan);
  return ZONE_LANDMARKS.flatMap(([zone, landmarkIndices]) =>
    landmarkIndices.flatMap((landmarkIndex) => {
      const center = getPoint(face.landmarks, landmarkIndex);
      const colors = readDisc(image, { center, radius, stride });
      const isMostlyOutsideFrame = colors.length * stride ** 2 < (Math.PI * radius ** 2) / 2;
      if (isMostlyOutsideFrame) return [];
      const color = calculateMeanColor(selectRankRange(colors, calculateLuminance, PIXEL_RANKS));
      return [{ landmarkIndex, zone, color }];
    }),
  );
}

/** Leaves out the lower face, which a beard may cover. */
export function calculateSkinColor(patches: SkinPatch[]): Rgb {
  const colors = patches.filter(({ zone }) => zone !== 'lowerFace').map(({ color }) => color);
  return calculateMeanColor(selectRankRange(colors, calculateLuminance, PATCH_RANKS));
}
