import { createLocalClimate } from '../../server/src/forecast/climate/localClimate';
import { THREE_HOURLY_STEP_HOURS } from '../../server/src/forecast/import/gfsLayout';
import { calculateMeanClearSkyShortwave } from '../../server/src/forecast/solarRadiation';
import type { ModelRun } from '../../server/src/forecast/store/modelRun';
import { DAY_MS, HOUR_MS } from '../../src/engine/time';

/** Day 0 is today at each grid point, in its solar time. Days in neither list are clear. */
export interface SyntheticSky {
  cloudyDayOffsets: number[];
  overcastDayOffsets: number[];
}

const SPACING_DEGREES = 10;
const GRID = {
  columnCount: 360 / SPACING_DEGREES,
  rowCount: 180 / SPACING_DEGREES + 1,
  westLon: 0,
};
const STEP_MS = 3 * HOUR_MS;

/** The clear ratio is above 1, so that a point between grid points still reads as clear. */
const CONDITIONS = {
  clear: { shortwaveRatio: 1.1, tempChangeC: 1 },
  cloudy: { shortwaveRatio: 0.5, tempChangeC: -1 },
  overcast: { shortwaveRatio: 0.08, tempChangeC: -4 },
};

/** A 16-day run of typical ozone and temperature, from the last 3-hour boundary before `nowMs`. */
export function createSyntheticRun(nowMs: number, sky: SyntheticSky): ModelRun {
  const runTimeMs = Math.floor(nowMs / STEP_MS) * STEP_MS;
  const points = Array.from({ length: GRID.columnCount * GRID.rowCount }, (_, index) => {
    const lat = 90 - Math.floor(index / GRID.columnCount) * SPACING_DEGREES;
    const lon = (index % GRID.columnCount) * SPACING_DEGREES;
    return { lat, lon, elevationM: 0, climate: createLocalClimate({ lat, lon }, 0) };
  });

  function getConditions(lon: number, timeMs: number) {
    const getSolarDay = (time: number) => Math.floor(time / DAY_MS + lon / 360);
    const dayOffset = getSolarDay(timeMs) - getSolarDay(nowMs);
    if (sky.overcastDayOffsets.includes(dayOffset)) return CONDITIONS.overcast;
    return sky.cloudyDayOffsets.includes(dayOffset) ? CONDITIONS.cloudy : CONDITIONS.clear;
  }

  function loadStep(stepHour: number) {
    const timeMs = runTimeMs + stepHour * HOUR_MS;
    return {
      ozoneDu: Float32Array.from(points, ({ climate }) => climate.getOzoneDu(timeMs)),
      tempC: Float32Array.from(
        points,
        ({ climate, lon }) => climate.getTempC(timeMs) + getConditions(lon, timeMs).tempChangeC,
      ),
      shortwave: Float32Array.from(
        points,
        (point) =>
          calculateMeanClearSkyShortwave(point, timeMs - STEP_MS, timeMs) *
          getConditions(point.lon, timeMs - STEP_MS / 2).shortwaveRatio,
      ),
      snowDepthM: new Float32Array(points.length),
    };
  }

  return {
    runTimeMs,
    isSynthetic: true,
    grid: GRID,
    orographyM: new Float32Array(points.length),
    stepHours: THREE_HOURLY_STEP_HOURS,
    loadStep,
  };
}
