import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Grid } from './modelRun';

export interface LayerFile {
  appendLayer(samples: Int16Array): Promise<void>;
  /** The same rows of every layer, in the order in which the layers were appended. */
  readRows(firstRow: number, rowCount: number): Promise<Int16Array[]>;
  close(): Promise<void>;
}

/**
 * A run arrives step by step and is stored tile by tile. Transposing it through a temporary file
 * keeps memory use independent of its size.
 */
export async function createLayerFile(grid: Grid): Promise<LayerFile> {
  const filePath = path.join(tmpdir(), `sunpace-run-${randomUUID()}`);
  const file = await open(filePath, 'ax+');
  // An unlinked file stays usable while open, and a killed import leaves nothing behind.
  await rm(filePath);
  const rowByteCount = grid.columnCount * Int16Array.BYTES_PER_ELEMENT;
  let layerCount = 0;

  async function readLayerRows(layerIndex: number, firstRow: number, rowCount: number) {
    const samples = new Int16Array(rowCount * grid.columnCount);
    const position = (layerIndex * grid.rowCount + firstRow) * rowByteCount;
    await file.read(samples, 0, samples.byteLength, position);
    return samples;
  }

  return {
    async appendLayer(samples) {
      await file.appendFile(new Uint8Array(samples.buffer));
      layerCount++;
    },
    readRows: (firstRow, rowCount) =>
      Promise.all(
        Array.from({ length: layerCount }, (_, index) => readLayerRows(index, firstRow, rowCount)),
      ),
    close: () => file.close(),
  };
}
