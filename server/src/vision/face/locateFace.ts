import type { RgbImage } from '../decodePhoto';
import { PhotoError } from '../PhotoError';
import { detectFaces } from './detectFaces';
import { type FaceModel, type FaceModels, runFaceModel } from './faceModels';
import {
  calculateAngle,
  calculateCentroid,
  calculateDistance,
  createRegionProjection,
  getPoint,
  type Point,
  type SquareRegion,
} from './geometry';

export interface Eye {
  /** The lid margins, as a closed polygon. */
  outline: Point[];
  irisCenter: Point;
  irisRadius: number;
}

export interface Face {
  /** The 468 points of MediaPipe's canonical face mesh. */
  landmarks: Point[];
  eyes: Eye[];
  /** The distance between the outer eye corners in pixels, the unit of lengths on the face. */
  eyeSpan: number;
}

/** Mesh indices of each eye's corners, in left-to-right image order. */
const EYE_CORNERS = [
  { left: 33, right: 133, isMirrored: false },
  { left: 362, right: 263, isMirrored: true },
];
/** Indices in the iris model's output: the lower lid, then the upper lid in reverse. */
const EYE_OUTLINE = [0, 1, 2, 3, 4, 5, 6, 7, 8, 15, 14, 13, 12, 11, 10, 9];
const IRIS_CENTER = 71;
/** The margins that the mesh and iris models were trained with. */
const FACE_MARGIN = 1.5;
const EYE_MARGIN = 2.3;
/** The detector is trained on distant faces and misses one that fills its input. */
const SEARCH_MARGIN = 2;
const MIN_MESH_PROBABILITY = 0.9;
const MAX_CANDIDATE_COUNT = 4;
/** A face smaller than this share of the largest one is in the background. */
const MIN_SECOND_FACE_RATIO = 0.5;

function projectLandmarks(values: Float32Array, model: FaceModel, region: SquareRegion): Point[] {
  const projectPoint = createRegionProjection(region);
  const readValue = (index: number) => (values[index] ?? 0) / model.inputSide;
  return Array.from({ length: values.length / 3 }, (_, index) =>
    projectPoint(readValue(index * 3), readValue(index * 3 + 1)),
  );
}

function fitMesh(model: FaceModel, image: RgbImage, box: SquareRegion): Point[] | null {
  const region = { ...box, size: box.size * FACE_MARGIN };
  const [values, probability] = runFaceModel(model, image, region, ['Identity_2', 'Identity_1']);
  if (!values || (probability?.[0] ?? 0) < MIN_MESH_PROBABILITY) return null;
  return projectLandmarks(values, model, region);
}

function fitEye(model: FaceModel, image: RgbImage, region: SquareRegion): Eye {
  const [values = new Float32Array()] = runFaceModel(model, image, region, ['Identity']);
  const points = projectLandmarks(values, model, region);
  return {
    outline: EYE_OUTLINE.map((index) => getPoint(points, index)),
    irisCenter: getPoint(points, IRIS_CENTER),
    irisRadius:
      calculateDistance(getPoint(points, IRIS_CENTER + 1), getPoint(points, IRIS_CENTER + 3)) / 2,
  };
}

function findMeshes(models: FaceModels, image: RgbImage): { size: number; landmarks: Point[] }[] {
  const searchRegion = {
    center: { x: image.width / 2, y: image.height / 2 },
    size: Math.max(image.width, image.height) * SEARCH_MARGIN,
    angle: 0,
  };
  return detectFaces(models.detector, image, searchRegion)
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap((box) => {
      const landmarks = fitMesh(models.mesh, image, box);
      return landmarks ? [{ size: box.size, landmarks }] : [];
    })
    .sort((left, right) => right.size - left.size);
}

/** Finds the one face in `image`. Throws `no_face` or `multiple_faces` otherwise. */
export function locateFace(models: FaceModels, image: RgbImage): Face {
  const [largestMesh, secondMesh] = findMeshes(models, image);
  if (!largestMesh) throw new PhotoError('no_face');
  if (secondMesh && secondMesh.size >= largestMesh.size * MIN_SECOND_FACE_RATIO) {
    throw new PhotoError('multiple_faces');
  }

  const { landmarks } = largestMesh;
  const eyes = EYE_CORNERS.map(({ left, right, isMirrored }) => {
    const corners = [getPoint(landmarks, left), getPoint(landmarks, right)] as const;
    return fitEye(models.iris, image, {
      center: calculateCentroid(corners),
      size: calculateDistance(...corners) * EYE_MARGIN,
      angle: calculateAngle(...corners),
      isMirrored,
    });
  });
  const eyeSpan = calculateDistance(getPoint(landmarks, 33), getPoint(landmarks, 263));
  return { landmarks, eyes, eyeSpan };
}
