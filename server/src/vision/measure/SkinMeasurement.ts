import type { Rgb } from '../color/colorSpaces';

export type FaceZone = 'forehead' | 'nose' | 'cheeks' | 'lowerFace';

export interface SkinPatch {
  /** The mesh point at the centre, which identifies the same skin in another photo. */
  landmarkIndex: number;
  zone: FaceZone;
  color: Rgb;
}

/** All that is kept of a photo. Colours are as photographed, before any correction. */
export interface SkinMeasurement {
  /** Those inside the frame. */
  patches: SkinPatch[];
  /** The typical colour of the forehead, nose and cheeks. */
  skin: Rgb;
  sclera: Rgb;
}
