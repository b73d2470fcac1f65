import type { Lab } from '../../server/src/vision/color/colorSpaces';
import {
  calculateDistance,
  getPoint,
  isInsidePolygon,
  type Point,
} from '../../server/src/vision/face/geometry';
import type { Face } from '../../server/src/vision/face/locateFace';
import { clampValue } from '../../server/src/vision/statistics';
import { createExposureEffect, type PhotoEffect, shiftLab } from './testPhotosEffects';

const NOSE_BRIDGE = 195;
const UPPER_LIP = 0;
const MOUTH_OPENING = [78, 81, 13, 311, 308, 402, 14, 178];
/** Mesh points on the forehead, the cheeks and the chin. */
const BLOTCH_CENTERS = [108, 337, 50, 280, 101, 330, 187, 411, 199];
const BLOTCH_COUNT = 4;
const BLOTCH_SHIFT = { lightness: -6, a: 1, b: 4 };

function getFaceWeight(face: Face, point: Point): number {
  const center = getPoint(face.landmarks, NOSE_BRIDGE);
  const distance = Math.sqrt(
    ((point.x - center.x) / 0.85) ** 2 + ((point.y - center.y) / 1.2) ** 2,
  );
  return clampValue((1 - distance / face.eyeSpan) / 0.1, 0, 1);
}

/** Shifts the colour of facial skin, weighted by `getWeight`. Eyes and teeth keep theirs. */
function createSkinEffect(
  face: Face,
  shift: Lab,
  getWeight: (point: Point) => number,
): PhotoEffect {
  const openings = [
    ...face.eyes.map(({ outline }) => outline),
    MOUTH_OPENING.map((index) => getPoint(face.landmarks, index)),
  ];
  return (color, point) => {
    const faceWeight = getFaceWeight(face, point);
    if (faceWeight === 0 || openings.some((opening) => isInsidePolygon(point, opening)))
      return color;
    return shiftLab(color, shift, faceWeight * getWeight(point));
  };
}

/** Raises a* by `deltaA` on the whole face, or only above the mouth, where overhead sun falls. */
export function createErythemaEffect(
  face: Face,
  deltaA: number,
  extent: 'wholeFace' | 'upperFace',
): PhotoEffect {
  const lipY = getPoint(face.landmarks, UPPER_LIP).y;
  return createSkinEffect(face, { lightness: 0, a: deltaA, b: 0 }, ({ y }) =>
    extent === 'wholeFace' ? 1 : clampValue((lipY - y) / (0.1 * face.eyeSpan), 0, 1),
  );
}

/** An even tan: darker by `deltaLightness`, and yellower by half as much. */
export function createTanEffect(face: Face, deltaLightness: number): PhotoEffect {
  const shift = { lightness: -deltaLightness, a: 0, b: deltaLightness / 2 };
  return createSkinEffect(face, shift, () => 1);
}

/** Four soft patches of darker tan, about 3 cm across. `seed` chooses their positions. */
export function createBlotchEffect(face: Face, seed: number): PhotoEffect {
  const centers = BLOTCH_CENTERS.map((index) => ({ index, order: Math.sin(index * (seed + 1)) }))
    .sort((left, right) => left.order - right.order)
    .slice(0, BLOTCH_COUNT)
    .map(({ index }) => getPoint(face.landmarks, index));
  return createSkinEffect(face, BLOTCH_SHIFT, (point) => {
    const distance = Math.min(...centers.map((center) => calculateDistance(center, point)));
    return clampValue((0.2 - distance / face.eyeSpan) / 0.1, 0, 1);
  });
}

/** Light from one side: exposure changes by `stops` across the width of the face. */
export function createSideLightEffect(face: Face, stops: number): PhotoEffect {
  const centerX = getPoint(face.landmarks, NOSE_BRIDGE).x;
  return (color, point) => {
    const position = clampValue((point.x - centerX) / (1.5 * face.eyeSpan), -0.5, 0.5);
    return createExposureEffect(stops * position)(color, point);
  };
}
