import type { RgbImage } from '../decodePhoto';
import { type FaceModel, runFaceModel } from './faceModels';
import {
  calculateAngle,
  calculateDistance,
  createRegionProjection,
  type SquareRegion,
} from './geometry';

/** BlazeFace predicts on two grids, with several anchors at the centre of each cell. */
const ANCHOR_GRIDS = [
  { cellsPerSide: 16, anchorsPerCell: 2, scoreOutput: 'Identity', boxOutput: 'Identity_2' },
  { cellsPerSide: 8, anchorsPerCell: 6, scoreOutput: 'Identity_1', boxOutput: 'Identity_3' },
];
/** Centre, size and six keypoints, of which the first two are the eyes. */
const VALUES_PER_BOX = 16;
/** A probability of 0.73. The mesh model confirms each candidate. */
const MIN_LOGIT = 1;

/** Returns a box around each face candidate in `searchRegion`, most probable first. */
export function detectFaces(
  detector: FaceModel,
  image: RgbImage,
  searchRegion: SquareRegion,
): SquareRegion[] {
  const outputNames = ANCHOR_GRIDS.flatMap((grid) => [grid.scoreOutput, grid.boxOutput]);
  const outputs = runFaceModel(detector, image, searchRegion, outputNames);
  const projectPoint = createRegionProjection(searchRegion);

  const candidates = ANCHOR_GRIDS.flatMap(({ cellsPerSide, anchorsPerCell }, gridIndex) => {
    const [logits = [], boxValues = []] = outputs.slice(gridIndex * 2);
    return Array.from(logits).flatMap((logit, anchorIndex) => {
      if (logit < MIN_LOGIT) return [];
      const cellIndex = Math.floor(anchorIndex / anchorsPerCell);
      const readValue = (offset: number) =>
        (boxValues[anchorIndex * VALUES_PER_BOX + offset] ?? 0) / detector.inputSide;
      const readPoint = (offset: number) =>
        projectPoint(
          ((cellIndex % cellsPerSide) + 0.5) / cellsPerSide + readValue(offset),
          (Math.floor(cellIndex / cellsPerSide) + 0.5) / cellsPerSide + readValue(offset + 1),
        );
      const box = {
        center: readPoint(0),
        size: readValue(2) * searchRegion.size,
        angle: calculateAngle(readPoint(4), readPoint(6)),
      };
      return [{ logit, box }];
    });
  });

  const boxes: SquareRegion[] = [];
  for (const { box } of candidates.sort((left, right) => right.logit - left.logit)) {
    const isDuplicate = boxes.some(
      ({ center, size }) => calculateDistance(center, box.center) < size / 2,
    );
    if (!isDuplicate) boxes.push(box);
  }
  return boxes;
}
