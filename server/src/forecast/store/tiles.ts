import { deflateRawSync, inflateRawSync } from 'node:zlib';

import { type FieldName, type Grid, type PointStep, STEP_FIELDS } from './modelRun';

/**
 * A tile covers 2 × 2 grid cells and holds all 3 × 3 of their corners, so interpolation never needs
 * a second tile. Its samples are deflated 16-bit integers, layer by layer: orography, then each
 * step's `STEP_FIELDS`. Larger tiles would share fewer edges, but a request inflates a whole tile.
 */
export const TILE_CELL_COUNT = 2;
export const TILE_SIDE_LENGTH = TILE_CELL_COUNT + 1;
export const TILE_POINT_COUNT = TILE_SIDE_LENGTH ** 2;

const MISSING_SAMPLE = -32768;

const SAMPLES_PER_UNIT: Record<FieldName, number> = {
  ozoneDu: 1,
  shortwave: 2,
  tempC: 10,
  snowDepthM: 100,
  orographyM: 1,
};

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

export function compressTile(samples: Int16Array): Buffer {
  return deflateRawSync(samples, { level: 1 });
}

function decodeSample(sample = MISSING_SAMPLE): number {
  return sample === MISSING_SAMPLE ? NaN : sample;
}

/** Every layer of a tile, interpolated bilinearly at a position given in cells of the whole grid. */
function interpolateLayers(tile: Buffer, row: number, column: number): Float64Array {
  // The copy aligns the samples; a Buffer can start at an odd offset.
  const samples = new Int16Array(new Uint8Array(inflateRawSync(tile)).buffer);
  const [southWeight, eastWeight] = [row % 1, column % 1];
  const interpolateRow = (westIndex: number) =>
    (1 - eastWeight) * decodeSample(samples[westIndex]) +
    eastWeight * decodeSample(samples[westIndex + 1]);
  const northWestOffset =
    (Math.floor(row) % TILE_CELL_COUNT) * TILE_SIDE_LENGTH + (Math.floor(column) % TILE_CELL_COUNT);
  const layers = new Float64Array(samples.length / TILE_POINT_COUNT);
  for (let layerIndex = 0; layerIndex < layers.length; layerIndex++) {
    const northWestIndex = layerIndex * TILE_POINT_COUNT + northWestOffset;
    layers[layerIndex] =
      (1 - southWeight) * interpolateRow(northWestIndex) +
      southWeight * interpolateRow(northWestIndex + TILE_SIDE_LENGTH);
  }
  return layers;
}

/** A compressed tile's values at a position given in cells of the whole grid. */
export function sampleTile(tile: Buffer, stepHours: number[], row: number, column: number) {
  const layers = interpolateLayers(tile, row, column);
  const steps = stepHours.map((stepHour, stepIndex): PointStep => {
    const firstIndex = 1 + stepIndex * STEP_FIELDS.length;
    return {
      stepHour,
      ozoneDu: (layers[firstIndex] ?? NaN) / SAMPLES_PER_UNIT.ozoneDu,
      shortwave: (layers[firstIndex + 1] ?? NaN) / SAMPLES_PER_UNIT.shortwave,
      tempC: (layers[firstIndex + 2] ?? NaN) / SAMPLES_PER_UNIT.tempC,
      snowDepthM: (layers[firstIndex + 3] ?? NaN) / SAMPLES_PER_UNIT.snowDepthM,
    };
  });
  return { orographyM: (layers[0] ?? NaN) / SAMPLES_PER_UNIT.orographyM, steps };
}
