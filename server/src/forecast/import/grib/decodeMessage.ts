import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import initGdalJs from 'gdal3.js/node.js';
import { z } from 'zod';

import type { Grid } from '../../store/modelRun';

export interface DecodedMessage {
  grid: Grid;
  /** NaN where the bitmap has no value. GDAL converts temperatures to °C. */
  values: Float32Array;
}

const DEGREE_TOLERANCE = 0.01;
/** Raw floats. Naming a projection spares GDAL a search for the one in the message. */
const TRANSLATE_OPTIONS = ['-of', 'ENVI', '-ot', 'Float32', '-a_srs', 'EPSG:4326'];

const rasterInfoSchema = z.object({
  size: z.tuple([z.number(), z.number()]),
  geoTransform: z.tuple([z.number(), z.number(), z.number(), z.number(), z.number(), z.number()]),
  bands: z.array(z.object({ noDataValue: z.number().optional() })),
});

const gdalErrors: string[] = [];

/** GDAL starts once per process, and takes its asset directory relative to the working directory. */
function loadGdal() {
  const assetDirectory = path.dirname(createRequire(import.meta.url).resolve('gdal3.js'));
  return initGdalJs({
    path: path.relative(process.cwd(), assetDirectory),
    dest: tmpdir(),
    logHandler: () => undefined,
    errorHandler: (text) => gdalErrors.push(text),
  });
}

/** GDAL gives the outer edge of the first cell, half a cell from the first grid point. */
function toGrid({ size, geoTransform }: z.infer<typeof rasterInfoSchema>): Grid {
  const [columnCount, rowCount] = size;
  const [westEdge, lonSpacing, , northEdge, , latSpacing] = geoTransform;
  const deviations = [
    columnCount * lonSpacing - 360,
    (rowCount - 1) * latSpacing + 180,
    northEdge + latSpacing / 2 - 90,
  ];
  if (deviations.some((deviation) => Math.abs(deviation) > DEGREE_TOLERANCE)) {
    throw new Error(
      `the ${columnCount} × ${rowCount} grid is not a global latitude-longitude grid`,
    );
  }
  return { columnCount, rowCount, westLon: westEdge + lonSpacing / 2 };
}

async function readRaster(gdal: Gdal, filePath: string) {
  gdalErrors.length = 0;
  try {
    const [dataset] = (await gdal.open(filePath)).datasets;
    if (!dataset) throw new Error('no dataset');
    // A new name each time: GDAL takes far longer to replace a raster than to decode one.
    const outputName = `${path.basename(path.dirname(filePath))}/values`;
    const output = await gdal
      .gdal_translate(dataset, TRANSLATE_OPTIONS, outputName)
      .finally(() => gdal.close(dataset));
    const { buffer } = await gdal.getFileBytes(output);
    return { info: rasterInfoSchema.parse(dataset.info), values: new Float32Array(buffer) };
  } catch (cause) {
    throw new Error(`a GRIB2 message is corrupt: ${gdalErrors[0] ?? 'GDAL cannot decode it'}`, {
      cause,
    });
  }
}

export async function decodeMessage(message: Buffer): Promise<DecodedMessage> {
  const gdal = await loadGdal();
  // GDAL reads only from files.
  const directory = mkdtempSync(path.join(tmpdir(), 'sunpace-grib-'));
  try {
    const filePath = path.join(directory, 'message.grib2');
    writeFileSync(filePath, message);
    const { info, values } = await readRaster(gdal, filePath);
    const missingValue = info.bands[0]?.noDataValue;
    for (let index = 0; index < values.length; index++) {
      if (values[index] === missingValue) values[index] = NaN;
    }
    return { grid: toGrid(info), values };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
