import { deflateRawSync, inflateRawSync } from 'node:zlib';

import { type FieldName, type Grid, STEP_FIELDS, type StepField } from './modelRun';

/**
 * A tile covers 4 × 4 grid cells and holds all 5 × 5 of their corners, so interpolation never needs
 * a second tile. Its samples are deflated 16-bit integers, layer by layer: orography, then each
 * step's fields.
 */
export const TILE_CELL_COUNT = 4;
export const TILE_SIDE_LENGTH = TILE_CELL_COUNT + 1;
export const TILE_POINT_COUNT = TILE_SIDE_LENGTH ** 2;

export const OROGRAPHY_LAYER_INDEX = 0;
const MISSING_SAMPLE = -32768;

const SAMPLES_PER_UNIT: Record<FieldName, number> = {
  ozoneDu: 1,
  shortwave: 2,
  tempC: 10,
  snowDepthM: 100,
  orographyM: 1,
};

export function getLayerIndex(stepIndex: number, field: StepField): number {
  return 1 + stepIndex * STEP_FIELDS.length + STEP_FIELDS.indexOf(field);
}

export function countTiles({ rowCount, columnCount }: Grid) {
  return {
    tileRowCount: Math.ceil((rowCount - 1) / TILE_CELL_COUNT),
    tileColumnCount: Math.ceil(columnCount / TILE_CELL_COUNT),
  };
}

export function encodeSamples(field: FieldName, values: Float32Array): Int16Array {
  const scale = SAMPLES_PER_UNIT[field];
  const samples = new Int16Array(values.length);
  for (let index = 0; index < values.length; index++) {
    const sample = Math.round((values[index] ?? NaN) * scale);
    samples[index] = Math.abs(sample) < -MISSING_SAMPLE ? sample : MISSING_SAMPLE;
  }
  return samples;
}

export function decodeSample(field: FieldName, sample = MISSING_SAMPLE): number {
  return sample === MISSING_SAMPLE ? NaN : sample / SAMPLES_PER_UNIT[field];
}

export function compressTile(samples: Int16Array): Buffer {
  return deflateRawSync(samples, { level: 1 });
}

export function decompressTile(bytes: Buffer): Int16Array {
  // The copy aligns the samples; a Buffer can start at an odd offset.
  return new Int16Array(new Uint8Array(inflateRawSync(bytes)).buffer);
}
