import { type CompiledModel, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import modelAsset from '@mediapipe/face_detection/face_detection_short_range.tflite';
import { Asset } from 'expo-asset';

import type { FaceDetector } from '../../../src/services/faceDetector/FaceDetector';
import {
  createModelInput,
  FACE_MODEL_INPUT_SHAPE,
  getThumbnailSize,
  isFaceDetected,
} from '../../../src/services/faceDetector/faceModel';

async function loadModel(wasmDirectoryUrl: string): Promise<CompiledModel> {
  await loadLiteRt(wasmDirectoryUrl);
  return loadAndCompile(Asset.fromModule(modelAsset).uri, { accelerator: 'wasm' });
}

async function readThumbnail(photoUri: string): Promise<ImageData> {
  const photo = await createImageBitmap(await (await fetch(photoUri)).blob());
  const { width, height } = getThumbnailSize(photo);
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(photo, 0, 0, width, height);
  photo.close();
  return context.getImageData(0, 0, width, height);
}

/**
 * Runs the phone's model in a browser. `wasmDirectoryUrl` serves the `wasm` directory of
 * @litertjs/core, which is fetched on first use.
 */
export function createBrowserFaceDetector(wasmDirectoryUrl: string): FaceDetector {
  let pendingModel: Promise<CompiledModel> | undefined;
  return {
    async containsFace(photoUri) {
      pendingModel ??= loadModel(wasmDirectoryUrl);
      const [model, thumbnail] = await Promise.all([pendingModel, readThumbnail(photoUri)]);
      const input = new Tensor(createModelInput(thumbnail), FACE_MODEL_INPUT_SHAPE);
      const outputs = await model.run(input);
      const values = outputs.map((output) => Float32Array.from(output.toTypedArray()));
      for (const tensor of [input, ...outputs]) tensor.delete();
      return isFaceDetected(values);
    },
  };
}
