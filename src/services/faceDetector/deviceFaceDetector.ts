import modelAsset from '@mediapipe/face_detection/face_detection_short_range.tflite';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

import type { FaceDetector } from './FaceDetector';
import { createModelInput, getThumbnailSize, isFaceDetected, type RgbaImage } from './faceModel';

async function loadModel(): Promise<TfliteModel> {
  // An Android release build packs the asset as a resource, which the model loader cannot open.
  const { localUri } = await Asset.fromModule(modelAsset).downloadAsync();
  if (localUri === null) throw new Error('the face model asset has no localUri');
  return loadTensorflowModel({ url: localUri }, []);
}

async function readThumbnail(photoUri: string): Promise<RgbaImage> {
  const context = ImageManipulator.manipulate(photoUri);
  const photo = await context.renderAsync();
  const thumbnail = await context.resize(getThumbnailSize(photo)).renderAsync();
  const { uri } = await thumbnail.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 });
  for (const nativeObject of [thumbnail, photo, context]) nativeObject.release();

  const file = new File(uri);
  try {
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
