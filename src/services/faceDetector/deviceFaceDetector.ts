import modelAsset from '@mediapipe/face_detection/face_detection_short_range.tflite';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { decode } from 'jpeg-js';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

import { resizePhoto } from '../camera/resizePhoto';
import type { FaceDetector } from './FaceDetector';
import {
  createModelInput,
  FACE_MODEL_INPUT_SIDE,
  isFaceDetected,
  type RgbaImage,
} from './faceModel';

async function loadModel(): Promise<TfliteModel> {
  // An Android release build packs the asset as a resource, which the model loader cannot open.
  const { localUri } = await Asset.fromModule(modelAsset).downloadAsync();
  if (localUri === null) throw new Error('the face model asset has no localUri');
  return loadTensorflowModel({ url: localUri }, []);
}

async function readThumbnail(photoUri: string): Promise<RgbaImage> {
  const file = new File(await resizePhoto(photoUri, FACE_MODEL_INPUT_SIDE));
  try {
    // Without `useTArray` the decoder needs Node's Buffer, which Hermes lacks.
    return decode(await file.bytes(), { useTArray: true });
  } finally {
    file.delete();
  }
}

export function createDeviceFaceDetector(): FaceDetector {
  let model: TfliteModel | undefined;
  return {
    async containsFace(photoUri) {
      model ??= await loadModel();
      const input = createModelInput(await readThumbnail(photoUri));
      const outputs = await model.run([input.buffer]);
      return isFaceDetected(outputs.map((output) => new Float32Array(output)));
    },
  };
}
