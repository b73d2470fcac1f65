// Pre- and post-processing for MediaPipe's short-range BlazeFace, the same on every runtime.

export interface ImageSize {
  width: number;
  height: number;
}

export interface RgbaImage extends ImageSize {
  data: ArrayLike<number>;
}

export const FACE_MODEL_INPUT_SIDE = 128;
export const FACE_MODEL_INPUT_SHAPE = [1, FACE_MODEL_INPUT_SIDE, FACE_MODEL_INPUT_SIDE, 3];
/** The length of the score output: one logit for each anchor. The other output holds boxes. */
const ANCHOR_COUNT = 896;
/** A wrongly passed photo costs one upload, since the server checks again. */
const MIN_FACE_PROBABILITY = 0.7;

/** The size to which a photo is scaled before `createModelInput`. */
export function getThumbnailSize({ width, height }: ImageSize): ImageSize {
  const scale = FACE_MODEL_INPUT_SIDE / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Centres `thumbnail` on a black square and maps its RGB values to the range −1 to 1. */
export function createModelInput({ width, height, data }: RgbaImage): Float32Array<ArrayBuffer> {
  const input = new Float32Array(FACE_MODEL_INPUT_SIDE * FACE_MODEL_INPUT_SIDE * 3).fill(-1);
  const left = Math.floor((FACE_MODEL_INPUT_SIDE - width) / 2);
  const top = Math.floor((FACE_MODEL_INPUT_SIDE - height) / 2);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const sourceOffset = (row * width + column) * 4;
      const inputOffset = ((top + row) * FACE_MODEL_INPUT_SIDE + left + column) * 3;
      for (let channel = 0; channel < 3; channel++) {
        input[inputOffset + channel] = (data[sourceOffset + channel] ?? 0) / 127.5 - 1;
      }
    }
  }
  return input;
}

export function calculateFaceProbability(outputs: Float32Array[]): number {
  const logits = outputs.find((output) => output.length === ANCHOR_COUNT);
  if (!logits) {
    const lengths = outputs.map((output) => output.length).join(', ');
    throw new Error(`outputs must include one of length ${ANCHOR_COUNT}; received ${lengths}`);
  }
  return 1 / (1 + Math.exp(-Math.max(...logits)));
}

export function isFaceDetected(outputs: Float32Array[]): boolean {
  return calculateFaceProbability(outputs) >= MIN_FACE_PROBABILITY;
}
