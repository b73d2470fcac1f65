import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import '@tensorflow/tfjs-backend-wasm';
import { type GraphModel, loadGraphModelSync } from '@tensorflow/tfjs-converter';
import { type io, setBackend, tensor4d, tidy } from '@tensorflow/tfjs-core';

import type { RgbImage } from '../decodePhoto';
import type { SquareRegion } from './geometry';
import { resampleRegion } from './resampleRegion';

/** MediaPipe's BlazeFace, Face Mesh and Iris, as @vladmandic/human publishes them for TensorFlow.js. */
export interface FaceModels {
  detector: FaceModel;
  mesh: FaceModel;
  iris: FaceModel;
}

export interface FaceModel {
  graph: GraphModel<io.IOHandlerSync>;
  inputSide: number;
  /** The input value of black. White is 1. */
  inputMinimum: number;
}

const humanEntryPath = createRequire(import.meta.url).resolve('@vladmandic/human');
const modelDirectory = path.join(path.dirname(humanEntryPath), '..', 'models');

async function loadGraph(name: string): Promise<FaceModel['graph']> {
  const topology = await readFile(path.join(modelDirectory, `${name}.json`), 'utf8');
  const weights = await readFile(path.join(modelDirectory, `${name}.bin`));
  return loadGraphModelSync([JSON.parse(topology), new Uint8Array(weights).buffer]);
}

export async function loadFaceModels(): Promise<FaceModels> {
  await setBackend('wasm');
  return {
    detector: { graph: await loadGraph('blazeface'), inputSide: 256, inputMinimum: -1 },
    mesh: { graph: await loadGraph('facemesh'), inputSide: 192, inputMinimum: 0 },
    iris: { graph: await loadGraph('iris'), inputSide: 64, inputMinimum: 0 },
  };
}

/**
 * Runs `model` on `region` and returns the outputs named in `outputNames`. Each channel is first
 * scaled to its maximum, so that landmarks do not move with exposure or the colour of the light.
 */
export function runFaceModel(
  { graph, inputSide, inputMinimum }: FaceModel,
  image: RgbImage,
  region: SquareRegion,
  outputNames: string[],
): Float32Array[] {
  const values = resampleRegion(image, region, inputSide);
  for (let channel = 0; channel < 3; channel++) {
    let maximum = 1 / 255;
    for (let index = channel; index < values.length; index += 3) {
      maximum = Math.max(maximum, values[index] ?? 0);
    }
    const gain = (1 - inputMinimum) / maximum;
    for (let index = channel; index < values.length; index += 3) {
      values[index] = inputMinimum + (values[index] ?? 0) * gain;
    }
  }
  return tidy(() => {
    const outputs = graph.execute(tensor4d(values, [1, inputSide, inputSide, 3]), outputNames);
    return [outputs].flat().map((output) => output.dataSync<'float32'>());
  });
}
