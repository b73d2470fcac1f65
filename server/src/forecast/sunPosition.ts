import { getPosition } from 'suncalc';

import { DAY_MS, MINUTE_MS } from '../../../src/engine/time';
import type { Coordinates } from '../../../src/schemas/common';

/** A unit vector from the Earth's centre, in a frame that turns with the Earth. */
type Direction = Record<'x' | 'y' | 'z', number>;

const RADIANS_PER_DEGREE = Math.PI / 180;
const PERIHELION_TIME_MS = Date.UTC(2000, 0, 4);
const ANOMALISTIC_YEAR_MS = 365.2596 * DAY_MS;
const ORBIT_ECCENTRICITY = 0.0167;

/** Every forecast samples the same quarter hours of the next 16 days, wherever it is for. */
const sunDirectionsByMinute = new Map<number, Direction>();
const MAX_CACHED_DIRECTION_COUNT = 10_000;

function toDirection({ lat, lon }: Coordinates): Direction {
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: cosLat * Math.cos(lon * RADIANS_PER_DEGREE),
    y: cosLat * Math.sin(lon * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/**
 * Where the sun is overhead. SunCalc's altitudes include refraction, so this uses two azimuths: at
 * the North Pole the azimuth gives the hour angle, and at an equatorial sunset the declination.
 */
function calculateSubsolarPoint(time: Date): Coordinates {
  const lon = 180 - getPosition(time, 90, 0).azimuth;
  return { lat: getPosition(time, 0, lon + 90).azimuth - 270, lon };
}

function getSunDirection(timeMs: number): Direction {
  const minute = Math.round(timeMs / MINUTE_MS);
  let direction = sunDirectionsByMinute.get(minute);
  if (!direction) {
    if (sunDirectionsByMinute.size >= MAX_CACHED_DIRECTION_COUNT) sunDirectionsByMinute.clear();
    direction = toDirection(calculateSubsolarPoint(new Date(minute * MINUTE_MS)));
    sunDirectionsByMinute.set(minute, direction);
  }
  return direction;
}

/** The cosine of the geometric solar zenith angle at a point, as a function of time. */
export function createCosZenithCurve(point: Coordinates): (timeMs: number) => number {
  const zenith = toDirection(point);
  return (timeMs) => {
    const sun = getSunDirection(timeMs);
    return zenith.x * sun.x + zenith.y * sun.y + zenith.z * sun.z;
  };
}

export function calculateSunDistanceAu(timeMs: number): number {
  const meanAnomaly = (2 * Math.PI * (timeMs - PERIHELION_TIME_MS)) / ANOMALISTIC_YEAR_MS;
  return 1 - ORBIT_ECCENTRICITY * Math.cos(meanAnomaly);
}
