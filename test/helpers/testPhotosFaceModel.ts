import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import sharp from 'sharp';

import {
  createModelInput,
  FACE_MODEL_INPUT_SHAPE,
  getThumbnailSize,
} from '../../src/services/faceDetector/faceModel';

const requireModule = createRequire(import.meta.url);

/** LiteRT loads its runtime as a web worker does, from a script that defines `ModuleFactory`. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nglobalThis.ModuleFactory = ModuleFactory;`;
  compileFunction(source, ['require', '__dirname'])(requireModule, path.dirname(scriptPath));
}

/** Returns a function that runs the phone's face model on a photo file, under Node. */
export async function loadPhoneFaceModel() {
  Object.assign(globalThis, { self: globalThis, importScripts });
  await loadLiteRt(path.join(path.dirname(requireModule.resolve('@litertjs/core')), '../wasm'));
  const modelPath = requireModule.resolve(
    '@mediapipe/face_detection/face_detection_short_range.tflite',
  );
  const model = await loadAndCompile(readFileSync(modelPath), { accelerator: 'wasm' });

  return async (file: Uint8Array): Promise<Float32Array[]> => {
    const size = getThumbnailSize(await sharp(file).metadata());
    const data = await sharp(file)
      .resize(size)
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer();
    const input = new Tensor(createModelInput({ ...size, data }), FACE_MODEL_INPUT_SHAPE);
    const outputs = await model.run(input);
    const values = outputs.map((output) => Float32Array.from(output.toTypedArray()));
    for (const tensor of [input, ...outputs]) tensor.delete();
    return values;
  };
}
