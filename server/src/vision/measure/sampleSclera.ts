import { calculateLuminance, calculateMeanColor, type Rgb } from '../color/colorSpaces';
import type { RgbImage } from '../decodePhoto';
import { calculateDistance, isInsidePolygon, type Point } from '../face/geometry';
import type { Eye, Face } from '../face/locateFace';
import { selectRankRange } from '../statistics';
import { getSampleStride, readDisc } from './readDisc';

// Lengths are in eye spans.
const EYE_RADIUS = 0.25;
/** JPEG stores colour at half resolution, so the lids bleed into the sclera beside them. */
const LID_MARGIN = 0.008;
/** Less than this is a closed eye or a squint. */
const MIN_SCLERA_AREA = 0.0005;
/** In iris radii. */
const IRIS_MARGIN = 1.1;
/** By luminance: the brightest part is least shaded by the lids and has the fewest vessels. */
const PIXEL_RANKS = [0.85, 1] as const;

function readScleraPixels(image: RgbImage, eye: Eye, eyeSpan: number): Rgb[] {
  const margin = LID_MARGIN * eyeSpan;
  const isSclera = ({ x, y }: Point) =>
    calculateDistance({ x, y }, eye.irisCenter) > IRIS_MARGIN * eye.irisRadius &&
    isInsidePolygon({ x, y: y - margin }, eye.outline) &&
    isInsidePolygon({ x, y: y + margin }, eye.outline);
  const stride = getSampleStride(eyeSpan);
  return readDisc(
    image,
    { center: eye.irisCenter, radius: EYE_RADIUS * eyeSpan, stride },
    isSclera,
  );
}

/** The colour of the whites of the eyes, or null if too little of them shows. */
export function sampleSclera(image: RgbImage, { eyes, eyeSpan }: Face): Rgb | null {
  const colors = eyes.flatMap((eye) => readScleraPixels(image, eye, eyeSpan));
  const area = colors.length * (getSampleStride(eyeSpan) / eyeSpan) ** 2;
  if (area < MIN_SCLERA_AREA) return null;
  return calculateMeanColor(selectRankRange(colors, calculateLuminance, PIXEL_RANKS));
}
