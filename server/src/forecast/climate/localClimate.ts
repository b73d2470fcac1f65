import { DAY_MS, HOUR_MS } from '../../../../src/engine/time';
import type { Coordinates } from '../../../../src/schemas/common';
import { isAntarctic, stretchAntarctica } from './antarctica';
import climate from './climate.generated.json' with { type: 'json' };
import { createSeasonalCurve, getYearFraction, type SeasonalField } from './harmonics';
import { correctForElevation } from './lapseRate';

export interface LocalClimate {
  getOzoneDu(timeMs: number): number;
  getTempC(timeMs: number): number;
}

/** In local solar time. */
const COLDEST_HOUR = 5;
const WARMEST_HOUR = 14.5;

/** 0 at the warmest hour and 1 at the coldest, along two half cosines. */
function calculateCoolingFraction(solarHour: number): number {
  const warmingHours = WARMEST_HOUR - COLDEST_HOUR;
  const hoursSinceColdest = (solarHour - COLDEST_HOUR + 24) % 24;
  const phase =
    hoursSinceColdest < warmingHours
      ? hoursSinceColdest / warmingHours
      : (24 - hoursSinceColdest) / (24 - warmingHours);
  return (1 + Math.cos(Math.PI * phase)) / 2;
}

/** Evaluates the field once per UTC day: it changes too slowly to matter within one. */
function createDailyCurve(field: SeasonalField, coordinates: Coordinates) {
  const evaluateCurve = createSeasonalCurve(field, coordinates);
  const valuesByDay = new Map<number, number>();
  return (timeMs: number) => {
    const day = Math.floor(timeMs / DAY_MS);
    const value = valuesByDay.get(day) ?? evaluateCurve(getYearFraction((day + 0.5) * DAY_MS));
    valuesByDay.set(day, value);
    return value;
  };
}

/** Typical ozone and temperature at a point, from the fields that fitClimate.ts writes. */
export function createLocalClimate(coordinates: Coordinates, elevationM: number): LocalClimate {
  const getMaximumC = isAntarctic(coordinates)
    ? createDailyCurve(climate.antarcticMaximumC, stretchAntarctica(coordinates))
    : createDailyCurve(climate.seaLevelMaximumC, coordinates);
  const getAmplitudeC = createDailyCurve(climate.diurnalAmplitudeC, coordinates);
  return {
    getOzoneDu: createDailyCurve(climate.ozoneDu, coordinates),
    getTempC(timeMs) {
      const solarHour = (timeMs / HOUR_MS + coordinates.lon / 15) % 24;
      const rangeC = 2 * Math.max(0, getAmplitudeC(timeMs));
      const tempC = getMaximumC(timeMs) - rangeC * calculateCoolingFraction(solarHour);
      return correctForElevation(tempC, 0, elevationM);
    },
  };
}
